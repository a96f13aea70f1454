import type { Timestamp } from './calendar';
import type { WeightUnit } from './units';

export type Settings = {
  unit: WeightUnit;
  healthImport: boolean;
  analytics: boolean;
  lastHealthSync: Timestamp | null;
};

export function createDefaultSettings(unit: WeightUnit): Settings {
  return { unit, healthImport: false, analytics: true, lastHealthSync: null };
}

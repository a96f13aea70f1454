import type { Scenario } from './scenario';

export const dismissMapHint: Scenario = ({ stores }) => {
  stores.isMapHintDismissed.updateValue(() => true);
};

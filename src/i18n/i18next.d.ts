import 'i18next';
import type { englishStrings } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishStrings };
  }
}

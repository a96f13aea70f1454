import { useColorScheme } from 'react-native';
import { darkColors, darkShadows, lightColors, lightShadows, type Colors } from './tokens';

export type Theme = {
  scheme: 'light' | 'dark';
  colors: Colors;
  shadows: typeof lightShadows;
};

const lightTheme: Theme = { scheme: 'light', colors: lightColors, shadows: lightShadows };
const darkTheme: Theme = { scheme: 'dark', colors: darkColors, shadows: darkShadows };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

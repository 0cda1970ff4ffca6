import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { usePreferences } from '../stores/preferences';
import { palettes } from './palettes';

const themes = {
  dark: { name: 'dark', isDark: true, colours: palettes.dark },
  light: { name: 'light', isDark: false, colours: palettes.light },
};

const ThemeContext = createContext(themes.dark);

export function ThemeProvider({ children }) {
  const choice = usePreferences(({ appearance }) => appearance);
  const system = useColorScheme();
  const theme = themes[choice] ?? themes[system] ?? themes.dark;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => use(ThemeContext);

/** Turns `(colours) => styles` into a hook. Each theme's sheet is made once. */
export function stylesHook(describe) {
  const sheets = {
    dark: StyleSheet.create(describe(palettes.dark)),
    light: StyleSheet.create(describe(palettes.light)),
  };
  return function useStyles() {
    return sheets[useTheme().name];
  };
}

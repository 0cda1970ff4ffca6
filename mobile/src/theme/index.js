export { bordered, palettes, tint } from './palettes';
export { stylesHook, ThemeProvider, useTheme } from './ThemeProvider';
export * from './tokens';

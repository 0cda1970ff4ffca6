const shared = {
  fill: '#4f46e5',
  onFill: '#ffffff',
  scrim: '#000000b3',
  shadow: '#00000033',
  // A scanner needs dark on light in either theme.
  ink: '#000000',
  paper: '#ffffff',
};

export const palettes = {
  dark: {
    ...shared,
    page: '#0a0a0a',
    panel: '#161616',
    border: '#262626',
    outline: '#6b7280',
    text: '#ffffff',
    quiet: '#9ca3af',
    accent: '#818cf8',
    brass: '#e0c27a',
    good: '#34d399',
    caution: '#fbbf24',
    bad: '#f87171',
  },
  light: {
    ...shared,
    page: '#f5f7fb',
    panel: '#ffffff',
    border: '#e5e7eb',
    outline: '#858c99',
    text: '#111827',
    quiet: '#4b5563',
    accent: '#4338ca',
    brass: '#7c5a10',
    good: '#065f46',
    caution: '#92400e',
    bad: '#991b1b',
  },
};

/** A wash of a colour, faint enough to carry that colour as text. */
export const tint = (colour) => `${colour}1f`;

/** The surface of a panel, and of all that looks like one. */
export const bordered = (colours) => ({
  borderWidth: 1,
  borderColor: colours.border,
  backgroundColor: colours.panel,
});

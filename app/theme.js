import { createContext, useContext } from 'react';

const BLUE = '#185a9d';
const MINT = '#43cea2';
const TEAL = '#22c1c3';
const CORAL = '#ff5e62';
const YELLOW = '#ffd200';
const INK = '#222222';
const WHITE = '#ffffff';

/** `fill` is for shapes, with `onFill` on it. `text` reads on the page, a card and `soft`. */
const tone = (fill, text, soft, onFill = INK) => ({ fill, text, soft, onFill });

const light = {
  dark: false,
  colors: {
    page: '#f6fdff',
    card: WHITE,
    text: INK,
    muted: '#555555',
    hairline: '#e6eef2',
    outline: '#7b8c96',
    primary: BLUE,
    onPrimary: WHITE,
    selected: MINT,
    onSelected: INK,
    onHeader: INK,
    headerButton: 'rgba(255, 255, 255, 0.85)',
    glass: 'rgba(255, 255, 255, 0.92)',
    inverse: '#1d2b36',
    onInverse: WHITE,
    scrim: 'rgba(9, 28, 46, 0.5)',
    knob: WHITE,
  },
  tones: {
    critical: tone(CORAL, '#c62f35', '#fff0f0'),
    warning: tone(YELLOW, '#8a6d00', '#fffae3'),
    ok: tone(MINT, '#0b7a57', '#e8f9f3'),
    info: tone(BLUE, BLUE, '#e8f1fa', WHITE),
    neutral: tone('#c5d1d8', '#555555', '#eef3f6'),
  },
  gradients: { header: [TEAL, MINT, BLUE], signIn: [MINT, BLUE] },
  shadows: {
    card: '0 2px 6px rgba(16, 52, 84, 0.1)',
    raised: '0 6px 18px rgba(24, 90, 157, 0.22)',
  },
};

const dark = {
  dark: true,
  colors: {
    page: '#0d171f',
    card: '#182630',
    text: '#eef5f8',
    muted: '#a9bac4',
    hairline: '#2a3b47',
    outline: '#7b8c96',
    primary: '#8cc2f7',
    onPrimary: '#0d171f',
    selected: MINT,
    onSelected: INK,
    onHeader: WHITE,
    headerButton: 'rgba(13, 23, 31, 0.55)',
    glass: 'rgba(24, 38, 48, 0.92)',
    inverse: '#eef5f8',
    onInverse: INK,
    scrim: 'rgba(0, 0, 0, 0.6)',
    knob: WHITE,
  },
  tones: {
    critical: tone(CORAL, '#ff9a9c', '#3a2329'),
    warning: tone(YELLOW, '#ffdd47', '#363319'),
    ok: tone(MINT, '#6fe0bb', '#153630'),
    info: tone('#8cc2f7', '#8cc2f7', '#1a3248'),
    neutral: tone('#566a77', '#a9bac4', '#22323d', WHITE),
  },
  gradients: { header: ['#0d5f63', '#12634c', '#123f6e'], signIn: ['#12634c', '#123f6e'] },
  shadows: { card: '0 2px 6px rgba(0, 0, 0, 0.3)', raised: '0 6px 18px rgba(0, 0, 0, 0.4)' },
};

export const THEMES = { light, dark };
export const TONES = Object.keys(light.tones);

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { control: 8, card: 12, form: 16, summary: 18, header: 24 };
export const TOUCH_TARGET = 44;
export const READING_WIDTH = 840;

export const fonts = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
};

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const typography = {
  figure: face(fonts.bold, 32, 38),
  title: face(fonts.bold, 24, 30),
  heading: face(fonts.bold, 18, 24),
  strong: face(fonts.medium, 16, 22),
  body: face(fonts.regular, 16, 22),
  label: face(fonts.medium, 14, 20),
  detail: face(fonts.regular, 14, 20),
  caption: face(fonts.regular, 12, 16),
  tag: face(fonts.bold, 12, 16),
};

// One listener for the system's setting, in App: one for each Text made lists slow to draw.
export const ThemeContext = createContext(light);
export const useTheme = () => useContext(ThemeContext);

/** `color` is a name from `colors`, or a tone for that tone's text. */
export const textColor = (theme, color) => theme.tones[color]?.text ?? theme.colors[color];

/** Makes a hook from `(theme) => StyleSheet.create(…)`. Each theme's sheet is built once. */
export function themedStyles(createSheet) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, createSheet(theme));
    return sheets.get(theme);
  };
}

import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = { sm: 6, md: 14, lg: 20, xl: 24, xxl: 32, full: 999 } as const;

export const sizes = { touchTarget: 44, control: 48 } as const;

/** `fixed` applies to text that does not scroll, such as headers, so that content retains its space. */
export const maxFontScales = { content: 2, fixed: 1.4 } as const;

export const typography = {
  title: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  heading: { fontSize: 22, lineHeight: 30, fontWeight: '600' },
  subheading: { fontSize: 18, lineHeight: 26, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

/** Each tone is legible as text on its own container, on `surface` and on `background`. */
export type Colors = Record<
  | Tone
  | `${Tone}Container`
  | 'background'
  | 'surface'
  | 'text'
  | 'onTone'
  | 'border'
  | 'inputBorder'
  | 'scrim',
  string
>;

export interface Theme {
  isDark: boolean;
  colors: Colors;
  shadows: { card: string; floating: string };
}

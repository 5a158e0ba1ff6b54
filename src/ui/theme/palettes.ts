const light = {
  background: '#EEF2EF',
  panel: '#FFFFFF',
  /** A pressed or hovered control, and a neutral badge. */
  highlight: '#E2E9E5',
  hairline: '#D2DBD6',
  /** The boundary of an input, which needs a contrast of 3. */
  outline: '#72847C',
  text: '#101A16',
  textSecondary: '#4B5C55',
  accent: '#006B47',
  accentSurface: '#DCF2E7',
  onAccent: '#FFFFFF',
  warning: '#7D4E00',
  warningSurface: '#FCF0D5',
  danger: '#B02318',
  dangerSurface: '#FCE9E6',
  onDanger: '#FFFFFF',
};

export type Palette = Readonly<typeof light>;
export type ColorName = keyof Palette;

const dark: Palette = {
  background: '#0B1210',
  panel: '#131C19',
  highlight: '#1F2C27',
  hairline: '#26342F',
  outline: '#687D74',
  text: '#E3EDE8',
  textSecondary: '#97ABA2',
  accent: '#4FE3A3',
  accentSurface: '#112E23',
  onAccent: '#04150E',
  warning: '#F2C063',
  warningSurface: '#2D2410',
  danger: '#FF9487',
  dangerSurface: '#341917',
  onDanger: '#240805',
};

/** The dark glass of live instruments, the same in both themes. */
const display: Palette = {
  ...dark,
  background: '#07130E',
  panel: '#07130E',
  highlight: '#142B21',
  hairline: '#1A3529',
};

export const PALETTES = { light, dark, display } as const;

export const BACKDROP_COLOR = 'rgba(3, 9, 7, 0.62)';

export interface ColorPair {
  readonly foreground: ColorName;
  readonly background: ColorName;
}

export const TONE_COLORS = {
  neutral: { foreground: 'textSecondary', background: 'highlight' },
  accent: { foreground: 'accent', background: 'accentSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
} as const satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONE_COLORS;

interface ButtonColors {
  readonly foreground: ColorName;
  /** Null is transparent. */
  readonly background: ColorName | null;
  readonly border: ColorName | null;
}

export const BUTTON_COLORS = {
  primary: { foreground: 'onAccent', background: 'accent', border: 'accent' },
  secondary: { foreground: 'text', background: 'panel', border: 'outline' },
  plain: { foreground: 'text', background: null, border: null },
  danger: { foreground: 'danger', background: null, border: null },
  destructive: { foreground: 'onDanger', background: 'danger', border: 'danger' },
  disabled: { foreground: 'textSecondary', background: 'highlight', border: 'hairline' },
} as const satisfies Record<string, ButtonColors>;

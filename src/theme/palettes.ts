export type Tone = 'green' | 'blue' | 'violet' | 'teal' | 'amber' | 'orange' | 'red' | 'neutral';

export interface Palette {
  isDark: boolean;
  background: string;
  card: string;
  raised: string;
  border: string;
  text: string;
  mutedText: string;
  primary: string;
  onPrimary: string;
  /** A bar that is not selected. */
  chartBar: string;
  /** `foreground` reaches 4.5:1 on `tint`, which is translucent. */
  tones: Record<Tone, { foreground: string; tint: string }>;
}

const TINTS: Record<Tone, string> = {
  green: '#10b98124',
  blue: '#3b82f624',
  violet: '#8b5cf624',
  teal: '#14b8a624',
  amber: '#f59e0b24',
  orange: '#f9731624',
  red: '#ef444424',
  neutral: '#8b8ba024',
};

export const darkPalette: Palette = {
  isDark: true,
  background: '#0a0a0f',
  card: '#14141d',
  raised: '#1e1e2a',
  border: '#262635',
  text: '#f0f0f5',
  mutedText: '#9a9aae',
  primary: '#10b981',
  onPrimary: '#04231a',
  chartBar: '#1d453b',
  tones: {
    green: { foreground: '#34d399', tint: TINTS.green },
    blue: { foreground: '#60a5fa', tint: TINTS.blue },
    violet: { foreground: '#a78bfa', tint: TINTS.violet },
    teal: { foreground: '#2dd4bf', tint: TINTS.teal },
    amber: { foreground: '#fbbf24', tint: TINTS.amber },
    orange: { foreground: '#fb923c', tint: TINTS.orange },
    red: { foreground: '#f87171', tint: TINTS.red },
    neutral: { foreground: '#9a9aae', tint: TINTS.neutral },
  },
};

export const lightPalette: Palette = {
  isDark: false,
  background: '#f6f7f9',
  card: '#ffffff',
  raised: '#eef0f4',
  border: '#e2e5ea',
  text: '#111827',
  mutedText: '#5b6472',
  primary: '#047857',
  onPrimary: '#ffffff',
  chartBar: '#b5dfd1',
  tones: {
    green: { foreground: '#047153', tint: TINTS.green },
    blue: { foreground: '#1d4ed8', tint: TINTS.blue },
    violet: { foreground: '#6d28d9', tint: TINTS.violet },
    teal: { foreground: '#0f6f68', tint: TINTS.teal },
    amber: { foreground: '#92500a', tint: TINTS.amber },
    orange: { foreground: '#ad3a0a', tint: TINTS.orange },
    red: { foreground: '#b91c1c', tint: TINTS.red },
    neutral: { foreground: '#5b6472', tint: TINTS.neutral },
  },
};

/** The signed-out screens, which are violet in both appearances. */
export const signInPalette: Palette = {
  ...darkPalette,
  background: '#00000000',
  card: '#ffffff14',
  raised: '#ffffff1f',
  border: '#ffffff33',
  text: '#ffffff',
  mutedText: '#d3c7f2',
  primary: '#7c3aed',
  onPrimary: '#ffffff',
  tones: {
    ...darkPalette.tones,
    blue: { foreground: '#ddd6fe', tint: '#ffffff1f' },
    red: { foreground: '#fecaca', tint: '#ef444438' },
  },
};

/** Colours that are the same in both appearances. */
export const fixedColors = {
  white: '#ffffff',
  black: '#000000',
  transparent: '#00000000',
  selected: '#2563eb',
  danger: '#dc2626',
  emerald: '#10b981',
  scrim: '#0000008c',
  gradientHighlight: '#ffffff14',
  gradientInset: '#00000038',
  shadow: '#00000040',
};

export const gradients = {
  booking: ['#2563eb', '#6d28d9'],
  card: ['#047857', '#0f5f6e'],
  frozen: ['#475569', '#1e293b'],
  alert: ['#b91c1c', '#9a3412'],
  signIn: ['#4c1d95', '#2e1065', '#1a0a3e'],
  logo: ['#10b981', '#0f766e'],
  temperature: ['#f59e0b', '#ef4444'],
} as const;
export type GradientName = keyof typeof gradients;

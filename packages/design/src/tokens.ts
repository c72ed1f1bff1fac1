/** Every colour, size and face of the app, the editor's desk and the public pages. */

const light = {
  page: '#FFFFFF',
  surface: '#FFFFFF',
  quiet: '#F2F2F4',
  outline: '#E5E5E8',
  ink: '#1A1A1A',
  muted: '#5C5C62',
  faint: '#6B6B72',
  action: '#0F7048',
  'action-pressed': '#0B5A39',
  'action-tint': '#EAF7F0',
  'action-label': '#FFFFFF',
  header: '#0F7048',
  'header-label': '#FFFFFF',
  reward: '#FFCE00',
  'reward-label': '#1A1A1A',
  'reward-tint': '#FFF3B8',
  'reward-ink': '#7A6100',
  danger: '#C23320',
  'danger-tint': '#FDEEEB',
};

export type ColorRole = keyof typeof light;
export type Palette = Record<ColorRole, string>;

const dark: Palette = {
  page: '#161719',
  surface: '#1F2023',
  quiet: '#2A2B2F',
  outline: '#3E4045',
  ink: '#F2F2F4',
  muted: '#B8B8BE',
  faint: '#9E9EA5',
  action: '#4DB882',
  'action-pressed': '#6FCB9B',
  'action-tint': '#10301F',
  'action-label': '#1A1A1A',
  header: '#14452D',
  'header-label': '#F2F2F4',
  reward: '#FFCE00',
  'reward-label': '#1A1A1A',
  'reward-tint': '#3A330F',
  'reward-ink': '#FFD83D',
  danger: '#FF7A61',
  'danger-tint': '#3A1D18',
};

export const palettes = { light, dark };
export type ColorScheme = keyof typeof palettes;

export const radii = { chip: 8, control: 12, card: 16, sheet: 24 };
export const gutter = 16;
export const touchTarget = 44;

/** PostScript names, which are also the file names in `fonts/`. */
export const faces = {
  korean: {
    regular: 'Pretendard-Regular',
    medium: 'Pretendard-Medium',
    semibold: 'Pretendard-SemiBold',
    bold: 'Pretendard-Bold',
  },
  japanese: {
    regular: 'BIZUDPGothic-Regular',
    medium: 'BIZUDPGothic-Regular',
    semibold: 'BIZUDPGothic-Bold',
    bold: 'BIZUDPGothic-Bold',
  },
};

export type Weight = keyof typeof faces.korean;

/** Face name to its file in `fonts/`. */
export const fontFiles: Record<string, string> = Object.fromEntries([
  ...Object.values(faces.korean).map(face => [face, `${face}.otf`]),
  ...Object.values(faces.japanese).map(face => [face, `${face}.ttf`]),
]);

interface TypeStyle {
  size: number;
  line: number;
  weight: Weight;
  tracking: number;
}

export const typeScale = {
  display: { size: 34, line: 42, weight: 'bold', tracking: -0.8 },
  headline: { size: 26, line: 34, weight: 'bold', tracking: -0.6 },
  statement: { size: 22, line: 31, weight: 'bold', tracking: -0.5 },
  title: { size: 19, line: 26, weight: 'bold', tracking: -0.4 },
  item: { size: 16, line: 22, weight: 'semibold', tracking: -0.2 },
  control: { size: 15, line: 20, weight: 'semibold', tracking: -0.2 },
  label: { size: 13, line: 18, weight: 'semibold', tracking: -0.1 },
  body: { size: 14, line: 21, weight: 'regular', tracking: -0.1 },
  caption: { size: 12, line: 17, weight: 'regular', tracking: 0 },
  micro: { size: 11, line: 15, weight: 'medium', tracking: 0 },
} satisfies Record<string, TypeStyle>;

export type TypeRole = keyof typeof typeScale;

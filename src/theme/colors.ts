/** Colours that are the same in both themes. */
export const brandColors = {
  gold: '#FFD21F',
  white: '#FFFFFF',
  gradientTop: '#FFEE70',
  gradientMiddle: '#FFF8C4',
};

export const lightColors = {
  background: '#FBFAF5',
  card: '#FFFFFF',
  border: '#E8E6DC',
  controlBorder: '#85859A',
  progressTrack: '#F0EEE4',
  text: '#1A1A2E',
  textMuted: '#62626F',
  primary: '#1A1A2E',
  onPrimary: '#FFFFFF',
  activeTabIcon: '#FFD21F',
  accent: '#FFD21F',
  onAccent: '#1A1A2E',
  accentSoft: '#FFF6C7',
  summaryCard: '#1A1A2E',
  summaryTrack: '#3A3A4D',
  onSummaryCard: '#FFFFFF',
  onSummaryCardMuted: '#B9B9CC',
  onSummaryCardDanger: '#FF8A80',
  success: '#1B7A43',
  successSoft: '#E6F6EC',
  danger: '#C22F2F',
  dangerSoft: '#FDECEA',
  onStatus: '#FFFFFF',
  backdrop: 'rgba(26, 26, 46, 0.58)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...lightColors,
  background: '#121216',
  card: '#1E1E25',
  border: '#2F2F39',
  progressTrack: '#2C2C35',
  text: '#F5F4EF',
  textMuted: '#A7A7B3',
  primary: '#FFD21F',
  onPrimary: '#1A1A2E',
  activeTabIcon: '#1A1A2E',
  accentSoft: '#37310F',
  summaryCard: '#25253D',
  summaryTrack: '#43435A',
  success: '#5DD48D',
  successSoft: '#14301F',
  danger: '#FF8A80',
  dangerSoft: '#3A1A1A',
  onStatus: '#121216',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const lightChartColors = [
  '#2B2B4F',
  '#E5AE00',
  '#2A8C8C',
  '#D9603B',
  '#8B7BD8',
  '#7FB069',
  '#A9A9B8',
];

export const darkChartColors = [
  '#C9C9F2',
  '#FFD21F',
  '#3FB5B5',
  '#F2825F',
  '#8B7BD8',
  '#9CCB86',
  '#73737F',
];

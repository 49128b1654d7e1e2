const LIGHT_COLORS = {
  page: '#F2F2F7',
  group: '#FFFFFF',
  /** Dialogs, which lie over groups. */
  raised: '#FFFFFF',
  segmentThumb: '#FFFFFF',
  bar: 'rgba(248,248,250,0.985)',
  text: '#000000',
  secondaryText: '#69696F',
  accentText: '#0066DD',
  destructiveText: '#D70015',
  successText: '#1A7431',
  onFill: '#FFFFFF',
  accentFill: '#0066DD',
  destructiveFill: '#D70015',
  accentTint: '#EAF2FD',
  destructiveTint: '#FFF0F0',
  successTint: '#E4F7E8',
  separator: 'rgba(60,60,67,0.29)',
  pressed: '#E5E5EA',
  track: '#D1D1D6',
  chevron: '#8E8E93',
  scrim: 'rgba(0,0,0,0.4)',
  blue: '#007AFF',
  green: '#34C759',
  red: '#FF3B30',
  orange: '#FF9500',
  pink: '#FF2D55',
  purple: '#AF52DE',
  indigo: '#5856D6',
  teal: '#32ADE6',
  gray: '#8E8E93',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  page: '#000000',
  group: '#1C1C1E',
  raised: '#2C2C2E',
  segmentThumb: '#5A5A5F',
  bar: 'rgba(18,18,20,0.985)',
  text: '#FFFFFF',
  secondaryText: '#98989F',
  accentText: '#409CFF',
  destructiveText: '#FF6961',
  successText: '#30D158',
  onFill: '#FFFFFF',
  accentFill: '#0066DD',
  destructiveFill: '#D70015',
  accentTint: '#0F2440',
  destructiveTint: '#351312',
  successTint: '#102E18',
  separator: 'rgba(84,84,88,0.6)',
  pressed: '#2C2C2E',
  track: '#3A3A3C',
  chevron: '#6C6C70',
  scrim: 'rgba(0,0,0,0.6)',
  blue: '#0A84FF',
  green: '#30D158',
  red: '#FF453A',
  orange: '#FF9F0A',
  pink: '#FF375F',
  purple: '#BF5AF2',
  indigo: '#5E5CE6',
  teal: '#40B4E8',
  gray: '#7C7C80',
};

/** Onboarding is navy in both color schemes. */
const NAVY_COLORS: Colors = {
  ...DARK_COLORS,
  page: '#1A1A2E',
  group: 'rgba(255,255,255,0.08)',
  segmentThumb: '#0066DD',
  secondaryText: '#BCC3D6',
  accentText: '#8CC2FF',
  successText: '#5BE07E',
  accentTint: 'rgba(255,255,255,0.1)',
  separator: 'rgba(255,255,255,0.14)',
  pressed: 'rgba(255,255,255,0.12)',
  track: 'rgba(255,255,255,0.2)',
};

export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS, navy: NAVY_COLORS };

export const GRADIENTS = {
  navy: ['#1A1A2E', '#0F3460'],
  brand: ['#0066DD', '#5856D6'],
} as const;

const FREE_STYLE_IDS = [
  'classic',
  'materialYou',
  'pastel',
  'minimal',
  'highContrast',
  'forest',
] as const;

const PREMIUM_STYLE_IDS = [
  'neon',
  'scene',
  'glass',
  'ios',
  'miui',
  'oneUi',
  'rgb',
  'heart',
  'gold',
  'retro',
  'ocean',
  'sunset',
] as const;

const MONTHLY_STYLES = [
  { id: 'lantern', releaseMonth: '2027-02' },
  { id: 'blossom', releaseMonth: '2027-03' },
  { id: 'blueprint', releaseMonth: '2027-04' },
  { id: 'honeycomb', releaseMonth: '2027-05' },
  { id: 'galaxy', releaseMonth: '2027-06' },
  { id: 'watermelon', releaseMonth: '2027-07' },
] as const;

export type StyleId =
  | (typeof FREE_STYLE_IDS)[number]
  | (typeof PREMIUM_STYLE_IDS)[number]
  | (typeof MONTHLY_STYLES)[number]['id'];

/** The catalogs hold each style's name, under its id. */
export interface Style {
  id: StyleId;
  premium: boolean;
  /** The first local month, as YYYY-MM, in which the style is listed. */
  releaseMonth: string | null;
}

export const DEFAULT_STYLE_ID: StyleId = 'classic';

export const STYLES: readonly Style[] = [
  ...FREE_STYLE_IDS.map((id) => ({ id, premium: false, releaseMonth: null })),
  ...PREMIUM_STYLE_IDS.map((id) => ({ id, premium: true, releaseMonth: null })),
  ...MONTHLY_STYLES.map((style) => ({ ...style, premium: true })),
];

export function getReleasedStyles(month: string): Style[] {
  return STYLES.filter(({ releaseMonth }) => releaseMonth === null || releaseMonth <= month);
}

export function isPremiumStyle(styleId: StyleId): boolean {
  return STYLES.some(({ id, premium }) => id === styleId && premium);
}

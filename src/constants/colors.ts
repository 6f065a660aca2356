const sharedColors = {
  onHero: '#FFFFFF',
  onHeroSecondary: '#DCE6F5',
  heroAccent: '#F0D584',
  onHeroAccent: '#0A1224',
  heroSuccess: '#7AD6A8',
  heroOverlay: 'rgba(10, 18, 36, 0.35)',
  heroControl: 'rgba(255, 255, 255, 0.16)',
  dangerFill: '#C62F26',
  chartSecondary: '#6FA3DE',
  scrim: 'rgba(10, 18, 36, 0.6)',
  brand: '#12315A',
  screenBackground: '#081128',
  white: '#FFFFFF',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  background: '#F7F5F0',
  surface: '#FFFFFF',
  surfaceMuted: '#ECE9E1',
  text: '#14161C',
  textSecondary: '#545968',
  primary: '#12315A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E4ECF7',
  accent: '#B8891F',
  accentText: '#74530A',
  accentContainer: '#FAEFCF',
  danger: '#B3261E',
  dangerContainer: '#FCEBE8',
  success: '#24694B',
  successContainer: '#E1F1E8',
  inverseSurface: '#1B2438',
  onInverseSurface: '#FFFFFF',
  inverseAction: '#E6C568',
  border: '#858996',
  divider: '#E5E1D7',
  backdrop: sharedColors.scrim,
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#0A1224',
  surface: '#15213B',
  surfaceMuted: '#1D2D50',
  text: '#F4F5F8',
  textSecondary: '#A9B2C6',
  primary: '#7DB4EC',
  onPrimary: '#0A1224',
  primaryContainer: '#1F3760',
  accent: '#E6C568',
  accentText: '#E6C568',
  accentContainer: '#332F24',
  danger: '#FF9C94',
  dangerContainer: '#42212B',
  success: '#7AD6A8',
  successContainer: '#153A38',
  inverseSurface: '#E9ECF3',
  onInverseSurface: '#14161C',
  inverseAction: '#12315A',
  border: '#7482A3',
  divider: '#27365A',
  // The scrim is the dark background's own colour, so it would hide a sheet's edge.
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const gradients = {
  day: ['#12315A', '#1C4E8A', '#255C98'],
  night: ['#070D1F', '#1A2352', '#43386E'],
  brand: ['#0A1830', '#12315A', '#1B4678'],
} as const;

/** Foreground and background pairs with a contrast of at least 4.5 in both colour schemes. */
export const tones = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  accent: { foreground: 'accentText', background: 'accentContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  solid: { foreground: 'onPrimary', background: 'primary' },
  urgent: { foreground: 'white', background: 'dangerFill' },
  inverse: { foreground: 'onInverseSurface', background: 'inverseSurface' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const colors = {
  page: '#000000',
  sheet: '#111111',
  card: '#1A1A1A',
  raised: '#262626',
  tabBar: '#181818',
  navy: '#04223A',
  banner: '#0B2633',
  amber: '#FFC107',
  amberMuted: '#9A7608',
  amberTint: '#3A2E05',
  amberHalo: 'rgba(255, 193, 7, 0.12)',
  onAmber: '#000000',
  text: '#FFFFFF',
  muted: '#A9B0B8',
  placeholder: '#8B929A',
  divider: '#333333',
  track: 'rgba(255, 255, 255, 0.14)',
  good: '#4CD07D',
  goodTint: '#12301D',
  bad: '#FF6B5E',
  badTint: '#331614',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shade: 'rgba(0, 0, 0, 0.35)',
  map: '#07090C',
  mapStreet: '#232A32',
  mapAvenue: '#3B4550',
  mapPark: '#0F2318',
  transparent: 'transparent',
};

/** The foreground and background colours of each status tone. */
export const tones = {
  good: { foreground: 'good', background: colors.goodTint },
  bad: { foreground: 'bad', background: colors.badTint },
  warning: { foreground: 'amber', background: colors.amberTint },
  neutral: { foreground: 'muted', background: colors.raised },
};

export const fonts = {
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
};

export const typography = {
  money: { fontFamily: fonts.bold, fontSize: 46, lineHeight: 52, fontVariant: ['tabular-nums'] },
  hero: { fontFamily: fonts.bold, fontSize: 38, lineHeight: 42 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 33 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 27 },
  subheading: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 24 },
  strong: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 19 },
  caption: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};

export const radii = { field: 10, button: 12, card: 16, sheet: 28, pill: 999 };
export const sizes = { pagePadding: 20, touchTarget: 44, button: 54, stageButton: 64 };

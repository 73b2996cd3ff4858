const onHero = {
  accent: '#44DBE9',
  onAccent: '#04324D',
  onHero: '#FFFFFF',
  onHeroMuted: '#B9D6E4',
};
const heroDetails = { heroTrack: '#4B6D80', heroWarning: '#FFC266' };

/** Each tone (`info`, `success`, `warning`, `danger`, `neutral`) has a text colour and a tint. */
export const lightColors = {
  ...onHero,
  ...heroDetails,
  background: '#F6F9FB',
  surface: '#FFFFFF',
  divider: '#E2E8F0',
  text: '#14232E',
  textMuted: '#52636F',
  inputBorder: '#7F909C',
  primary: '#0077B6',
  onPrimary: '#FFFFFF',
  hero: '#04324D',
  backdrop: 'rgba(4, 22, 34, 0.55)',
  shadow: 'rgba(20, 35, 46, 0.1)',
  info: '#005F92',
  infoTint: '#E3F4FB',
  success: '#146C43',
  successTint: '#E1F5EA',
  warning: '#8A4B00',
  warningTint: '#FFF1D6',
  danger: '#B42318',
  dangerTint: '#FDE9E7',
  neutral: '#52636F',
  neutralTint: '#EBF0F4',
};

export const darkColors = {
  ...onHero,
  ...heroDetails,
  background: '#08151E',
  surface: '#11242F',
  divider: '#1E3745',
  text: '#EAF3F7',
  textMuted: '#9DB1BD',
  inputBorder: '#64808F',
  primary: '#44DBE9',
  onPrimary: '#04324D',
  hero: '#0A3A57',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.3)',
  info: '#7FE7F1',
  infoTint: '#123A48',
  success: '#6FD9A0',
  successTint: '#12382A',
  warning: '#FFC266',
  warningTint: '#3D2C0E',
  danger: '#FF9C92',
  dangerTint: '#451C19',
  neutral: '#9DB1BD',
  neutralTint: '#1E3745',
};

export const textVariants = {
  figure: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 34 },
  headline: { fontFamily: 'Inter_700Bold', fontSize: 24, lineHeight: 30 },
  header: { fontFamily: 'Inter_700Bold', fontSize: 20, lineHeight: 26 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  note: { fontFamily: 'Inter_500Medium', fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 12, lineHeight: 16 },
};

export const MAX_TEXT_SCALE = 2;
export const RADIUS = 12;
export const CONTROL_HEIGHT = 56;
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 720;
export const PRESSED_OPACITY = 0.6;

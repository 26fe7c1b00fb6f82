const DAY = {
  wash: ['#FFB6C1', '#E6E6FA', '#98FB98'],
  card: 'rgba(255, 255, 255, 0.9)',
  cardEdge: 'rgba(255, 255, 255, 0.9)',
  sheet: '#FFFFFF',
  inset: '#F3F5FE',
  track: '#E9EDFA',
  tint: '#FFF5F5',
  divider: '#E4E9F2',
  outline: '#8491AC',
  scrim: 'rgba(0, 0, 0, 0.5)',
  toast: '#2E3A59',
  onToast: '#FFFFFF',
  text: '#2E3A59',
  muted: '#4A556D',
  link: '#19559C',
  onFill: '#FFFFFF',
  primary: '#1F6CC7',
  accent: '#C0404D',
  milk: '#A15F00',
  sleep: '#6558C8',
  poop: '#85603F',
  care: '#367D39',
  health: '#CF2828',
};

const NIGHT = {
  wash: ['#24151B', '#171726', '#101F17'],
  card: 'rgba(36, 38, 56, 0.9)',
  cardEdge: '#383B52',
  sheet: '#242638',
  inset: '#2D3045',
  track: '#2D3045',
  tint: '#3A2C3A',
  divider: '#383B52',
  outline: '#757C99',
  scrim: 'rgba(0, 0, 0, 0.65)',
  toast: '#41455F',
  onToast: '#CFCFDC',
  text: '#CFCFDC',
  muted: '#989FB5',
  link: '#729FD4',
  onFill: '#14141F',
  primary: '#729FD4',
  accent: '#CF8C92',
  milk: '#C79A55',
  sleep: '#A199E0',
  poop: '#B99B7E',
  care: '#72AB78',
  health: '#E08580',
};

export const PALETTES = { light: DAY, dark: NIGHT };

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = { control: 12, card: 16, sheet: 20, round: 999 };
export const SHADOW = '0 2px 4px rgba(0, 0, 0, 0.1)';

/** The least size of anything that can be tapped. */
export const TARGET = 48;
export const WIDEST = 640;

export const FONTS = { regular: 'Nunito_500Medium', bold: 'Nunito_700Bold' };

const type = (fontSize, lineHeight, weight) => ({
  fontSize,
  lineHeight,
  fontFamily: FONTS[weight],
});

export const TYPE = {
  stopwatch: type(60, 72, 'bold'),
  figure: type(28, 36, 'bold'),
  title: type(24, 30, 'bold'),
  heading: type(18, 24, 'bold'),
  strong: type(16, 22, 'bold'),
  body: type(16, 22, 'regular'),
  label: type(14, 20, 'bold'),
  small: type(14, 20, 'regular'),
  tag: type(12, 16, 'bold'),
  caption: type(12, 16, 'regular'),
};

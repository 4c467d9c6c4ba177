export const colors = {
  screen: '#AFC1D0',
  header: '#6C8EBB',
  muted: '#4A6491',
  primary: '#2D4769',
  paper: '#FFFDEF',
  tile: '#D1E3F1',
  ink: '#152039',
  scrim: 'rgba(21, 32, 57, 0.7)',
  accent: '#367088',
  danger: '#BD462A',
  success: '#AFFFCA',
  white: '#FFFFFF',
};

export const fonts = {
  medium: 'Montserrat_500Medium',
  bold: 'Montserrat_700Bold',
  text: 'EzraSILSR',
};

export const radii = { chip: 5, pill: 8, card: 10, dialog: 20 };
export const space = { xs: 5, s: 10, m: 15, l: 20 };
export const sizes = { target: 44, button: 52, header: 56 };
export const shadow = { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.25)' };

/** How far the system's text size may grow text in headers and toolbars, which cannot grow. */
export const BAR_FONT_SCALE = 1.2;

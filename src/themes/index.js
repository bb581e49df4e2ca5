/** Every text colour passes WCAG AA on `page` and `card`. On `band`, use `ink` only. */
export const colors = {
  ink: '#003A60',
  muted: '#3A6F8A',
  action: '#D91A48',
  error: '#C4123E',
  good: '#17753F',
  warning: '#9A5200',
  page: '#FFFFFF',
  band: '#92DDF6',
  card: '#DDF3FF',
  divider: '#E5EBEF',
  goodTint: '#E3F4EA',
  warningTint: '#FFF1DE',
  errorTint: '#FDEBEF',
  quietTint: '#F2F6F8',
  grid: '#D3DEE5',
  other: '#8C9BA5',
  scrim: 'rgba(0, 30, 50, 0.55)',
};

/** The colours and icon of each kind of status. The icon keeps a status from being colour alone. */
export const tones = {
  info: { color: colors.ink, tint: colors.card, icon: 'info-outline' },
  quiet: { color: colors.muted, tint: colors.quietTint, icon: 'radio-button-unchecked' },
  good: { color: colors.good, tint: colors.goodTint, icon: 'check-circle' },
  warning: { color: colors.warning, tint: colors.warningTint, icon: 'warning' },
  error: { color: colors.error, tint: colors.errorTint, icon: 'error' },
};

/** The colours of groups in a chart or on the map. The first six stay apart for colour-blind eyes. */
export const series = [
  '#0072B2',
  '#D98200',
  '#009E73',
  '#CC79A7',
  '#56B4E9',
  '#8C3B00',
  '#5B3FA8',
  '#8A9400',
  '#E0504A',
  '#1F2933',
];

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const sizes = { corner: 6, target: 48, control: 54, wideFrom: 900, rail: 232 };

/** The most that a page's content may span. */
export const widths = { narrow: 480, reading: 720, list: 1040, full: '100%' };

export const type = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '500' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
};

/** The line of a signature, as SVG's attributes. */
export const pen = {
  fill: 'none',
  stroke: colors.ink,
  strokeWidth: 2.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

export const opacities = { pressed: 0.6, disabled: 0.45 };

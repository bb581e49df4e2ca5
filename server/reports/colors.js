/** The app's colours, as Word and Excel write them. */
export const COLORS = {
  ink: '003A60',
  muted: '3A6F8A',
  page: 'FFFFFF',
  card: 'DDF3FF',
  line: 'C5D3DC',
};

export const TONES = {
  good: { color: '17753F', tint: 'E3F4EA' },
  warning: { color: '9A5200', tint: 'FFF1DE' },
  error: { color: 'C4123E', tint: 'FDEBEF' },
};

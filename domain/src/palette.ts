const LIGHT = {
  page: '#FBF5EC',
  surface: '#FFFFFF',
  ink: '#33230F',
  muted: '#75593A',
  line: '#E8DCC6',
  outline: '#9A8260',
  fill: '#F0AC3C',
  onFill: '#33230F',
  action: '#965000',
  done: '#25714A',
  danger: '#B3261E',
  warning: '#FFD98A',
  onWarning: '#5A3A00',
  faded: '#E4E2DF',
  onFaded: '#55524E',
  scrim: '#33230F66',
  water: '#D3E4E8',
};

export type Palette = typeof LIGHT;

/** Shared by the app and the server's pages. Text colours are at least 4.5:1 on `page` and `surface`. */
export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: LIGHT,
  dark: {
    page: '#1B1611',
    surface: '#282119',
    ink: '#F6EDE0',
    muted: '#C2AE93',
    line: '#3D3327',
    outline: '#8F7D65',
    fill: '#F0AC3C',
    onFill: '#33230F',
    action: '#F3BB63',
    done: '#72CC9B',
    danger: '#FF9A90',
    warning: '#5C4100',
    onWarning: '#FFD98A',
    faded: '#3F3E3C',
    onFaded: '#C9C6C1',
    scrim: '#000000A6',
    water: '#16232A',
  },
};

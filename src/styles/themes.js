// From dark to light: `well` (the pad), `background`, `surface` (sheets), `raised` (fields, toasts, a pressed row).
// `hairline` parts rows, `faint` is for decoration, `rail` is a slider's empty part, `outline` bounds a control
// and `tint` marks the selected row.
export const THEMES = {
  t1: {
    name: 'Ember',
    well: '#0B0B0C',
    background: '#141415',
    surface: '#1B1B1D',
    raised: '#252528',
    tint: '#2A1B19',
    hairline: '#2B2B2E',
    faint: '#3D3D42',
    rail: '#707077',
    outline: '#727279',
    text: '#F3F1EF',
    muted: '#A3A1A2',
    accent: '#FF5238',
    onAccent: '#170402',
    danger: '#FF7070'
  },
  t2: {
    name: 'Midnight',
    well: '#070C1A',
    background: '#0C1428',
    surface: '#121C36',
    raised: '#1B2747',
    tint: '#222436',
    hairline: '#202C4B',
    faint: '#313F66',
    rail: '#64739C',
    outline: '#67769F',
    text: '#EDF1FB',
    muted: '#9BA8C8',
    accent: '#FFB057',
    onAccent: '#1C1002',
    danger: '#FF7D7D'
  },
  t3: {
    name: 'Moss',
    well: '#08110D',
    background: '#0E1A15',
    surface: '#14231C',
    raised: '#1D3027',
    tint: '#202B1B',
    hairline: '#21342B',
    faint: '#33493E',
    rail: '#627C6E',
    outline: '#668072',
    text: '#ECF3EC',
    muted: '#9AB0A3',
    accent: '#DDD06A',
    onAccent: '#171502',
    danger: '#FF8478'
  },
  t4: {
    name: 'Plum',
    well: '#130915',
    background: '#1D1020',
    surface: '#27162B',
    raised: '#341F39',
    tint: '#351A2E',
    hairline: '#38243D',
    faint: '#4E3655',
    rail: '#85698D',
    outline: '#8A6E92',
    text: '#F8EEF7',
    muted: '#B9A1BD',
    accent: '#FF86A8',
    onAccent: '#22030E',
    danger: '#FF7A70'
  }
}

export const SCRIM_COLOUR = 'rgba(0, 0, 0, 0.62)'

// A six-digit hex colour, made translucent.
export const withAlpha = (colour, alpha) => colour + Math.round(alpha * 255).toString(16).padStart(2, '0')

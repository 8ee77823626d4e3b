// From dark to light: `well` (the pad), `background`, `surface` (sheets), `raised` (fields, toasts, a pressed row).
// `hairline` parts rows, `rail` is a slider's empty part, `outline` bounds a control and `tint` marks what plays.
export const THEMES = {
  t1: {
    name: 'Ember',
    well: '#0B0B0C',
    background: '#141415',
    surface: '#1B1B1D',
    raised: '#252528',
    tint: '#201716',
    hairline: '#2B2B2E',
    rail: '#3D3D42',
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
    tint: '#1B1D2C',
    hairline: '#202C4B',
    rail: '#313F66',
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
    tint: '#1A2419',
    hairline: '#21342B',
    rail: '#33493E',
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
    tint: '#2B1627',
    hairline: '#38243D',
    rail: '#4E3655',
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

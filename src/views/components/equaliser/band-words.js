import { BAND_FREQUENCIES_HZ } from '@core/equaliser'

const NAMES = ['Bass', 'Warmth', 'Middle', 'Clarity', 'Treble']

export const BANDS = BAND_FREQUENCIES_HZ.map((hz, band) => {
  const name = NAMES[band]
  const [number, unit, spokenUnit] = hz < 1000 ? [hz, 'Hz', 'hertz'] : [hz / 1000, 'kHz', 'kilohertz']
  return { name, shownFrequency: `${number} ${unit}`, label: `${name}, ${number} ${spokenUnit}` }
})

const signOf = (db, plus, minus) => db === 0 ? '' : db > 0 ? plus : minus

export const formatDb = (db, decimals) => signOf(db, '+', '−') + Math.abs(db).toFixed(decimals)

export const speakDb = db => `${signOf(db, 'plus ', 'minus ')}${Math.abs(db)} decibel${Math.abs(db) === 1 ? '' : 's'}`

// As in "Bass, Middle and Clarity".
export function listBands (bands) {
  if (bands.length === NAMES.length) return 'every band'
  return bands.map(band => NAMES[band]).join(', ').replace(/, (\w+)$/, ' and $1')
}

import { BAND_FREQUENCIES_HZ } from '@core/equaliser'

const NAMES = ['Bass', 'Warmth', 'Middle', 'Clarity', 'Treble']

export const BANDS = BAND_FREQUENCIES_HZ.map((frequencyHz, band) => {
  const [number, unit, spokenUnit] = frequencyHz < 1000 ? [frequencyHz, 'Hz', 'hertz'] : [frequencyHz / 1000, 'kHz', 'kilohertz']
  return { frequencyHz, name: NAMES[band], shownFrequency: `${number} ${unit}`, label: `${NAMES[band]}, ${number} ${spokenUnit}` }
})

const signOf = (db, plus, minus) => db === 0 ? '' : db > 0 ? plus : minus

export const formatDb = (db, decimals) => signOf(db, '+', '−') + Math.abs(db).toFixed(decimals)

export const speakDb = db => `${signOf(db, 'plus ', 'minus ')}${Math.abs(db)} decibel${Math.abs(db) === 1 ? '' : 's'}`

export const BAND_FREQUENCIES_HZ = Object.freeze([60, 230, 910, 3600, 14000])
// Where each band gives way to the next: halfway, in octaves.
export const BAND_EDGES_HZ = BAND_FREQUENCIES_HZ.slice(1).map((hz, band) => Math.sqrt(hz * BAND_FREQUENCIES_HZ[band]))
export const BAND_LIMIT_DB = 12
export const BAND_STEP_DB = 0.5
export const FLAT_BANDS = Object.freeze(BAND_FREQUENCIES_HZ.map(() => 0))

// Adding zero clears a negative zero, which would read as a change.
const cleanBand = db => Number.isFinite(db) ? Math.max(-BAND_LIMIT_DB, Math.min(BAND_LIMIT_DB, db)) + 0 : 0

// One NaN in a filter silences its track for good, so whatever is not a number counts as flat.
export const cleanBands = bandsDb => FLAT_BANDS.map((_, band) => cleanBand(Array.isArray(bandsDb) ? bandsDb[band] : 0))

export const sameBands = (a, b) => a.every((db, band) => db === b[band])

export const isFlat = bandsDb => sameBands(bandsDb, FLAT_BANDS)

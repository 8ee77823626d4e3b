const v = require('valibot')
const { requireSource } = require('../require-source')

const { BAND_LIMIT_DB } = requireSource('@engine/equaliser/bands')
const { mapSoundFields } = requireSource('@engine/track-fields')

const between = (low, high) => v.pipe(v.number(), v.minValue(low), v.maxValue(high))
const LONGEST_MS = 180 * 60 * 1000

// Where the app brings a value into range, a scene file is refused.
function ruleFor ({ initial, range, choices }) {
  if (range) return between(range.min, range.max)
  return choices ? v.picklist(choices) : v.pipe(v.array(between(-BAND_LIMIT_DB, BAND_LIMIT_DB)), v.length(initial.length))
}

// Each setting's rule and default.
const SETTINGS = {
  ...mapSoundFields(field => [ruleFor(field), field.initial]),
  positionMs: [between(0, Infinity), 0],
  playing: [v.boolean(), true]
}
const settings = makeRule => Object.fromEntries(Object.entries(SETTINGS).map(([name, entry]) => [name, makeRule(...entry)]))

const Scene = v.strictObject({
  durationMs: between(1, LONGEST_MS),
  masterVolume: v.optional(between(0, 1), 1),
  tracks: v.array(v.strictObject({ files: v.pipe(v.array(v.string()), v.minLength(1)), ...settings(v.optional) })),
  changes: v.optional(v.array(v.strictObject({
    atMs: between(0, Infinity),
    track: v.optional(v.pipe(v.number(), v.integer())),
    set: v.strictObject({
      ...settings(rule => v.optional(rule)),
      masterVolume: v.optional(between(0, 1)),
      yawDeg: v.optional(v.number())
    })
  })), [])
})

// Fills in the defaults, or throws an error that names the field at fault.
function parseScene (data) {
  const { success, output, issues } = v.safeParse(Scene, data)
  if (!success) throw new Error(`Bad scene: ${v.getDotPath(issues[0]) ?? 'the whole file'}: ${issues[0].message}`)
  output.changes.forEach(({ track, set: { masterVolume, yawDeg, ...set } }, index) => {
    if (Object.keys(set).length && !output.tracks[track]) throw new Error(`Bad scene: changes.${index}.track: there is no track ${track}`)
  })
  return output
}

module.exports = { parseScene }

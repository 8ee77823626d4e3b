const v = require('valibot')

const between = (low, high) => v.pipe(v.number(), v.minValue(low), v.maxValue(high))
const LONGEST_MS = 180 * 60 * 1000

// Each setting's rule and default.
const SETTINGS = {
  volume: [between(0, 2), 1],
  speed: [between(0.25, 2), 1],
  eq: [v.pipe(v.array(between(-12, 12)), v.length(5)), [0, 0, 0, 0, 0]],
  repeat: [v.boolean(), false],
  swapLR: [v.boolean(), false],
  mode: [v.picklist(['stereo', 'spatial']), 'stereo'],
  x: [between(-1, 1), 0],
  y: [between(-1, 1), 0],
  distance: [between(0.2, 5), 1],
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
    set: v.strictObject({ ...settings(rule => v.optional(rule)), masterVolume: v.optional(between(0, 1)) })
  })), [])
})

// Fills in the defaults, or throws an error that names the field at fault.
function parseScene (data) {
  const { success, output, issues } = v.safeParse(Scene, data)
  if (!success) throw new Error(`Bad scene: ${v.getDotPath(issues[0]) ?? 'the whole file'}: ${issues[0].message}`)
  output.changes.forEach(({ track, set: { masterVolume, ...set } }, index) => {
    if (Object.keys(set).length && !output.tracks[track]) throw new Error(`Bad scene: changes.${index}.track: there is no track ${track}`)
  })
  return output
}

module.exports = { parseScene }

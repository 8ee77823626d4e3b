// Questions about loudness, answered without looking at each sample in JavaScript.
const GROUP_SAMPLES = 8
// 18 dB over full scale.
const BLAST_LEVEL = 8
// Several samples of even a short block are looked at.
const STRIDE_FRAMES = 23
const LOUD_LEVEL = 0.4
// A resampler rounds off a clipped peak.
const CLIPPED_LEVEL = 0.98

// The least power of two, from 1 up, that is above every sample. Copied to integers, all within full scale are zero.
export function fullScaleOf (samples) {
  const wholeParts = new Int8Array(Math.ceil(samples.length / GROUP_SAMPLES) * GROUP_SAMPLES)
  wholeParts.set(samples)
  const groups = new Float64Array(wholeParts.buffer)
  let highest = 0
  for (let group = 0, { length } = groups; group < length; group++) {
    if (groups[group] === 0) continue
    const start = GROUP_SAMPLES * group
    highest = Math.max(highest, ...wholeParts.subarray(start, start + GROUP_SAMPLES).map(Math.abs))
  }
  return 2 ** (32 - Math.clz32(highest))
}

// A damaged packet can decode without complaint to noise far over full scale.
export const hasBlast = (channels, blastLevel = BLAST_LEVEL) => channels.some(samples => {
  for (let frame = 0, { length } = samples; frame < length; frame += STRIDE_FRAMES) {
    const sample = samples[frame]
    if (!(sample < blastLevel && sample > -blastLevel)) return true
  }
  return false
})

// Looks closely only around loud samples, so it may miss a lone click.
export const reachesFullScale = channels => channels.some(samples => {
  for (let frame = 0, near = 0, { length } = samples; frame < length; frame += STRIDE_FRAMES) {
    const sample = samples[frame]
    if (sample < LOUD_LEVEL && sample > -LOUD_LEVEL) continue
    const end = Math.min(length, frame + STRIDE_FRAMES)
    for (near = Math.max(near, frame - STRIDE_FRAMES); near < end; near++) {
      if (samples[near] > CLIPPED_LEVEL || samples[near] < -CLIPPED_LEVEL) return true
    }
  }
  return false
})

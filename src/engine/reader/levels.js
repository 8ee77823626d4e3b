// Questions about loudness, answered without looking at each sample in JavaScript.
const GROUP_SAMPLES = 8
// 18 dB over full scale.
const BLAST_LEVEL = 8
// Several samples of even a short block are looked at.
const BLAST_STRIDE_FRAMES = 23

// The least power of two, from 1 up, that is above every sample. Copied to integers, all within full scale are zero.
export function fullScaleOf (samples) {
  const wholeParts = new Int8Array(Math.ceil(samples.length / GROUP_SAMPLES) * GROUP_SAMPLES)
  wholeParts.set(samples)
  const groups = new Float64Array(wholeParts.buffer)
  let highest = 0
  for (let group = 0, { length } = groups; group < length; group++) {
    if (groups[group] === 0) continue
    highest = Math.max(highest, ...wholeParts.subarray(GROUP_SAMPLES * group, GROUP_SAMPLES * (group + 1)).map(Math.abs))
  }
  return 2 ** (32 - Math.clz32(highest))
}

// A damaged packet can decode without complaint to noise far over full scale.
export const hasBlast = channels => channels.some(samples => {
  for (let frame = 0, { length } = samples; frame < length; frame += BLAST_STRIDE_FRAMES) {
    const sample = samples[frame]
    if (!(sample < BLAST_LEVEL && sample > -BLAST_LEVEL)) return true
  }
  return false
})

// Questions about loudness, answered with no loop over the samples: copied to integers, all within full scale are zero.
const GROUP_SAMPLES = 8
// 18 dB over full scale.
const BLAST_LEVEL = 8

function wholePartsOf (samples) {
  const wholeParts = new Int8Array(Math.ceil(samples.length / GROUP_SAMPLES) * GROUP_SAMPLES)
  wholeParts.set(samples)
  return wholeParts
}

// The least power of two, from 1 up, that is above every sample.
export function fullScaleOf (samples) {
  const wholeParts = wholePartsOf(samples)
  const groups = new Float64Array(wholeParts.buffer)
  let highest = 0
  for (let group = 0, { length } = groups; group < length; group++) {
    if (groups[group] === 0) continue
    highest = Math.max(highest, ...wholeParts.subarray(GROUP_SAMPLES * group, GROUP_SAMPLES * (group + 1)).map(Math.abs))
  }
  return 2 ** (32 - Math.clz32(highest))
}

// A damaged packet can decode without complaint to noise far over full scale. Some of its thousands of samples pass this level.
export const hasBlast = channels => channels.map(wholePartsOf).some(parts => parts.includes(BLAST_LEVEL) || parts.includes(-BLAST_LEVEL))

// Sound is `{ left, right }`, which for mono are the same array.
const HALF_POWER = Math.SQRT1_2

// What each speaker gives to the left and to the right, in the order of WAV's channel mask (ITU-R BS.775).
const SPEAKERS = [
  [1, 0], [0, 1], [HALF_POWER, HALF_POWER], [0, 0], // front, centre, low frequencies
  [HALF_POWER, 0], [0, HALF_POWER], [1, 0], [0, 1], // back, either side of the centre
  [0.5, 0.5], [HALF_POWER, 0], [0, HALF_POWER] // back centre, sides
]
const USUAL_MASKS = { 3: 0x7, 4: 0x33, 5: 0x37, 6: 0x3f, 7: 0x70f, 8: 0x63f }

const speakersIn = mask => SPEAKERS.filter((_, bit) => mask >> bit & 1)

export const mapSound = ({ left, right }, change) => {
  const changedLeft = change(left)
  return { left: changedLeft, right: right === left ? changedLeft : change(right) }
}

export const sliceSound = (sound, start, end) => mapSound(sound, samples => samples.subarray(start, end))

export const channelsOf = ({ left, right }) => left === right ? [left] : [left, right]

export const soundOf = ([left, right = left]) => ({ left, right })

// In place.
export function amplify (channels, gain) {
  for (const samples of channels) {
    for (let frame = 0, { length } = samples; frame < length; frame++) samples[frame] *= gain
  }
  return channels
}

// Three channels a pass, which is all of 5.1: without a JIT the loop costs as much as the sums.
function mix (parts, length) {
  const output = new Float32Array(length)
  const nothing = [output, 0]
  for (let rest = parts; rest.length;) {
    const [[first, firstGain], [second, secondGain] = nothing, [third, thirdGain] = nothing] = rest
    for (let frame = 0; frame < length; frame++) {
      output[frame] = first[frame] * firstGain + second[frame] * secondGain + third[frame] * thirdGain
    }
    rest = rest.length > 3 ? [[output, 1], ...rest.slice(3)] : []
  }
  return output
}

export function foldToStereo (channels, channelMask) {
  if (channels.length <= 2) return soundOf(channels)
  const stated = speakersIn(channelMask)
  const speakers = stated.length === channels.length ? stated : speakersIn(USUAL_MASKS[channels.length])
  return soundOf([0, 1].map(side => mix(
    speakers.map((gains, channel) => [channels[channel], gains[side]]).filter(([, gain]) => gain > 0),
    channels[0].length)))
}

// Lays pieces `{ sound, offset }` over `length` frames of silence.
export function assemble (pieces, length) {
  if (pieces.length === 1 && pieces[0].sound.left.length === length) return pieces[0].sound
  const isMono = pieces.every(({ sound }) => sound.left === sound.right)
  const whole = soundOf(Array.from({ length: isMono ? 1 : 2 }, () => new Float32Array(length)))
  for (const { sound, offset } of pieces) {
    whole.left.set(sound.left, offset)
    if (!isMono) whole.right.set(sound.right, offset)
  }
  return whole
}

export function addSounds (first, second) {
  const isMono = first.left === first.right && second.left === second.right
  const add = (samples, others) => {
    const sum = samples.slice()
    for (let frame = 0, { length } = sum; frame < length; frame++) sum[frame] += others[frame]
    return sum
  }
  return soundOf((isMono ? ['left'] : ['left', 'right']).map(side => add(first[side], second[side])))
}

// Each check throws a refusal that names its own limit.
import { refuse, refuseTooLarge } from './refuse'

const MAX_FILE_GB = 64
export const MAX_FILE_BYTES = MAX_FILE_GB * 2 ** 30
const MAX_DURATION_HOURS = 200
const MIN_SAMPLE_RATE_KHZ = 4
const MAX_SAMPLE_RATE_KHZ = 384
const MAX_CHANNELS = 8
const MAX_PARTS = 1000
const MAX_MIXED_TRACKS = 16

export function checkFileSize (sizeBytes) {
  if (sizeBytes > MAX_FILE_BYTES) refuseTooLarge(`It is larger than the limit of ${MAX_FILE_GB} GB.`)
}

export function checkDuration (seconds) {
  if (seconds > MAX_DURATION_HOURS * 3600) refuseTooLarge(`It is longer than the limit of ${MAX_DURATION_HOURS} hours.`)
}

export function checkPartCount (count) {
  if (count > MAX_PARTS) refuseTooLarge(`It joins more recordings than the limit of ${MAX_PARTS.toLocaleString('en')}.`)
}

export function checkMixedTrackCount (count) {
  if (count > MAX_MIXED_TRACKS) refuseTooLarge(`It has more sound tracks than the limit of ${MAX_MIXED_TRACKS}.`)
}

export function checkFormat ({ sampleRateHz, channels }) {
  if (!(sampleRateHz >= 1000 * MIN_SAMPLE_RATE_KHZ && sampleRateHz <= 1000 * MAX_SAMPLE_RATE_KHZ)) {
    refuse(`Its sample rate is outside the limits of ${MIN_SAMPLE_RATE_KHZ} to ${MAX_SAMPLE_RATE_KHZ} kHz.`)
  }
  if (!(channels >= 1 && channels <= MAX_CHANNELS)) {
    refuse(`It has ${channels} channels, and the app plays 1 to ${MAX_CHANNELS}.`)
  }
}

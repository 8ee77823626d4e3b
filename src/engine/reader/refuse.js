// Tells a file that cannot be played from one that could not be read. A refusal's `reason` is shown to the listener.
import { fault, FAULTS } from '@platform/system/fault'

const refuser = code => (reason, cause) => { throw Object.assign(fault(code, reason, cause), { reason }) }

export const refuse = refuser(FAULTS.UNSUPPORTED)
export const refuseTooLarge = refuser(FAULTS.TOO_LARGE)

export const refuseDamaged = cause => refuse('It is damaged or incomplete.', cause)
export const refuseSilent = () => refuse('It has no sound.')
export const refuseUnknown = () => refuse('It is not a kind of file that the app can play.')
export const refuseCodec = (name = 'in a rare format') => refuse(`Its sound is ${name}, which the app can't play.`)

// A fault is final. Any other error from the reader is a failed read, which is worth trying again.
export const isFault = error => Object.values(FAULTS).includes(error?.code)

// The disk's errors have no shape in common, and pass through parsers that throw their own at damage.
const readFailures = new WeakSet()

// A read gives every byte that the file has in that range, or fails. A short one would pass for the file's end.
export const withCheckedReads = file => ({
  sizeBytes: file.sizeBytes,
  async read (offset, length) {
    try {
      const bytes = await file.read(offset, length)
      if (bytes.length < Math.min(length, file.sizeBytes - offset)) throw new Error('A read of the file came up short')
      return bytes
    } catch (error) {
      readFailures.add(error)
      throw error
    }
  }
})

// Whether the file's content is to blame. It is not for a failed read, a file that has gone, or one past a limit.
const isDamage = error => !readFailures.has(error) && error?.code !== FAULTS.TOO_LARGE

// For a `catch`.
export function nullIfDamaged (error) {
  if (!isDamage(error)) throw error
  return null
}

// For a `catch`. Whatever a parser throws becomes a refusal.
export function refuseIfDamaged (error) {
  if (isFault(error) || !isDamage(error)) throw error
  refuseDamaged(error)
}

// Opens the parts of a joined file. One that is damaged is left out, unless all are.
export async function openEach (parts, open) {
  const streams = []
  let damage = null
  for (const part of parts) {
    const stream = await open(part).catch(error => nullIfDamaged(damage = error))
    if (stream) streams.push(stream)
  }
  if (damage && !streams.length) throw damage
  return streams
}

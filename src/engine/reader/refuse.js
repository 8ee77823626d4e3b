import { fault, FAULTS } from '@platform/system/fault'

export function refuse (reason, cause) {
  throw fault(FAULTS.UNSUPPORTED, reason, cause)
}

export const isFault = error => Object.values(FAULTS).includes(error?.code)

// For a `catch`. A file that has gone, or is past a limit, is not damage.
export function nullIfDamaged (error) {
  if (isFault(error) && error.code !== FAULTS.UNSUPPORTED) throw error
  return null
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

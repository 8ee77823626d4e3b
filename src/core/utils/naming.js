import { customAlphabet } from 'nanoid/non-secure'
import { shorten, visibleText } from './fields'

// Ids name files, so they must differ on a disk that ignores case.
export const newId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 14)

export const nowIso = () => new Date().toISOString()

// Equal for names that a reader would take for the same.
export const nameKey = name => visibleText(name).normalize().replace(/\s+/g, ' ').toLowerCase()

// The name with its suffix, and then " 2", " 3" and so on until it is not taken.
export function freeName (name, takenNames, maxLength, suffix = '') {
  const takenKeys = new Set(takenNames.map(nameKey))
  for (let number = 1; ; number++) {
    const ending = number === 1 ? suffix : `${suffix} ${number}`
    const candidate = shorten(name, maxLength - ending.length) + ending
    if (!takenKeys.has(nameKey(candidate))) return candidate
  }
}

// "Rain copy", then "Rain copy 2", whichever of them was copied.
export const copyName = (name, takenNames, maxLength) =>
  freeName(name.replace(/ copy( \d+)?$/, ''), takenNames, maxLength, ' copy')

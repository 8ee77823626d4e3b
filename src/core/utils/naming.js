import { customAlphabet } from 'nanoid/non-secure'
import { shorten } from './fields'

const COPY_SUFFIX = ' copy'

// Ids name files, so they must differ on a disk that ignores case.
export const newId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 14)

export const nowIso = () => new Date().toISOString()

export const copyName = (name, maxLength) => shorten(name, maxLength - COPY_SUFFIX.length) + COPY_SUFFIX

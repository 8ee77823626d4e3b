import { SAMPLE_RATE_HZ } from '../constants'

// A cursor is a place in a queue: { itemId, frame }. It keeps its meaning when the queue is reordered.
const FRAMES_PER_MS = SAMPLE_RATE_HZ / 1000

export const itemIndexOf = (files, cursor) => files.findIndex(({ id }) => id === cursor.itemId)

export const startOf = file => ({ itemId: file.id, frame: 0 })

export const totalMs = files => files.reduce((ms, file) => ms + file.durationMs, 0)

export function cursorAt (files, positionMs) {
  let offsetMs = Math.max(0, Math.min(positionMs, totalMs(files)))
  let index = 0
  while (index < files.length - 1 && offsetMs >= files[index].durationMs) offsetMs -= files[index++].durationMs
  return { itemId: files[index].id, frame: Math.round(offsetMs * FRAMES_PER_MS) }
}

export function positionOf (files, cursor) {
  const index = Math.max(0, itemIndexOf(files, cursor))
  return totalMs(files.slice(0, index)) + Math.min(files[index].durationMs, Math.round(cursor.frame / FRAMES_PER_MS))
}

// Where a cursor lies after an edit: on its own item, or at the start of the one that took its place.
export function carryCursor (cursor, oldFiles, files) {
  if (itemIndexOf(files, cursor) >= 0) return cursor
  const index = itemIndexOf(oldFiles, cursor)
  return index < files.length ? startOf(files[Math.max(0, index)]) : cursorAt(files, Infinity)
}

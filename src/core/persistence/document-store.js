// Where the document is kept. One that cannot be read stays under its key for good, and the app moves to the next key.
import * as v from 'valibot'
import { newId } from '@core/utils'
import { loadValue, saveValue } from '@platform/storage/values'
import { parseDocument } from './document-schema'

const documentKey = number => `document-${number}`
const positionsKey = number => `positions-${number}`

const positionsSchema = v.object({
  saveId: v.string(),
  positionsMs: v.record(v.string(), v.pipe(v.number(), v.safeInteger(), v.minValue(0)))
})

// Positions are saved apart, so that a night of play does not rewrite every scene every five seconds.
// They count only beside the very save of the document that they followed.
async function withLatestPositions (document, saveId, number) {
  const { success, output } = v.safeParse(positionsSchema, await loadValue(positionsKey(number)).catch(() => null))
  if (!success || output.saveId !== saveId) return document
  const positionsMs = new Map(Object.entries(output.positionsMs))
  const tracks = document.tracks.map(track => ({ ...track, positionMs: positionsMs.get(track.id) ?? track.positionMs }))
  return { ...document, tracks }
}

function writerFor (number, saveId) {
  return {
    async saveDocument (document) {
      const nextSaveId = newId()
      await saveValue(documentKey(number), { ...document, saveId: nextSaveId })
      saveId = nextSaveId
    },
    savePositions: positionsMs => saveValue(positionsKey(number), { saveId, positionsMs })
  }
}

// Gives the `document` (null if there is none yet), a `writer`, and why the key before was `passedOver`, if it was.
// `isOnlyDocument` says that no other key can refer to the stored media. Rejects if the storage itself fails.
export async function openDocumentStore (number = 1, passedOver = null) {
  const stored = await loadValue(documentKey(number))
  if (stored === undefined) {
    return { document: null, writer: writerFor(number), passedOver, isOnlyDocument: !passedOver }
  }

  let document
  try {
    document = parseDocument(stored)
  } catch ({ unknownVersion }) {
    return openDocumentStore(number + 1, unknownVersion ? 'newer' : 'damaged')
  }
  return {
    document: await withLatestPositions(document, stored.saveId, number),
    writer: writerFor(number, stored.saveId),
    passedOver,
    isOnlyDocument: !passedOver && await loadValue(documentKey(number + 1)) === undefined
  }
}

// What the app stores, and what a backup's manifest holds: see docs/stored-data.md.
import * as v from 'valibot'
import { MEDIA_PATH_PATTERN, MediaFile } from '@core/media'
import { Scene, SCENE_RULES } from '@core/scenes'
import { Settings, SETTINGS_RULES } from '@core/settings'
import { SLEEP_MINUTES_RANGE, SLEEP_RULES, SleepTimer } from '@core/sleep-timer'
import { MixTrack, TRACK_RULES } from '@core/tracks'
import { nowIso, numberIn, withDefaults } from '@core/utils'
import { fault, FAULTS } from '@platform/system/fault'

export const DOCUMENT_VERSION = 1

const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/))
const wholeNumber = numberIn({ min: 0, max: Number.MAX_SAFE_INTEGER, step: 1 })
const wholeOrZero = v.fallback(wholeNumber, 0)
const date = v.pipe(v.string(), v.check(text => !Number.isNaN(Date.parse(text))))
const dateOrNow = v.fallback(date, nowIso)

const scene = v.object({
  id,
  ...withDefaults(SCENE_RULES, Scene()),
  createdAt: dateOrNow,
  updatedAt: dateOrNow,
  isActive: v.fallback(v.boolean(), false)
})

const track = v.object({
  id,
  sceneId: id,
  order: wholeOrZero,
  ...withDefaults(TRACK_RULES, MixTrack()),
  positionMs: wholeOrZero,
  currentItemIndex: wholeOrZero
})

const queueItem = v.object({ id, trackId: id, order: wholeOrZero, fileId: id, durationMs: wholeNumber })

const mediaFile = v.object({
  id,
  localPath: v.pipe(v.string(), v.regex(MEDIA_PATH_PATTERN)),
  originalName: v.fallback(v.string(), ''),
  kind: v.fallback(v.picklist(['audio', 'video']), 'audio'),
  durationMs: wholeNumber,
  channels: v.fallback(wholeNumber, 2),
  sizeBytes: wholeOrZero,
  importedAt: dateOrNow,
  readerVersion: v.fallback(wholeNumber, MediaFile().readerVersion)
})

const IDLE_TIMER = { startedAt: null, endsAt: null, fadeSec: SleepTimer().fadeSec }

function hasPossibleLength ({ startedAt, endsAt }) {
  const minutes = (Date.parse(endsAt) - Date.parse(startedAt)) / 60000
  return endsAt === null || (minutes >= SLEEP_MINUTES_RANGE.min && minutes <= SLEEP_MINUTES_RANGE.max)
}

const sleepTimer = v.pipe(
  v.object({
    startedAt: v.nullable(date),
    endsAt: v.nullable(date),
    fadeSec: v.fallback(SLEEP_RULES.fadeSec, IDLE_TIMER.fadeSec)
  }),
  v.check(hasPossibleLength)
)

const valuesOf = (rows, field) => new Set(rows.map(row => row[field]))
const areUnique = (rows, field) => valuesOf(rows, field).size === rows.length

function referTo (rows, field, targets, targetField = 'id') {
  const known = valuesOf(targets, targetField)
  return rows.every(row => known.has(row[field]))
}

const holdsTogether = ({ scenes, tracks, queueItems, mediaFiles }) =>
  [scenes, tracks, queueItems, mediaFiles].every(rows => areUnique(rows, 'id')) &&
  areUnique(mediaFiles, 'localPath') &&
  referTo(tracks, 'sceneId', scenes) &&
  referTo(queueItems, 'trackId', tracks) &&
  referTo(queueItems, 'fileId', mediaFiles) &&
  referTo(tracks, 'id', queueItems, 'trackId')

// Values are mended. Ids and the links between rows are not, since that would mean dropping the listener's data.
const documentSchema = v.pipe(
  v.object({
    schemaVersion: v.literal(DOCUMENT_VERSION),
    scenes: v.array(scene),
    tracks: v.array(track),
    queueItems: v.array(queueItem),
    mediaFiles: v.array(mediaFile),
    settings: v.fallback(v.object(withDefaults(SETTINGS_RULES, Settings())), Settings({ seededDemo: true }).toObject()),
    sleepTimer: v.fallback(sleepTimer, IDLE_TIMER)
  }),
  v.check(holdsTogether)
)

// Throws UNSUPPORTED. Where the version is the reason, the error's `unknownVersion` says which it was.
export function parseDocument (data) {
  const version = data?.schemaVersion
  if (typeof version === 'number' && version !== DOCUMENT_VERSION) {
    const error = fault(FAULTS.UNSUPPORTED, `Format ${version} is unknown to this app`)
    throw Object.assign(error, { unknownVersion: version })
  }
  const { success, output } = v.safeParse(documentSchema, data, { abortEarly: true })
  if (!success) throw fault(FAULTS.UNSUPPORTED, 'The data is damaged')
  return output
}

export const blankDocument = settings =>
  parseDocument({ schemaVersion: DOCUMENT_VERSION, scenes: [], tracks: [], queueItems: [], mediaFiles: [], settings })

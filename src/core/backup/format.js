// A backup's layout and limits: see docs/backup.md.
import { fault, FAULTS } from '@platform/system/fault'

const MIB = 2 ** 20
const GIB = 2 ** 30

export const MANIFEST_NAME = 'manifest.json'
const MAX_MANIFEST_BYTES = 16 * MIB
const MAX_MEDIA_FILES = 20000
const MAX_BACKUP_BYTES = 256 * GIB

export const totalBytes = files => files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)

const tooLarge = limit => fault(FAULTS.TOO_LARGE, `the limit is ${limit}`)

// Backing up and restoring go by the same limits, so the app never writes a backup that it would refuse.
export function checkLimits ({ sizeBytes = 0, manifestBytes = 0, fileCount = 0 }) {
  if (sizeBytes > MAX_BACKUP_BYTES) throw tooLarge(`${MAX_BACKUP_BYTES / GIB} GB`)
  if (manifestBytes > MAX_MANIFEST_BYTES) throw tooLarge(`${MAX_MANIFEST_BYTES / MIB} MB of scenes and settings`)
  if (fileCount > MAX_MEDIA_FILES) throw tooLarge(`${MAX_MEDIA_FILES} sounds`)
}

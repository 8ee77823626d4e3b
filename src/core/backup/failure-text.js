import { FAULTS } from '@platform/system/fault'

const REASONS = {
  damaged: () => 'the file is damaged, or is not a backup',
  foreign: () => 'this zip is not a backup',
  locked: () => 'this zip is locked with a password',
  bomb: () => 'this zip unpacks to far more than a backup would',
  incomplete: ({ fileName }) => `${fileName || 'a sound'} is missing from the backup, or damaged`,
  version: ({ unknownVersion }) => `the backup is in format ${unknownVersion}, which this version of the app does not know`
}

// `verb` is "back up" or "restore".
export function failureText (error, verb) {
  if (error.code === FAULTS.NO_SPACE) return 'Not enough space'
  if (error.code === FAULTS.TOO_LARGE) return `Can't ${verb}: ${error.message}`
  if (error.code === FAULTS.UNSUPPORTED) return `Can't ${verb}: ${REASONS[error.reason ?? 'damaged'](error)}`
  return `Can't ${verb}. Nothing was changed.`
}

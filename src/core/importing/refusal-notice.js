import { noticeActions } from '@core/notices'
import { FAULTS } from '@platform/system/fault'

const NAMES_SHOWN = 2
const REASONS_SHOWN = 3

const lacksSpace = ({ error }) => error.code === FAULTS.NO_SPACE

// The reader gives a reason for each file that it refuses. Anything else is the disk's fault.
const reasonFor = refusal =>
  lacksSpace(refusal) ? 'Not enough space.' : refusal.error.reason ?? 'It could not be read. Try again.'

function listNames (refusals) {
  const names = refusals.slice(0, NAMES_SHOWN).map(({ name }) => name).join(', ')
  return refusals.length > NAMES_SHOWN ? `${names} and ${refusals.length - NAMES_SHOWN} more` : names
}

function linesByReason (refusals) {
  const reasons = [...new Set(refusals.map(reasonFor))].slice(0, REASONS_SHOWN)
  const lines = reasons.map(reason => `${listNames(refusals.filter(each => reasonFor(each) === reason))}: ${reason}`)
  const others = refusals.filter(each => !reasons.includes(reasonFor(each)))
  return others.length ? [...lines, `Also ${listNames(others)}.`] : lines
}

// One notice for all the files of a pick that were not added, each given as { name, error }.
export function refusalNotice (refusals) {
  const show = (message, detail) => noticeActions.showError(message, { detail, isSticky: refusals.length > 1 })
  if (refusals.every(lacksSpace)) return show('Not enough space', `Not added: ${listNames(refusals)}.`)
  if (refusals.length === 1) return show(`Can't play ${refusals[0].name}`, reasonFor(refusals[0]))
  return show(`Can't play ${refusals.length} files`, linesByReason(refusals).join('\n'))
}

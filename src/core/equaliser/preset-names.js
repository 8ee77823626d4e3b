import { nameKey, visibleText } from '@core/utils'
import { BUILT_IN_PRESETS } from './presets'

const MAX_LENGTH = 40

export const presetNamed = (name, presets) => presets.find(preset => nameKey(preset.name) === nameKey(name))

// Why a preset cannot have this name, or undefined if it can. Saving may take an own preset's name, and so replace it.
// Renaming, of the preset `renamedId`, may not.
export function presetNameProblem (name, ownPresets, renamedId) {
  if (!visibleText(name)) return 'Enter a name'
  if (Array.from(name.trim()).length > MAX_LENGTH) return `Use ${MAX_LENGTH} characters or fewer`
  if (presetNamed(name, BUILT_IN_PRESETS)) return 'A built-in preset has this name'
  const others = ownPresets.filter(({ id }) => id !== renamedId)
  if (renamedId && presetNamed(name, others)) return 'Another preset has this name'
}

export const PRESET_NAME_MAX_LENGTH = 40

export const BUILT_IN_PRESETS = [
  { id: 'clear-voice', name: 'Clear voice', eq: [-6, -2, 1, 4, 1.5] },
  { id: 'room-for-voice', name: 'Room for voice', eq: [0, -2, -6, -7, -1] },
  { id: 'soften-hiss', name: 'Soften hiss', eq: [0, 0, 0, -3, -10] },
  { id: 'cut-rumble', name: 'Cut rumble', eq: [-12, -2, 0, 0, 0] },
  { id: 'behind-a-wall', name: 'Behind a wall', eq: [3, 0, -8, -12, -12] },
  { id: 'sleep', name: 'Sleep', eq: [2, 1, -2, -6, -9] }
]

// Why a preset cannot have this name, or undefined if it can. `presetId` is the one being renamed.
export function presetNameProblem (name, ownPresets, presetId) {
  const wanted = name.trim().toLowerCase()
  if (!wanted) return 'Enter a name'
  if (Array.from(name.trim()).length > PRESET_NAME_MAX_LENGTH) return `Use ${PRESET_NAME_MAX_LENGTH} characters or fewer`
  const isTaken = [...BUILT_IN_PRESETS, ...ownPresets].some(other => other.id !== presetId && other.name.toLowerCase() === wanted)
  if (isTaken) return 'Another preset has this name'
}

import { Record } from 'immutable'
import * as v from 'valibot'
import { SLEEP_RULES } from '@core/sleep-timer'
import { cleanBands } from '@engine/equaliser'

export const THEME_IDS = ['t1', 't2', 't3', 't4']

const presetRule = v.object({ id: v.string(), name: v.string(), eq: v.pipe(v.unknown(), v.transform(cleanBands)) })

export const SETTINGS_RULES = {
  mixWithOthers: v.boolean(),
  theme: v.picklist(THEME_IDS),
  headTracking: v.boolean(),
  lastPickerFolder: v.nullable(v.string()),
  seededSamples: v.boolean(),
  seededDemo: v.boolean(),
  padFolded: v.nullable(v.boolean()),
  lastSleepMinutes: v.nullable(SLEEP_RULES.minutes),
  // One bad preset does not take the others with it.
  eqPresets: v.pipe(v.array(v.fallback(presetRule, null)), v.filterItems(Boolean))
}

export const Settings = Record({
  mixWithOthers: false,
  theme: 't1',
  headTracking: false,
  lastPickerFolder: null,
  seededSamples: false,
  seededDemo: false,
  // These two are null until the listener has chosen.
  padFolded: null,
  lastSleepMinutes: null,
  eqPresets: []
})

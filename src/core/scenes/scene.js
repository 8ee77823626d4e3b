import { Record } from 'immutable'
import { numberIn, textUpTo } from '@core/utils'

export const SCENE_NAME_MAX_LENGTH = 40
export const MASTER_VOLUME_RANGE = { min: 0, max: 1, step: 0.01 }

export const SCENE_RULES = {
  name: textUpTo(SCENE_NAME_MAX_LENGTH),
  masterVolume: numberIn(MASTER_VOLUME_RANGE)
}

export const Scene = Record({ id: null, name: 'New scene', createdAt: null, updatedAt: null, masterVolume: 1 })

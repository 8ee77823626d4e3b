import { SCENE_NAME_MAX_LENGTH } from '@core/scenes'
import { freeName, nameKey } from '@core/utils'

// Stored data may hold scenes of one name. It is left as it is, and the later ones are listed with a number.
export default function numberTwins (scenes) {
  const takenNames = scenes.map(({ name }) => name)
  const seenKeys = new Set()
  return scenes.map(scene => {
    if (!seenKeys.has(nameKey(scene.name))) {
      seenKeys.add(nameKey(scene.name))
      return scene
    }
    const name = freeName(scene.name, takenNames, SCENE_NAME_MAX_LENGTH)
    takenNames.push(name)
    return { ...scene, name }
  })
}

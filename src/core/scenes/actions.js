import { newId, nowIso } from '@core/utils'

export const sceneActions = {
  CREATE: 'scenes/CREATE',
  DUPLICATE: 'scenes/DUPLICATE',
  EDIT: 'scenes/EDIT',
  REMOVE: 'scenes/REMOVE',
  SWITCH_TO: 'scenes/SWITCH_TO',

  // The new scene becomes the active one.
  create: name => ({ type: sceneActions.CREATE, payload: { sceneId: newId(), name, at: nowIso() } }),

  duplicate: sceneId => ({ type: sceneActions.DUPLICATE, payload: { sceneId, copyId: newId(), at: nowIso() } }),

  edit: (sceneId, changes) => ({ type: sceneActions.EDIT, payload: { sceneId, changes, at: nowIso() } }),

  rename: (sceneId, name) => sceneActions.edit(sceneId, { name }),

  setMasterVolume: (sceneId, masterVolume) => sceneActions.edit(sceneId, { masterVolume }),

  markEdited: sceneId => sceneActions.edit(sceneId, {}),

  remove: sceneId => ({ type: sceneActions.REMOVE, payload: { sceneId } }),

  switchTo: sceneId => ({ type: sceneActions.SWITCH_TO, payload: { sceneId } })
}

import { OrderedMap, Record } from 'immutable'
import { lifecycleActions } from '@core/lifecycle'
import { cleanFields, copyName, freeName } from '@core/utils'
import { sceneActions } from './actions'
import { Scene, SCENE_NAME_MAX_LENGTH, SCENE_RULES } from './scene'

const Scenes = Record({ byId: OrderedMap(), activeId: null })

const withScene = (state, scene) => state.setIn(['byId', scene.id], scene)

const namesBeside = (state, sceneId) => [...state.byId.delete(sceneId).values()].map(({ name }) => name)

const withNamedScene = (state, scene) =>
  withScene(state, scene.set('name', freeName(scene.name, namesBeside(state, scene.id), SCENE_NAME_MAX_LENGTH)))

function load ({ scenes }) {
  const active = scenes.find(({ isActive }) => isActive) ?? scenes[0]
  return Scenes({ byId: OrderedMap(scenes.map(scene => [scene.id, Scene(scene)])), activeId: active?.id ?? null })
}

function create (state, { sceneId, name, at }) {
  const scene = Scene({ id: sceneId, createdAt: at, updatedAt: at, ...cleanFields(SCENE_RULES, { name }) })
  return withNamedScene(state, scene).set('activeId', sceneId)
}

function duplicate (state, { sceneId, copyId, at }) {
  const scene = state.byId.get(sceneId)
  if (!scene) return state
  const name = copyName(scene.name, namesBeside(state, copyId), SCENE_NAME_MAX_LENGTH)
  return withScene(state, scene.merge({ id: copyId, name, createdAt: at, updatedAt: at }))
}

function edit (state, { sceneId, changes, at }) {
  const scene = state.byId.get(sceneId)
  if (!scene) return state
  const edited = scene.merge(cleanFields(SCENE_RULES, changes), { updatedAt: at })
  return edited.name === scene.name ? withScene(state, edited) : withNamedScene(state, edited)
}

function remove (state, { sceneId }) {
  const byId = state.byId.delete(sceneId)
  return state.merge({ byId, activeId: sceneId === state.activeId ? byId.first()?.id ?? null : state.activeId })
}

export function scenesReducer (state = Scenes(), { type, payload }) {
  switch (type) {
    case lifecycleActions.DOCUMENT_LOADED:
      return load(payload)

    case sceneActions.CREATE:
      return create(state, payload)

    case sceneActions.DUPLICATE:
      return duplicate(state, payload)

    case sceneActions.EDIT:
      return edit(state, payload)

    case sceneActions.REMOVE:
      return remove(state, payload)

    case sceneActions.SWITCH_TO:
      return state.byId.has(payload.sceneId) ? state.set('activeId', payload.sceneId) : state

    default:
      return state
  }
}

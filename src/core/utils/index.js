export { clamp, cleanFields, numberIn, textUpTo, withDefaults } from './fields'
export { copyName, newId, nowIso } from './naming'

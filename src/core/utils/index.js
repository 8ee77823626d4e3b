export { clamp, cleanFields, numberIn, textUpTo, withDefaults } from './fields'
export { copyName, freeName, nameKey, newId, nowIso } from './naming'

export { clamp, cleanFields, numberIn, textUpTo, visibleText, withDefaults } from './fields'
export { copyName, freeName, nameKey, newId, nowIso } from './naming'

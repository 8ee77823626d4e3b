// A feature declares each field's rule once. Edits and stored data both go through it.
import * as v from 'valibot'

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value))

// By code point, so that an emoji is not cut in half.
export const shorten = (text, maxLength) =>
  text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('').trimEnd()

export function numberIn ({ min, max, step }) {
  // Dividing by a whole number gives 0.35 where multiplying by the step gives 0.35000000000000003.
  const stepsPerUnit = Math.round(1 / step)
  return v.pipe(v.number(), v.transform(value => Math.round(clamp(value, min, max) * stepsPerUnit) / stepsPerUnit + 0))
}

// Without the characters that draw nothing, such as zero-width spaces and the blank Braille cell.
export const visibleText = text => text.replace(/[\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/gu, '').trim()

export const textUpTo = maxLength =>
  v.pipe(v.string(), v.trim(), v.check(text => visibleText(text) !== ''), v.transform(text => shorten(text, maxLength)))

// For an edit: values are brought into range, and those that make no sense are left out.
export function cleanFields (rules, changes) {
  const cleaned = {}
  for (const [field, value] of Object.entries(changes)) {
    const result = Object.hasOwn(rules, field) && v.safeParse(rules[field], value)
    if (result.success) cleaned[field] = result.output
  }
  return cleaned
}

// For stored data: a value that makes no sense becomes its default.
export const withDefaults = (rules, defaults) =>
  Object.fromEntries(Object.entries(rules).map(([field, rule]) => [field, v.fallback(rule, defaults[field])]))

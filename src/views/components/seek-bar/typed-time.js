import { formatDuration } from '@views/format'

const UNITS_MS = { Hours: 3600000, Minutes: 60000, Seconds: 1000 }

// { Hours, Minutes, Seconds } as text. A track of under an hour has no hours.
export function toTimeFields (positionMs, durationMs) {
  const count = unit => Math.floor(positionMs / UNITS_MS[unit])
  return {
    ...(durationMs >= UNITS_MS.Hours && { Hours: String(count('Hours')) }),
    Minutes: String(count('Minutes') % 60),
    Seconds: String(count('Seconds') % 60)
  }
}

// { positionMs } or { problem }. An empty field is zero, and 90 minutes is as good as an hour and a half.
export function readTimeFields (fields, durationMs) {
  const entries = Object.entries(fields)
  if (!entries.every(([, text]) => /^\s*\d*\s*$/.test(text))) return { problem: 'Use whole numbers.' }
  const positionMs = entries.reduce((sum, [unit, text]) => sum + Number(text) * UNITS_MS[unit], 0)
  return positionMs > durationMs ? { problem: `The track ends at ${formatDuration(durationMs)}.` } : { positionMs }
}

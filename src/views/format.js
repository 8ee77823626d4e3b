import dayjs from 'dayjs'
import duration from 'dayjs/plugin/duration'

dayjs.extend(duration)

// "1 track", "3 tracks"
export const formatCount = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`

// "2:13", "1:02:13"
export function formatDuration (ms) {
  const span = dayjs.duration(Math.max(0, ms))
  const hours = Math.floor(span.asHours())
  return hours > 0 ? `${hours}:${span.format('mm:ss')}` : span.format('m:ss')
}

// "2 minutes 13 seconds": a screen reader takes "2:13" for a time of day.
export function speakDuration (ms) {
  const span = dayjs.duration(Math.max(0, ms))
  const parts = [[Math.floor(span.asHours()), 'hour'], [span.minutes(), 'minute'], [span.seconds(), 'second']]
  return parts.filter(([count]) => count > 0).map(part => formatCount(...part)).join(' ') || '0 seconds'
}

export const formatPercent = fraction => `${Math.round(fraction * 100)}%`
export const formatSpeed = speed => `${speed.toFixed(2)}×`
export const formatDistance = metres => `${metres.toFixed(1)} m`

// "+0.42", "−0.30", "0.00"
export function formatAxis (value) {
  const digits = Math.abs(value).toFixed(2)
  return Number(digits) === 0 ? digits : `${value > 0 ? '+' : '−'}${digits}`
}

function speakAxis (value, negative, positive) {
  const percent = formatPercent(Math.abs(value))
  return percent === '0%' ? 'centre' : `${percent} ${value > 0 ? positive : negative}`
}

export const speakX = x => speakAxis(x, 'left', 'right')
export const speakY = y => speakAxis(y, 'behind', 'in front')
export const speakDistance = metres => `${metres.toFixed(1)} metres`

// Lays a file's streams on one timeline. A video's is that of its picture, so that the two stay in step.
import { checkDuration, checkFormat } from '../limits'
import { lastOf } from '../packets'
import { refuseSilent } from '../refuse'

// Sound and picture seldom start or end on the same instant. Differences too small to see would only put
// a gap into every loop.
const UNSEEN_LATE_START_SECONDS = 0.045
const UNSEEN_EARLY_END_SECONDS = 0.11

// Adds `frameCount` and `seconds`, and turns a wait before the first span into a later start.
export function measure (stream) {
  checkFormat(stream.codec)
  const { sampleRateHz } = stream.codec
  const heard = stream.spans.filter(({ frames }) => frames > 0)
  const waitFrames = heard[0]?.offsetFrames ?? 0
  const spans = heard.map(span => ({ ...span, offsetFrames: span.offsetFrames - waitFrames }))
  const frameCount = spans.length && lastOf(spans).offsetFrames + lastOf(spans).frames
  const startSeconds = (stream.startSeconds ?? 0) + waitFrames / sampleRateHz
  return { ...stream, spans, frameCount, startSeconds, seconds: frameCount / sampleRateHz }
}

// For recordings that were joined end to end, or just one.
export function inSequence (opened) {
  const streams = []
  let seconds = 0
  for (const stream of opened.map(measure).filter(({ frameCount }) => frameCount)) {
    streams.push({ ...stream, startSeconds: undefined })
    seconds += stream.seconds
  }
  if (!streams.length) refuseSilent()
  checkDuration(seconds)
  return { kind: 'audio', seconds, streams }
}

// For the measured sound tracks of a movie. Its `picture`, if it has one, is `{ startSeconds, endSeconds }`.
export function inParallel (tracks, picture) {
  const soundStart = Math.min(...tracks.map(({ startSeconds }) => startSeconds))
  const soundEnd = Math.max(...tracks.map(({ startSeconds, seconds }) => startSeconds + seconds))
  const start = soundStart - picture?.startSeconds > UNSEEN_LATE_START_SECONDS ? picture.startSeconds : soundStart
  const end = picture?.endSeconds - soundEnd > UNSEEN_EARLY_END_SECONDS ? picture.endSeconds : soundEnd
  checkDuration(end - start)
  return {
    kind: picture ? 'video' : 'audio',
    seconds: end - start,
    silentEndSeconds: end - soundEnd,
    streams: tracks.map(track => ({ ...track, startSeconds: track.startSeconds - start }))
  }
}

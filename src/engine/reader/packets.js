// A packet is `{ data, startFrame, frames }`, counted at its codec's sample rate.
export const endOf = ({ startFrame, frames }) => startFrame + frames

export const lastOf = items => items[items.length - 1]

export const dataOf = packets => packets.map(({ data }) => data)

export const overlapping = (packets, startFrame, endFrame) =>
  packets.filter(packet => endOf(packet) > startFrame && packet.startFrame < endFrame)

// A span is a part of a stream that is heard, `{ startFrame, frames }`, and `offsetFrames` says when.
export const spanBetween = (startFrame, endFrame) => ({ offsetFrames: 0, startFrame, frames: endFrame - startFrame })

// What the spans play from `fromOffset` to `toOffset`.
export const spansWithin = (spans, fromOffset, toOffset) => spans
  .filter(({ offsetFrames, frames }) => offsetFrames < toOffset && offsetFrames + frames > fromOffset)
  .map(span => {
    const offsetFrames = Math.max(span.offsetFrames, fromOffset)
    const frames = Math.min(span.offsetFrames + span.frames, toOffset) - offsetFrames
    return { offsetFrames, startFrame: span.startFrame + offsetFrames - span.offsetFrames, frames }
  })

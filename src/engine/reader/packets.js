// A packet is `{ data, startFrame, frames }`, counted at its codec's sample rate.
export const endOf = ({ startFrame, frames }) => startFrame + frames

export const lastOf = items => items[items.length - 1]

export const dataOf = packets => packets.map(({ data }) => data)

export const overlapping = (packets, startFrame, endFrame) =>
  packets.filter(packet => endOf(packet) > startFrame && packet.startFrame < endFrame)

// A span is a part of a stream that is heard: `{ startFrame, frames }`.
export const spanBetween = (startFrame, endFrame) => ({ startFrame, frames: endFrame - startFrame })

import { joinPieces } from './pcm-pieces'
import { StretchQueue } from './stretch-queue'

// An offline context holds its whole result, so a long mix is made in segments, each by a new graph.
const SEGMENT_SEC = 20
// Each graph first hears the end of the segment before, until its filters and limiter have caught up to -110 dB.
const RUN_UP_SEC = 2
const SLICE_SEC = 1

// Unlike a timer, this is not slowed down in a hidden tab.
const letScreenDraw = () => new Promise(resolve => {
  const { port1, port2 } = new globalThis.MessageChannel()
  port1.onmessage = () => resolve(port1.close())
  port2.postMessage(null)
})

// A track's stretched sound, a segment at a time. One stretcher serves every segment, as in playback.
function createSegmentSource ({ speed, supply }, sampleRate) {
  const queue = new StretchQueue({ speed, sampleRate })
  const source = { enqueue: pieces => queue.enqueue(joinPieces(pieces)) }
  const runUpFrames = RUN_UP_SEC * sampleRate
  const length = runUpFrames + SEGMENT_SEC * sampleRate
  const buffer = new globalThis.AudioBuffer({ numberOfChannels: 2, length, sampleRate })
  let framesPulled = 0

  return async function nextSegment (context) {
    const channels = [buffer.getChannelData(0), buffer.getChannelData(1)]
    channels.forEach(samples => samples.copyWithin(0, samples.length - runUpFrames).fill(0, runUpFrames))
    for (let frame = runUpFrames; frame < context.length; frame += SLICE_SEC * sampleRate) {
      framesPulled += SLICE_SEC * sampleRate
      await supply(source, framesPulled)
      queue.pull(...channels.map(samples => samples.subarray(frame, frame + SLICE_SEC * sampleRate)))
      await letScreenDraw()
    }
    return new globalThis.AudioBufferSourceNode(context, { buffer })
  }
}

// Renders `frameCount` frames in flat memory, and hands them to `onBlock` in order.
export async function renderOffline ({ sampleRate, frameCount, tracks, buildMix, onBlock }) {
  const sources = tracks.map(track => createSegmentSource(track, sampleRate))
  const runUpFrames = RUN_UP_SEC * sampleRate

  for (let frame = 0; frame < frameCount; frame += SEGMENT_SEC * sampleRate) {
    const frames = Math.min(SEGMENT_SEC * sampleRate, frameCount - frame)
    const context = new globalThis.OfflineAudioContext(2, runUpFrames + frames, sampleRate)
    const mix = buildMix(context)
    mix.output.connect(context.destination)
    // Together, so that their decoding is spread over the browser's threads.
    const nodes = await Promise.all(sources.map(nextSegment => nextSegment(context)))
    for (const [index, node] of nodes.entries()) {
      node.connect(mix.buildChain(index))
      node.start()
    }
    const rendered = await context.startRendering()
    for (let at = runUpFrames; at < rendered.length; at += SLICE_SEC * sampleRate) {
      const slice = channel => rendered.getChannelData(channel).subarray(at, at + SLICE_SEC * sampleRate)
      await onBlock(slice(0), slice(1))
    }
  }
}

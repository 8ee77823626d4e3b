import { AnalyserNode, OfflineAudioContext } from 'react-native-audio-api'
import { createIir } from './nodes'
import { createQueueSource } from './queue-source'
import { QUANTUM_FRAMES } from './constants'

const BLOCK_FRAMES = 16384
// A stop is booked on another thread, and is missed if rendering gets there first.
const STOPS_BOOKED_AHEAD = 64
const FIRST_BOOKING_WAIT_MS = 100

// Gives a function that reads the last block that `node` put out. An analyser hears mono, and there is no channel
// splitter, so the right is worked out as (left + right) - left. A filter of one tap is the cheapest fixed gain.
function tapStereo (context, node) {
  function mono (gain, channelInterpretation) {
    const channels = { channelCount: 1, channelCountMode: 'explicit', channelInterpretation }
    return node.connect(createIir(context, { feedforward: [gain], feedback: [1] }, channels))
  }
  const analysers = [[mono(1, 'discrete')], [mono(2, 'speakers'), mono(-1, 'discrete')]].map(parts => {
    const analyser = new AnalyserNode(context, { fftSize: BLOCK_FRAMES })
    parts.forEach(part => part.connect(analyser))
    analyser.connect(context.destination)
    return analyser
  })
  return () => analysers.map(analyser => {
    const samples = new Float32Array(BLOCK_FRAMES)
    analyser.getFloatTimeDomainData(samples)
    return samples
  })
}

// Renders a block at a time. The library's own wrapper allows one booked stop, so this goes round it.
async function stepInBlocks (context, blockCount) {
  const stops = []
  let booked = 0
  let rendered = 0
  function bookStops () {
    while (booked < Math.min(blockCount, rendered + STOPS_BOOKED_AHEAD)) {
      // Half a quantum early, as the library rounds up.
      stops.push(context.context.suspend((++booked * BLOCK_FRAMES - QUANTUM_FRAMES / 2) / context.sampleRate))
    }
  }
  bookStops()
  await new Promise(resolve => setTimeout(resolve, FIRST_BOOKING_WAIT_MS))

  let rendering = null

  async function renderBlock () {
    if (rendered++) context.context.resume()
    else rendering = context.startRendering()
    await Promise.race([stops.shift(), ...stops.slice(0, 1)])
    const stoppedAtFrame = Math.round(context.currentTime * context.sampleRate)
    if (stoppedAtFrame !== rendered * BLOCK_FRAMES) throw new Error('Rendering ran past a stop')
    bookStops()
  }

  // The context must outlive its thread, which holds no reference to it.
  const finish = () => Promise.all([context.context.resume(), rendering])

  // A booked stop that is never reached would hold the context for ever.
  async function abandon () {
    for (const stop of rendering ? stops.splice(0) : []) await Promise.all([context.context.resume(), stop])
  }
  return { renderBlock, finish, abandon }
}

// A track's source, which can be read for while a block renders. The library is given the samples only between blocks.
function createFeed (context, { speed, supply }) {
  const source = createQueueSource(context, speed)
  const waiting = []
  return {
    source,
    readUntil: frame => supply({ enqueue: pieces => waiting.push(pieces) }, frame),
    enqueueWaiting: () => waiting.splice(0).forEach(source.enqueue)
  }
}

// Like Promise.all, but a failure waits for the others, so that nothing is still running during the clean-up.
const allFinished = promises => Promise.allSettled(promises).then(() => Promise.all(promises))

// Renders `frameCount` frames in flat memory, and hands them to `onBlock` in order.
export async function renderOffline ({ sampleRate, frameCount, tracks, buildMix, onBlock }) {
  // The library hangs if too much is built with no rendering in between, so each track gets a silent block of its own.
  const silentBlocks = 1 + tracks.length
  const blockCount = silentBlocks + Math.ceil(frameCount / BLOCK_FRAMES)
  // With no channels the context keeps no result, which for three hours would be 3.6 GB.
  const context = new OfflineAudioContext(0, blockCount * BLOCK_FRAMES + QUANTUM_FRAMES, sampleRate)
  const { renderBlock, finish, abandon } = await stepInBlocks(context, blockCount)
  const mix = buildMix(context)
  const readBlock = tapStereo(context, mix.output)
  const feeds = []

  try {
    await renderBlock()
    for (const [index, track] of tracks.entries()) {
      const feed = createFeed(context, track)
      feeds.push(feed)
      feed.source.node.connect(mix.buildChain(index))
      await feed.readUntil(BLOCK_FRAMES)
      feed.enqueueWaiting()
      feed.source.start(silentBlocks * BLOCK_FRAMES / sampleRate)
      await renderBlock()
    }
    // Each block is rendered on the library's thread while the one before is encoded and the one after is read.
    let deliverLastBlock = async () => {}
    for (let frame = 0; frame < frameCount; frame += BLOCK_FRAMES) {
      feeds.forEach(feed => feed.enqueueWaiting())
      const nextEndFrame = Math.min(frameCount, frame + 2 * BLOCK_FRAMES)
      await allFinished([renderBlock(), deliverLastBlock(), ...feeds.map(feed => feed.readUntil(nextEndFrame))])
      const block = readBlock().map(samples => samples.subarray(0, frameCount - frame))
      deliverLastBlock = async () => onBlock(...block)
    }
    await deliverLastBlock()
    await finish()
  } catch (error) {
    mix.output.disconnect()
    feeds.forEach(({ source }) => source.dispose())
    await abandon()
    throw error
  }
}

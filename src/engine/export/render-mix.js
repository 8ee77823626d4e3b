import { renderOffline } from '@platform/audio/offline-render'
import { countFrames, silentPiece } from '@platform/audio/pcm-pieces'
import { playedSpeed } from '@platform/audio/queue-source'
import { fault } from '@platform/system/fault'
import { SAMPLE_RATE_HZ } from '../constants'
import { LIMITER_LATENCY_FRAMES } from '../graph/limiter'
import { Master } from '../graph/master'
import { TrackChain } from '../graph/track-chain'
import { NodeFactory } from '../graph/node-factory'
import { OpenReaders } from '../playback/open-readers'
import { QueueStream } from '../playback/queue-stream'
import { startOf } from '../playback/timeline'
import { LOOKAHEAD_FRAMES } from '../playback/voice'
import { syncTrack } from '../sync-track'
import { TrackSettings } from '../track-settings'

const READ_FRAMES = 4 * SAMPLE_RATE_HZ
const FROM_SILENCE = { silent: true }

// Playback skips an item that it cannot read. An export that did so would pass for whole.
function stopAtFailure (path, error) {
  throw Object.assign(fault(error.code, error.message, error), { path })
}

function offlineTrack (settings) {
  const readers = new OpenReaders()
  const stream = new QueueStream(settings, startOf(settings.files[0]), readers, stopAtFailure)
  let suppliedFrames = 0

  // Gives the source enough to play until `outputFrames`.
  async function supply (source, outputFrames) {
    while (!stream.isEnded && suppliedFrames < outputFrames * playedSpeed(settings.speed) + LOOKAHEAD_FRAMES) {
      const pieces = await stream.read(READ_FRAMES)
      suppliedFrames += countFrames(pieces)
      source.enqueue(stream.isEnded ? [...pieces, silentPiece(LOOKAHEAD_FRAMES)] : pieces)
    }
  }
  return { settings, readers, speed: settings.speed, supply }
}

// Plays a scene from its beginning through the same graph as playback, as fast as it can, into `onBlock(left, right)`.
// If a file cannot be read, it rejects with an error that has the file's `path`.
export async function renderMix ({ masterVolume, tracks: sceneTracks }, frameCount, { onBlock }) {
  const table = new TrackSettings()
  sceneTracks.forEach(track => syncTrack(table, track))
  const tracks = [...table.settings.values()].map(offlineTrack)

  function buildMix (context) {
    const factory = new NodeFactory(context)
    const master = new Master(factory)
    master.follow({ gain: masterVolume }, FROM_SILENCE)
    function buildChain (index) {
      const chain = new TrackChain(factory, master.buses)
      chain.follow(tracks[index].settings, FROM_SILENCE)
      return chain.input
    }
    return { output: master.output, buildChain }
  }

  let framesToSkip = LIMITER_LATENCY_FRAMES
  try {
    await renderOffline({
      sampleRate: SAMPLE_RATE_HZ,
      frameCount: frameCount + LIMITER_LATENCY_FRAMES,
      tracks,
      buildMix,
      async onBlock (left, right) {
        await onBlock(left.subarray(framesToSkip), right.subarray(framesToSkip))
        framesToSkip = 0
      }
    })
  } finally {
    tracks.forEach(({ readers }) => readers.close())
  }
}

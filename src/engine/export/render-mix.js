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
import { RETRY_INTERVAL_SEC } from '../playback/read-ahead'
import { startOf } from '../playback/timeline'
import { LOOKAHEAD_FRAMES } from '../playback/voice'
import { isFault } from '../reader'
import { syncTrack } from '../sync-track'
import { TrackSettings } from '../track-settings'

const READ_FRAMES = 4 * SAMPLE_RATE_HZ
const FROM_SILENCE = { silent: true }
const LONGEST_OUTAGE_SEC = 10

function offlineTrack (settings, beforeRetry) {
  const readers = new OpenReaders()
  const stream = new QueueStream(settings, startOf(settings.files[0]), readers, onFailure)
  let suppliedFrames = 0
  let waitedSec = 0

  // Playback skips an item that it cannot play. An export that did so would pass for whole.
  function onFailure (path, error) {
    if (!isFault(error) && waitedSec < LONGEST_OUTAGE_SEC) return
    throw Object.assign(fault(error.code, error.message, error), { path })
  }

  async function waitForDisk () {
    await new Promise(resolve => setTimeout(resolve, 1000 * RETRY_INTERVAL_SEC.min))
    waitedSec += RETRY_INTERVAL_SEC.min
    beforeRetry?.()
  }

  // Gives the source enough to play until `outputFrames`.
  async function supply (source, outputFrames) {
    while (!stream.isEnded && suppliedFrames < outputFrames * playedSpeed(settings.speed) + LOOKAHEAD_FRAMES) {
      const pieces = await stream.read(READ_FRAMES)
      suppliedFrames += countFrames(pieces)
      if (stream.isEnded) pieces.push(silentPiece(LOOKAHEAD_FRAMES))
      if (pieces.length) {
        source.enqueue(pieces)
        waitedSec = 0
      }
      if (stream.isBlocked) await waitForDisk()
    }
  }
  return { settings, readers, speed: settings.speed, supply }
}

// Plays a scene from its beginning through the same graph as playback, as fast as it can, into `onBlock(left, right)`.
// If a file cannot be read, it rejects with an error that has the file's `path`. `beforeRetry()` may throw to stop it.
export async function renderMix ({ masterVolume, tracks: sceneTracks }, frameCount, { onBlock, beforeRetry }) {
  const table = new TrackSettings()
  sceneTracks.forEach(track => syncTrack(table, track))
  const tracks = [...table.settings.values()].map(settings => offlineTrack(settings, beforeRetry))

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

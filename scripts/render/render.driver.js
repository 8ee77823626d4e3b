/* global sendToHost */
import { AudioEngine } from '@engine'
import { SAMPLE_RATE_HZ } from '@engine/constants'
import { renderMix } from '@engine/export/render-mix'
import { openFile } from '@platform/storage/files'
import { joinPieces } from '@platform/audio/pcm-pieces'
import { playScene, probeTracks } from './play-scene'

const BYTES_PER_MESSAGE = 2 ** 22

const send = (stream, bytes) => sendToHost({ stream, bytes })

async function sendSamples (channels) {
  for (const [stream, samples] of Object.entries(channels)) {
    const bytes = new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength)
    for (let at = 0; at < bytes.length; at += BYTES_PER_MESSAGE) await send(stream, bytes.slice(at, at + BYTES_PER_MESSAGE))
  }
}

async function withSnapshot (scene, use) {
  const engine = new AudioEngine()
  try {
    return await use({ masterVolume: scene.masterVolume, tracks: await probeTracks(engine, scene.tracks) }, engine)
  } finally {
    await engine.close()
  }
}

export async function play (scene) {
  const { left, right, events } = await playScene(scene)
  await sendSamples({ left, right })
  return events
}

// What an export hands to its encoder.
export const exportSamples = scene => withSnapshot(scene, async snapshot => {
  const pieces = []
  await renderMix(snapshot, Math.round(scene.durationMs * SAMPLE_RATE_HZ / 1000), { onBlock: (left, right) => pieces.push({ left, right }) })
  await sendSamples(joinPieces(pieces))
})

export const exportFile = scene => withSnapshot(scene, async (snapshot, engine) => {
  await engine.exportMix(snapshot, scene.durationMs, 'mix.m4a')
  const file = await openFile('mix.m4a')
  for (let at = 0; at < file.sizeBytes; at += BYTES_PER_MESSAGE) {
    await send('file', await file.read(at, Math.min(BYTES_PER_MESSAGE, file.sizeBytes - at)))
  }
})

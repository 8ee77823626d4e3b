// Browser only. Not every browser has an AAC encoder, so all of them use FFmpeg's, in a worker.
import { registerAacEncoder } from '@mediabunny/aac-encoder'
import { AudioSample, AudioSampleSource, Mp4OutputFormat, Output, StreamTarget } from 'mediabunny'
import { AAC_BITS_PER_SECOND, SAMPLE_RATE_HZ } from './constants'

const WRITE_BYTES = 2 ** 18
// Blocks that may wait for the worker, so that it has work while the next part of the mix is rendered.
const BACKLOG_BLOCKS = 16

export async function startM4a (writable) {
  registerAacEncoder()
  const source = new AudioSampleSource({ codec: 'aac', bitrate: AAC_BITS_PER_SECOND })
  const output = new Output({
    // With the index at the front, the whole file would be held in memory until the end.
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new StreamTarget(writable, { chunked: true, chunkSize: WRITE_BYTES })
  })
  output.addAudioTrack(source)
  await output.start()
  const backlog = []
  let lastAdded = Promise.resolve()
  let framesDone = 0

  async function append (left, right) {
    const data = new Float32Array(left.length + right.length)
    data.set(left)
    data.set(right, left.length)
    const timestamp = framesDone / SAMPLE_RATE_HZ
    const sample = new AudioSample({
      data, format: 'f32-planar', numberOfChannels: 2, sampleRate: SAMPLE_RATE_HZ, timestamp
    })
    framesDone += left.length
    lastAdded = lastAdded.then(() => source.add(sample)).finally(() => sample.close())
    // A failure is thrown by a later `append`, or by `finish`.
    lastAdded.catch(() => {})
    if (backlog.push(lastAdded) > BACKLOG_BLOCKS) await backlog.shift()
  }

  return { append, finish: () => lastAdded.then(() => output.finalize()), cancel: () => output.cancel() }
}

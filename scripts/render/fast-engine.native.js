import { rig } from 'react-native-audio-api'
import { AudioEngine } from '@engine'
import { QUANTUM_FRAMES, SAMPLE_RATE_HZ } from '@engine/constants'

// The real engine on its real output, with the rig for a sound card. `run(frames)` gives the next frames, as [left, right].
export async function createFastEngine () {
  const engine = new AudioEngine({ isRealTime: false })
  let frame = 0

  async function run (frames) {
    const channels = [0, 1].map(() => new Float32Array(Math.ceil(frames / QUANTUM_FRAMES) * QUANTUM_FRAMES))
    for (let at = 0; at < channels[0].length;) {
      await engine.settled()
      const { output, isAwake, intervalMs } = engine.scheduler
      // A tick is seen only when the rig stops, so it stops a few times for each.
      const stepQuanta = isAwake ? Math.ceil(intervalMs * SAMPLE_RATE_HZ / 1000 / QUANTUM_FRAMES / 4) : Infinity
      const stepFrames = Math.min(channels[0].length - at, stepQuanta * QUANTUM_FRAMES)
      if (isAwake) {
        rig.render(output.context, stepFrames).forEach((samples, channel) => channels[channel].set(samples, at))
        await rig.settle()
      }
      at += stepFrames
      frame += stepFrames
    }
    await engine.settled()
    return channels
  }

  return { engine, run, finish: () => engine.close(), get frame () { return frame } }
}

import { device } from 'react-native-fs'
import { residentMb } from '@test/support/resident-memory'
import { onFaultyPhone } from './faulty-phone'

const BLOCK_SEC = 4
const MEMORY_READINGS = 10
// Primes, so that the mishaps fall on every track and kind of call in turn.
const FAILS_EVERY = 23
const CRAWLS_EVERY = 37
const CRAWL_SEC = 0.9

function peakOf (samples) {
  let peak = 0
  for (let frame = 0; frame < samples.length; frame++) peak = Math.max(peak, Math.abs(samples[frame]))
  return peak
}

export const playNight = (scene, lengthSec) => onFaultyPhone({ scene, clock: 'stepped', burstFrames: 4096 }, async phone => {
  const { engine, clock, disk, toAll } = phone
  const night = { failedCalls: 0, slowCalls: 0, leftPeak: 0, leastRightPeak: Infinity, memoryMb: [] }
  const voices = () => [...engine.players.values()].map(({ voice }) => voice)
  toAll(id => engine.play(id))
  await clock.wait(1)
  const firstVoices = voices()
  device.changes.length = 0
  let callCount = 0
  disk.delaySec = () => ++callCount % CRAWLS_EVERY === 0 && ++night.slowCalls && CRAWL_SEC
  let readCount = 0
  disk.fails = name => name === 'read' && ++readCount % FAILS_EVERY === 0 && ++night.failedCalls

  for (let reading = 1; reading <= MEMORY_READINGS; reading++) {
    while (clock.nowSec < lengthSec * reading / MEMORY_READINGS) {
      await clock.wait(BLOCK_SEC)
      const { left, right } = clock.take()
      night.leftPeak = Math.max(night.leftPeak, peakOf(left))
      night.leastRightPeak = Math.min(night.leastRightPeak, peakOf(right))
    }
    night.memoryMb.push(await residentMb())
  }
  // A track that runs out of samples gets a new voice.
  return { ...night, writes: device.changes, tracksWithGaps: voices().filter(voice => !firstVoices.includes(voice)).length }
})

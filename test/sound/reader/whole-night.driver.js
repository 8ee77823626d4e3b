import { readdirSync } from 'fs'
import RNFS from 'react-native-fs'
import { decodeBytes } from '@platform/audio/decoder'
import { openFile } from '@platform/storage/files'
import { residentMb } from '@test/support/resident-memory'
import { openReader } from '@engine/reader'

export { readFrames } from './reader.driver'

const READ_FRAMES = 1000

// The first round fills the allocator's pools.
async function growthMb (count, step, stepsPerCollection = 100) {
  const afterRound = async steps => {
    for (let done = 1; done <= steps; done++) {
      await step(done)
      if (done % stepsPerCollection === 0) globalThis.gc()
    }
    return residentMb()
  }
  const warmMb = await afterRound(count / 4)
  return await afterRound(count) - warmMb
}

// Short reads, as a leak goes by their number.
export async function growthMbOverReads (path, count) {
  const reader = await openReader(path)
  return growthMb(count, done => reader.read(done * READ_FRAMES % (reader.frameCount - READ_FRAMES), READ_FRAMES))
}

export async function growthMbOverDecodings (path, count) {
  const file = await openFile(path)
  const bytes = Uint8Array.from(await file.read(0, file.sizeBytes))
  return growthMb(count, () => decodeBytes(bytes, 48000), 1000)
}

export const listDeviceFiles = () => readdirSync(RNFS.device.folder, { recursive: true, withFileTypes: true })
  .filter(entry => !entry.isDirectory()).map(({ name }) => name)

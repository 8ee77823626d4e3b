import { readdirSync } from 'fs'
import RNFS from 'react-native-fs'
import { residentMb } from '@test/support/resident-memory'
import { openReader } from '@engine/reader'

export { readFrames } from './reader.driver'

const READ_FRAMES = 1000

// Short reads, as a leak goes by their number. The first half fills the allocator's pools.
export async function growthMbOverReads (path, readCount) {
  const reader = await openReader(path)
  const afterReads = async () => {
    for (let count = 1; count <= readCount; count++) {
      await reader.read(count * READ_FRAMES % (reader.frameCount - READ_FRAMES), READ_FRAMES)
      if (count % 100 === 0) globalThis.gc()
    }
    return residentMb()
  }
  const warmMb = await afterReads()
  return await afterReads() - warmMb
}

export const listDeviceFiles = () => readdirSync(RNFS.device.folder, { recursive: true, withFileTypes: true })
  .filter(entry => !entry.isDirectory()).map(({ name }) => name)

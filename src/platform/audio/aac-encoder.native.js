// The system's own AAC encoder, writing an m4a file.
import { fromByteArray } from 'react-native-quick-base64'
import { AAC_BITS_PER_SECOND, SAMPLE_RATE_HZ } from './constants'
import { fault, FAULTS } from '../system/fault'
import { absolutePath, makeFolder, removeFile, rethrowWriteError } from '../storage/files'
import { nativeModule } from '../system/native-module'

// Raw floats, so that no loop over samples runs in JavaScript.
const toBase64 = samples => fromByteArray(new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength))

export async function openAacEncoder (path) {
  const system = nativeModule()
  if (!system) throw fault(FAULTS.UNAVAILABLE, 'Export is not available in this build of the app')
  const file = absolutePath(path)

  async function discard () {
    // Closing fails if nothing was written or the disk is full; the file goes either way.
    await system.closeEncoder(file).catch(() => {})
    await removeFile(path)
  }

  await makeFolder(path.split('/').slice(0, -1).join('/'))
  await system.openEncoder(file, SAMPLE_RATE_HZ, AAC_BITS_PER_SECOND).catch(async error => {
    await discard()
    await rethrowWriteError(error)
  })

  return {
    append: (left, right) => system.encode(file, toBase64(left), toBase64(right)).catch(rethrowWriteError),
    finish: () => system.closeEncoder(file).catch(rethrowWriteError),
    discard
  }
}

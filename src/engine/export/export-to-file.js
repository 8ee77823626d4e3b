import { openAacEncoder } from '@platform/audio/aac-encoder'
import { FAULTS, fault } from '@platform/system/fault'
import { SAMPLE_RATE_HZ } from '../constants'
import { renderMix } from './render-mix'

export async function exportToFile (scene, durationMs, outPath, job) {
  const frameCount = Math.round(durationMs * SAMPLE_RATE_HZ / 1000)
  const encoder = await openAacEncoder(outPath)
  let framesDone = 0

  function stopIfCancelled () {
    if (job.isCancelled) throw fault(FAULTS.CANCELLED, 'The export was cancelled')
  }

  async function onBlock (left, right) {
    await job.pace?.()
    stopIfCancelled()
    await encoder.append(left, right)
    framesDone += left.length
    job.onProgress(framesDone / frameCount)
  }

  try {
    await renderMix(scene, frameCount, { onBlock, beforeRetry: stopIfCancelled })
    stopIfCancelled()
    await encoder.finish()
  } catch (error) {
    await encoder.discard()
    throw error
  }
}

import { setTimeout as sleep } from 'timers/promises'

// Native memory is freed a moment after the collection that finds it unused.
export async function residentMb () {
  for (let pass = 0; pass < 3; pass++) {
    globalThis.gc()
    await sleep(30)
  }
  return process.memoryUsage.rss() / 1e6
}

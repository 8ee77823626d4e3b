import { setTimeout as sleep } from 'timers/promises'

// Runs `check` until it stops throwing, and gives its result. Use it round `expect`.
export async function eventually (check, { timeoutMs = 30000 } = {}) {
  const deadline = Date.now() + timeoutMs
  while (true) {
    try {
      return await check()
    } catch (error) {
      if (Date.now() > deadline) throw error
      await sleep(50)
    }
  }
}

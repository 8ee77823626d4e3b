const MAX_WAIT_MS = 3000

// Gathers a job's results for the store. Each change there redraws and saves all that came before, so one change
// for each file would cost the square of their number. Batches double instead, unless the files come slowly.
export class Batch {
  items = []
  takenCount = 0
  takenAtMs = Date.now()

  add (item) {
    this.items.push(item)
  }

  get isDue () {
    return this.items.length > this.takenCount || Date.now() - this.takenAtMs >= MAX_WAIT_MS
  }

  take () {
    this.takenCount += this.items.length
    this.takenAtMs = Date.now()
    return this.items.splice(0)
  }
}

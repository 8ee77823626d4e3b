import { openReader } from '../reader'

// The item that is heard and the next one.
const READERS_KEPT = 2

// One track's open files. A reader takes one read at a time, so all work here goes in turn.
export class OpenReaders {
  readers = new Map()
  lastJob = Promise.resolve()

  inTurn (job) {
    const result = this.lastJob.then(job)
    this.lastJob = result.catch(() => {})
    return result
  }

  async use (path) {
    const reader = this.readers.get(path) ?? await openReader(path)
    this.readers.delete(path)
    this.readers.set(path, reader)
    if (this.readers.size > READERS_KEPT) this.forget(this.readers.keys().next().value)
    return reader
  }

  forget (path) {
    this.readers.get(path)?.close()
    this.readers.delete(path)
  }

  close () {
    return this.inTurn(() => [...this.readers.keys()].forEach(path => this.forget(path)))
  }
}

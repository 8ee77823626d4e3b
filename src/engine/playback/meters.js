import { MONO } from '../graph/workshop'

export const METER_INTERVAL_MS = 40
const SPECTRUM = { fftSize: 4096, smoothingTimeConstant: 0.7 }
const LIMITER = { fftSize: 2048 }
const LIMITING_ABOVE_CUT = 0.03 // a quarter of a decibel

// Read-only views of the playing sound. A meter is part of the graph only while someone watches it.
export class Meters {
  watches = new Set()
  readAtSec = 0

  constructor (wake) {
    this.wake = wake
  }

  // listener(levelsDb): before the equaliser, in even bins from 0 Hz to half the sample rate. The array is reused.
  watchSpectrum (trackId, listener) {
    const levelsDb = new Float32Array(SPECTRUM.fftSize / 2)
    return this.watch({
      options: SPECTRUM,
      findSource: ({ trackInput }) => trackInput(trackId),
      read (analyser) {
        if (!analyser) return
        analyser.getFloatFrequencyData(levelsDb)
        listener(levelsDb)
      }
    })
  }

  // listener(isLimiting), on each change.
  watchLimiter (listener) {
    const cuts = new Float32Array(LIMITER.fftSize)
    let wasLimiting = false
    return this.watch({
      options: LIMITER,
      findSource: ({ limiterCut }) => limiterCut,
      read (analyser) {
        analyser?.getFloatTimeDomainData(cuts)
        // A cut is held for 512 frames, so that a few samples show them all.
        const isLimiting = Boolean(analyser) && [0, 512, 1024, 1536].some(frame => cuts[frame] > LIMITING_ABOVE_CUT)
        if (isLimiting !== wasLimiting) listener(isLimiting)
        wasLimiting = isLimiting
      }
    })
  }

  watch (watch) {
    this.watches.add(watch)
    this.wake()
    return () => {
      watch.isClosed = true
      // With no tap to undo it can go now, rather than wait for playback.
      if (!watch.source) this.watches.delete(watch)
    }
  }

  // Says whether any meter is live.
  step (workshop, destination, sources) {
    const nowSec = workshop.context.currentTime
    const isDue = nowSec >= this.readAtSec
    if (isDue) this.readAtSec = nowSec + 0.75 * METER_INTERVAL_MS / 1000
    for (const watch of this.watches) {
      const source = watch.isClosed ? undefined : watch.findSource(sources)
      if (source !== watch.source) this.retap(workshop, destination, watch, source)
      if (watch.isClosed) this.watches.delete(watch)
      else if (isDue || !source) watch.read(watch.tap?.analyser)
    }
    return [...this.watches].some(watch => watch.source)
  }

  // The phone runs only what reaches the destination, so an analyser leads there through a closed gate.
  retap (workshop, destination, watch, source) {
    if (watch.source) {
      workshop.cut(watch.source, watch.tap.analyser)
      workshop.cut(watch.tap.sink, destination)
      workshop.giveBack(watch.options, watch.tap)
    }
    watch.source = source
    watch.tap = source && workshop.borrow(watch.options, () => {
      const analyser = workshop.analyser(watch.options)
      return { analyser, sink: workshop.chain(analyser, workshop.gain(0, MONO)) }
    })
    if (!source) return
    workshop.chain(source, watch.tap.analyser)
    workshop.chain(watch.tap.sink, destination)
  }
}

import { MONO } from '../graph/node-factory'

export const METER_INTERVAL_MS = 40
const SPECTRUM = { fftSize: 4096, smoothingTimeConstant: 0.7 }
const LIMITER = { fftSize: 2048 }
const LIMITING_ABOVE_REDUCTION = 0.03 // a quarter of a decibel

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
    const reductions = new Float32Array(LIMITER.fftSize)
    let wasLimiting = false
    return this.watch({
      options: LIMITER,
      findSource: ({ gainReduction }) => gainReduction,
      read (analyser) {
        analyser?.getFloatTimeDomainData(reductions)
        // A reduction is held for 512 frames, so that a few samples show them all.
        const isLimiting = Boolean(analyser) && [0, 512, 1024, 1536].some(frame => reductions[frame] > LIMITING_ABOVE_REDUCTION)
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
  step (factory, destination, sources) {
    const nowSec = factory.context.currentTime
    const isDue = nowSec >= this.readAtSec
    if (isDue) this.readAtSec = nowSec + 0.75 * METER_INTERVAL_MS / 1000
    for (const watch of this.watches) {
      const source = watch.isClosed ? undefined : watch.findSource(sources)
      if (source !== watch.source) this.retap(factory, destination, watch, source)
      if (watch.isClosed) this.watches.delete(watch)
      else if (isDue || !source) watch.read(watch.tap?.analyser)
    }
    return [...this.watches].some(watch => watch.source)
  }

  // The phone runs only what reaches the destination, so an analyser leads there through a closed gate.
  retap (factory, destination, watch, source) {
    if (watch.source) {
      factory.disconnect(watch.source, watch.tap.analyser)
      factory.disconnect(watch.tap.sink, destination)
      factory.giveBack(watch.options, watch.tap)
    }
    watch.source = source
    watch.tap = source && factory.borrow(watch.options, () => {
      const analyser = factory.analyser(watch.options)
      return { analyser, sink: factory.chain(analyser, factory.gain(0, MONO)) }
    })
    if (!source) return
    factory.chain(source, watch.tap.analyser)
    factory.chain(watch.tap.sink, destination)
  }
}

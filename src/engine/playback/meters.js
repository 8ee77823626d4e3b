import { SAMPLE_RATE_HZ } from '../constants'
import { READING_INTERVAL_SEC } from '../equaliser'
import { LEFT_ONLY, MONO, STEREO } from '../graph/node-factory'

export const METER_INTERVAL_MS = 40
// Ticks are uneven, and one that comes a little early still counts.
const EARLY_SEC = 0.01
const LIMITING_ABOVE_REDUCTION = 0.03 // a quarter of a decibel

// An analyser hears only the middle of a stereo sound, (left + right) / 2, and so would miss half the power of a wide
// one. A second analyser is given the side: the left less the middle.
const SPECTRUM = {
  fftSize: 4096,
  intervalSec: READING_INTERVAL_SEC,
  buildFeeds (factory, input) {
    const part = (gain, channels) => factory.chain(input, factory.gain(gain, channels))
    return [part(1, MONO), factory.chain([part(1, LEFT_ONLY), part(-1, MONO)], factory.junction(MONO))]
  }
}
const LIMITER = { fftSize: 2048, intervalSec: METER_INTERVAL_MS / 1000, buildFeeds: (factory, input) => [input] }

// The phone runs only what reaches the destination, so the analysers lead there through a gain of zero.
function buildTap (factory, { fftSize, buildFeeds }) {
  const input = factory.keptAwake(factory.junction(STEREO))
  const analysers = buildFeeds(factory, input)
    .map(feed => factory.chain(feed, factory.analyser({ fftSize, smoothingTimeConstant: 0 })))
  return { input, analysers, sink: factory.chain(analysers, factory.gain(0, MONO)) }
}

// Read-only views of the playing sound. A meter is part of the graph only while someone watches it.
export class Meters {
  watches = new Set()

  constructor (wake) {
    this.wake = wake
  }

  // listener(midDb, sideDb): before the equaliser, in even bins up to half the sample rate. The arrays are reused.
  watchSpectrum (trackId, listener) {
    const levelsDb = [0, 1].map(() => new Float32Array(SPECTRUM.fftSize / 2))
    return this.watch({
      meter: SPECTRUM,
      findSource: ({ trackInput }) => trackInput(trackId),
      read (analysers) {
        if (!analysers.length) return
        analysers.forEach((analyser, index) => analyser.getFloatFrequencyData(levelsDb[index]))
        listener(...levelsDb)
      }
    })
  }

  // listener(isLimiting), on each change.
  watchLimiter (listener) {
    const reductions = new Float32Array(LIMITER.fftSize)
    let wasLimiting = false
    return this.watch({
      meter: LIMITER,
      findSource: ({ gainReduction }) => gainReduction,
      read ([analyser]) {
        analyser?.getFloatTimeDomainData(reductions)
        // A reduction is held for 512 frames, so that a few samples show them all.
        const isLimiting = Boolean(analyser) &&
          [0, 512, 1024, 1536].some(frame => reductions[frame] > LIMITING_ABOVE_REDUCTION)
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
    for (const watch of this.watches) {
      const source = watch.isClosed ? undefined : watch.findSource(sources)
      if (source !== watch.source) this.retap(factory, destination, watch, source)
      if (watch.isClosed) {
        this.watches.delete(watch)
      } else if (!source) {
        watch.read([])
      } else if (nowSec >= watch.readAtSec) {
        watch.readAtSec = nowSec + watch.meter.intervalSec - EARLY_SEC
        watch.read(watch.tap.analysers)
      }
    }
    return [...this.watches].some(watch => watch.source)
  }

  retap (factory, destination, watch, source) {
    const { meter } = watch
    if (watch.source) {
      factory.disconnect(watch.source, watch.tap.input)
      factory.disconnect(watch.tap.sink, destination)
      factory.giveBack(meter, watch.tap)
    }
    watch.source = source
    watch.tap = source && factory.borrow(meter, () => buildTap(factory, meter))
    if (!source) return
    factory.chain(source, watch.tap.input)
    factory.chain(watch.tap.sink, destination)
    // Until then, an analyser that has been used before still holds some of its last source.
    watch.readAtSec = factory.context.currentTime + meter.fftSize / SAMPLE_RATE_HZ
  }

  // For when the context has been replaced: the watches go on, and tap the new graph at its first step.
  forgetGraph () {
    for (const watch of this.watches) {
      watch.source = watch.tap = undefined
      if (watch.isClosed) this.watches.delete(watch)
    }
  }
}

/* eslint-env jest */
// What a change of speed does to speech, beats, chords and bass. PRINT_FIGURES=1 shows the measurements.
import { between, pitchIn, spectrum } from '@test/support/measure'
import { useRenderer } from '@test/support/render'
import { RATE_HZ, noise, signal, tone, useWavs } from '@test/support/signals'
import { readSpeech, speechLikeness, stretchWithFfmpeg } from '@test/support/speech'

const renderer = useRenderer()
const wav = useWavs()

function figure (value) {
  if (process.env.PRINT_FIGURES) process.stderr.write(`${expect.getState().currentTestName}: ${+value.toFixed(3)}\n`)
  return value
}

async function playAt (speed, samples) {
  const durationMs = Math.round(1000 * samples.length / RATE_HZ / speed)
  return (await renderer.render({ durationMs, tracks: [{ files: [wav(samples)], speed }] })).left
}

describe('speech', () => {
  const speech = readSpeech()

  test.each([1.25, 1.5, 2])("at %dx is no more than 0.01 less like its source than FFmpeg's atempo", async speed => {
    const ours = figure(speechLikeness(speech, await playAt(speed, speech), speed))
    const ffmpegs = figure(speechLikeness(speech, stretchWithFfmpeg(wav(speech), speed), speed))
    expect(ffmpegs).toBeGreaterThan(0.85)
    expect(ours).toBeGreaterThanOrEqual(ffmpegs - 0.01)
  })
})

describe('beats', () => {
  const BEAT_PEAK = 0.5
  const beat = signal(0.05, sec => BEAT_PEAK * Math.sin(2 * Math.PI * 2000 * sec) * Math.exp(-sec / 0.006))

  // The hum makes it hard: a stretcher splices where the hum matches, and so steers round the beats.
  function beatsOverHum (timesSec) {
    const samples = tone(147, timesSec.at(-1) + 1, 0.05)
    for (const sec of timesSec) beat.forEach((sample, frame) => { samples[Math.round(sec * RATE_HZ) + frame] += sample })
    return samples
  }

  // Those within 12 dB of their own level. One that comes again after 10 ms of quiet counts twice.
  function countBeats (samples) {
    let count = 0
    let lastLoudFrame = -Infinity
    samples.forEach((sample, frame) => {
      if (sample * sample < (BEAT_PEAK / 4) ** 2) return
      if (frame - lastLoudFrame > 0.01 * RATE_HZ) count++
      lastLoudFrame = frame
    })
    return figure(count)
  }

  const metronome = beatsOverHum(Array.from({ length: 22 }, (_, index) => (index + 1) / 2))
  // A steady tempo can fall in step with the splices, and so flatter a stretcher.
  const uneven = beatsOverHum(Array.from(noise(100 / RATE_HZ, 0.04), (jitterSec, index) => 0.5 + 0.2 * index + jitterSec))

  test.each([1.25, 1.5, 2])("at %dx, 18 or more of a metronome's 22 are kept, and that share of 100 at uneven times", async speed => {
    expect(countBeats(await playAt(speed, metronome))).toBeGreaterThanOrEqual(18)
    expect(countBeats(await playAt(speed, uneven))).toBeGreaterThanOrEqual(82)
  })

  // At half speed the phone's stretcher doubles most, with any window that keeps chords in tune.
  test.each([
    [0.75, { browser: 110, phone: 115 }],
    [0.5, { browser: 160, phone: 200 }]
  ])('at %dx, 100 are heard as at most %j', async (speed, most) => {
    const count = countBeats(await playAt(speed, uneven))
    expect(count).toBeGreaterThanOrEqual(100)
    expect(count).toBeLessThanOrEqual(most[renderer.engine])
  })
})

describe('pitch', () => {
  async function worstCents (speed, notesHz) {
    const chord = signal(9 * speed, sec => notesHz.reduce((sum, hz) => sum + 0.1 * Math.sin(2 * Math.PI * hz * sec), 0))
    const heard = spectrum(between(await playAt(speed, chord), 1, 8))
    return figure(Math.max(...notesHz.map(hz => Math.abs(1200 * Math.log2(pitchIn(heard, hz) / hz)))))
  }

  describe.each([0.5, 0.6, 0.75, 0.9])('at %dx', speed => {
    test.each([
      ['A major', [440, 554.37, 659.26]],
      ['A minor', [220, 261.63, 329.63]],
      ['C major', [261.63, 329.63, 392]]
    ])('each note of %s stays within 6 cents', async (_, notesHz) => {
      expect(await worstCents(speed, notesHz)).toBeLessThan(6)
    })
  })

  test.each([[0.5, 41.2], [1.25, 55], [2, 82.4]])('at %dx a bass note of %d Hz stays within 3 cents', async (speed, noteHz) => {
    expect(await worstCents(speed, [noteHz])).toBeLessThan(3)
  })
})

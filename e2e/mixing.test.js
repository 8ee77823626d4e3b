/* eslint-env jest */
import fs from 'fs'

import { distortionDb, peakDb, pitchHz, rmsDb } from '@test/support/measure'
import { RATE_HZ, tone, useWavs } from '@test/support/signals'

import { eventually, fileNamed, pointOn, positionMs, pressKeys, replaceDemo, useApp, waitUntilHeard } from './support'

const DEMO_NAMES = ['Brook', 'Birds', 'Campfire']
const SETTLED = { settleMs: 300 }

const openApp = useApp()
const writeWav = useWavs()

const wavNamed = (name, ...channels) => fileNamed(`${name}.wav`, fs.readFileSync(writeWav(...channels)))
const stereoTone = (name, ...shape) => wavNamed(name, tone(...shape), tone(...shape))
const cents = (frequencyHz, referenceHz) => 1200 * Math.log2(frequencyHz / referenceHz)

// A busy machine can starve the audio thread for a moment, so a measurement may be taken again.
const expectSound = (app, check, durationMs = 500) =>
  eventually(async () => check(await app.audio.record(durationMs, SETTLED)))

async function playOnly (file) {
  const app = await openApp()
  await replaceDemo(app, [file])
  await app.press('Play all')
  await waitUntilHeard(app, file.name.replace('.wav', ''))
  return app
}

test('acceptance 1: a fresh install has three placed tracks, and play starts them all', async () => {
  const app = await openApp()
  expect(await app.trackRows().count()).toBe(3)
  const places = await Promise.all(DEMO_NAMES.map(name => app.slider(`Position of ${name}`).getAttribute('aria-valuetext')))
  expect(new Set(places).size).toBe(3)
  expect(places.join()).not.toContain('centre')
  expect(await app.audio.isRunning()).toBe(false)

  await app.press('Play all')
  await Promise.all(DEMO_NAMES.map(name => waitUntilHeard(app, name)))
  await app.screenshot('demo-playing')

  // With the others at zero volume but still playing, each is heard, and from its own side.
  for (const [name, nearEar, farEar] of [['Brook', 'left', 'right'], ['Birds', 'right', 'left'], ['Campfire', 'right', 'left']]) {
    for (const other of DEMO_NAMES) await pressKeys(app, `Volume of ${other}`, [other === name ? 'End' : 'Home'])
    await expectSound(app, sound => {
      expect(rmsDb(sound[nearEar])).toBeGreaterThan(-50)
      expect(rmsDb(sound[nearEar]) - rmsDb(sound[farEar])).toBeGreaterThan(2)
    }, 1500)
  }
  await app.page.getByText('Playing 3 of 3').waitFor()
})

test('acceptance 2: dragging a stereo dot fully right silences the left ear, while the finger is still down', async () => {
  const app = await playOnly(stereoTone('Tone', 440, 120, 0.1))
  expect(await app.sliderValue('Position of Tone')).toBe(0)
  await expectSound(app, ({ left, right }) => {
    expect(peakDb(left)).toBeCloseTo(-20, 1)
    expect(peakDb(right)).toBeCloseTo(-20, 1)
  })

  await app.touch.drag(app.slider('Position of Tone'), await pointOn(app.page.getByTestId('pad'), 0.99, 0.3), {
    whileDown: () => expectSound(app, ({ left, right }) => {
      expect(peakDb(left)).toBeLessThan(-100)
      expect(peakDb(right)).toBeCloseTo(-20 + 3.01, 1)
    })
  })
  expect(await app.sliderValue('Position of Tone')).toBe(1)
})

test('acceptance 3: the volume stops at 200%, is louder, and does not clip', async () => {
  const app = await playOnly(stereoTone('Loud', 440, 120, 0.7))
  await expectSound(app, ({ left }) => expect(peakDb(left)).toBeCloseTo(-3.1, 1))

  await app.audio.start()
  await app.slide('Volume of Loud', 1.25)
  await eventually(async () => expect(await app.slider('Volume of Loud').getAttribute('aria-valuetext')).toBe('200%'))
  await waitUntilHeard(app, 'Loud')
  expect(peakDb((await app.audio.stop()).left)).toBeLessThan(0)

  await expectSound(app, ({ left }) => {
    expect(peakDb(left)).toBeGreaterThan(-3.1 + 1)
    expect(peakDb(left)).toBeLessThan(0)
    expect(distortionDb(left, 440)).toBeLessThan(-60)
  })

  // With room to spare, 200% is the full 6 dB: here it makes up for half the master volume.
  await pressKeys(app, 'Master volume', ['PageDown'])
  await expectSound(app, ({ left }) => expect(peakDb(left)).toBeCloseTo(-3.1, 1))
})

test('acceptance 4: at half speed a 60 s track lasts about 120 s, at the same pitch', async () => {
  const app = await openApp()
  // A rising level writes the source's time into the sound, so the output itself shows how fast the track goes by.
  const AMPLITUDE_A_SECOND = 0.01
  const rising = tone(440, 60, 1).map((sample, frame) => sample * AMPLITUDE_A_SECOND * frame / RATE_HZ)
  const sourceSec = samples => Math.SQRT2 * 10 ** (rmsDb(samples) / 20) / AMPLITUDE_A_SECOND
  await replaceDemo(app, [wavNamed('Minute', rising, rising)])

  await app.openTrack('Minute')
  await app.slide('Speed', 0.16)
  await app.page.getByText('Lasts 2:00 at this speed').waitFor()
  expect(await app.sliderValue('Speed')).toBe(0.5)
  await app.press('Back')
  await app.press('Play all')
  await waitUntilHeard(app, 'Minute')

  await expectSound(app, ({ left }) => {
    const sourceSecInFive = sourceSec(left.subarray(5 * RATE_HZ)) - sourceSec(left.subarray(0, RATE_HZ))
    expect(Math.abs(60 * 5 / sourceSecInFive - 120)).toBeLessThan(120 * 0.015)
    expect(Math.abs(cents(pitchHz(left, 440), 440))).toBeLessThan(3)
  }, 6000)
})

test('acceptance 6: Swap L/R is disabled for a mono file, and swaps a stereo one', async () => {
  const app = await openApp()
  await replaceDemo(app, [wavNamed('Mono', tone(440, 1)), wavNamed('Sides', tone(440, 120), tone(440, 120, 0))])
  const swap = () => app.control('switch', 'Swap L/R')

  await app.openTrack('Mono')
  expect(await swap().isDisabled()).toBe(true)
  await app.touch.tap(swap())
  expect(await swap().isChecked()).toBe(false)
  await app.press('Back')

  await app.openTrack('Sides')
  await app.press('Play Sides')
  await swap().tap()
  await expectSound(app, ({ left, right }) => {
    expect(peakDb(left)).toBeLessThan(-100)
    expect(peakDb(right)).toBeCloseTo(-20, 1)
  })
})

test('acceptance 11: a track paused at 2:13 is there, paused, after a force-quit', async () => {
  const app = await openApp()
  // The note changes at 2:13, so the sound shows where the track really resumes.
  const samples = tone(440, 200)
  samples.set(tone(880, 67), 133 * RATE_HZ)
  await replaceDemo(app, [wavNamed('Talk', samples)])
  await app.press('Play all')
  await waitUntilHeard(app, 'Talk')
  await app.press('Pause Talk')

  const bar = await app.slider('Progress of Talk').boundingBox()
  const RAIL_INSET = 8
  await app.touch.tap({ x: bar.x + RAIL_INSET + (bar.width - 2 * RAIL_INSET) * 133.5 / 200, y: bar.y + bar.height / 2 })
  await app.trackRows().getByText('2:13').waitFor()
  const pausedMs = await positionMs(app, 'Talk')
  await app.page.waitForFunction(ms => Object.values(window.localStorage).some(text => text.includes(ms)), pausedMs)

  await app.relaunch({ forceQuit: true })
  await app.trackRows().getByText('2:13').waitFor()
  expect(await positionMs(app, 'Talk')).toBe(pausedMs)
  expect(await app.audio.isRunning()).toBe(false)

  await app.press('Play Talk')
  const { left } = await app.audio.record(1000, SETTLED)
  expect(pitchHz(left, 660, 0.5)).toBeCloseTo(880, -1)
})

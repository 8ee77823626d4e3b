/* eslint-env jest */
import { distortionDb, peakDb, pitchHz, rmsDb } from '@test/support/measure'
import { RATE_HZ, tone, useWavs } from '@test/support/signals'

import { eventually, goToTime, pointOn, positionMs, pressKeys, useApp, waitUntilHeard } from './support'
import { storedValue } from './support/stored-values'

const DEMO_NAMES = ['Brook', 'Birds', 'Campfire']

const openApp = useApp()
const writeWav = useWavs()

const stereoTone = (name, amplitude) => ({ name, files: [writeWav(...Array(2).fill(tone(440, 20, amplitude)))], repeat: true })
const cents = (frequencyHz, referenceHz) => 1200 * Math.log2(frequencyHz / referenceHz)

const leftIsAt = db => ({ left }) => Math.abs(peakDb(left) - db) < 0.5
const leftIsSilent = ({ left, right }) => peakDb(left) < peakDb(right) - 60

async function playOnly (track) {
  const app = await openApp({ tracks: [track] })
  await app.press('Play all')
  await waitUntilHeard(app, track.name)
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
    for (const other of DEMO_NAMES) await pressKeys(app, `Volume of ${other}`, ['Home'])
    await app.audio.recordOnce(({ left }) => peakDb(left) < -100, 0)
    await pressKeys(app, `Volume of ${name}`, ['End'])
    const sound = await app.audio.recordOnce(sound => rmsDb(sound[nearEar]) > -50, 1500)
    expect(rmsDb(sound[nearEar])).toBeGreaterThan(-50)
    expect(rmsDb(sound[nearEar]) - rmsDb(sound[farEar])).toBeGreaterThan(2)
  }
  await app.page.getByText('Playing 3 of 3').waitFor()
})

test('acceptance 2: dragging a stereo dot fully right silences the left ear, while the finger is still down', async () => {
  const app = await playOnly(stereoTone('Tone', 0.1))
  expect(await app.sliderValue('Position of Tone')).toBe(0)
  const centred = await app.audio.record(500)
  expect(peakDb(centred.left)).toBeCloseTo(-20, 1)
  expect(peakDb(centred.right)).toBeCloseTo(-20, 1)

  await app.touch.drag(app.slider('Position of Tone'), await pointOn(app.page.getByTestId('pad'), 0.99, 0.3), {
    whileDown: async () => {
      const { left, right } = await app.audio.recordOnce(leftIsSilent)
      expect(peakDb(left)).toBeLessThan(-100)
      expect(peakDb(right)).toBeCloseTo(-20 + 3.01, 1)
    }
  })
  expect(await app.sliderValue('Position of Tone')).toBe(1)
})

test('acceptance 3: the volume stops at 200%, is louder, and does not clip', async () => {
  const app = await playOnly(stereoTone('Loud', 0.7))
  expect(peakDb((await app.audio.record(500)).left)).toBeCloseTo(-3.1, 1)

  await app.audio.start()
  await app.slide('Volume of Loud', 1.25)
  await eventually(async () => expect(await app.slider('Volume of Loud').getAttribute('aria-valuetext')).toBe('200%'))
  await waitUntilHeard(app, 'Loud')
  expect(peakDb((await app.audio.stop()).left)).toBeLessThan(0)

  const { left } = await app.audio.recordOnce(leftIsAt(-0.4))
  expect(peakDb(left)).toBeGreaterThan(-3.1 + 1)
  expect(peakDb(left)).toBeLessThan(0)
  expect(distortionDb(left, 440)).toBeLessThan(-60)

  // With room to spare, 200% is the full 6 dB: here it makes up for half the master volume.
  await pressKeys(app, 'Master volume', ['PageDown'])
  expect(peakDb((await app.audio.recordOnce(leftIsAt(-3.1), 1500)).left.subarray(RATE_HZ))).toBeCloseTo(-3.1, 1)
})

test('acceptance 4: at half speed a 60 s track lasts about 120 s, at the same pitch', async () => {
  // A rising level writes the source's time into the sound, so the output itself shows how fast the track goes by.
  const AMPLITUDE_A_SECOND = 0.01
  const rising = tone(440, 60, 1).map((sample, frame) => sample * AMPLITUDE_A_SECOND * frame / RATE_HZ)
  const sourceSec = samples => Math.SQRT2 * 10 ** (rmsDb(samples) / 20) / AMPLITUDE_A_SECOND
  const app = await openApp({ tracks: [{ name: 'Minute', files: [writeWav(rising, rising)] }] })

  await app.openTrack('Minute')
  await pressKeys(app, 'Speed', ['PageDown'])
  await app.page.getByText('Lasts 2:00 at this speed').waitFor()
  expect(await app.sliderValue('Speed')).toBe(0.5)
  await app.press('Back')
  await app.press('Play all')
  await waitUntilHeard(app, 'Minute')

  const { left } = await app.audio.record(6000)
  const sourceSecInFive = sourceSec(left.subarray(5 * RATE_HZ)) - sourceSec(left.subarray(0, RATE_HZ))
  expect(Math.abs(60 * 5 / sourceSecInFive - 120)).toBeLessThan(120 * 0.015)
  expect(Math.abs(cents(pitchHz(left, 440), 440))).toBeLessThan(3)
})

test('acceptance 6: Swap L/R is disabled for a mono file, and swaps a stereo one', async () => {
  const app = await openApp({
    tracks: [
      { name: 'Mono', files: [writeWav(tone(440, 1))] },
      { name: 'Sides', files: [writeWav(tone(440, 20), tone(440, 20, 0))], repeat: true }
    ]
  })
  const swap = () => app.control('switch', 'Swap L/R')

  await app.openTrack('Mono')
  expect(await swap().isDisabled()).toBe(true)
  await app.touch.tap(swap())
  expect(await swap().isChecked()).toBe(false)
  await app.press('Back')

  await app.openTrack('Sides')
  await app.press('Play Sides')
  await app.press('Swap L/R', 'switch')
  const { left, right } = await app.audio.recordOnce(leftIsSilent)
  expect(peakDb(left)).toBeLessThan(-100)
  expect(peakDb(right)).toBeCloseTo(-20, 1)
})

test('acceptance 11: a track paused at 2:13 is there, paused, after a force-quit', async () => {
  // The note changes at 2:13, so the sound shows where the track really resumes.
  const samples = tone(440, 200)
  samples.set(tone(880, 67), 133 * RATE_HZ)
  const app = await playOnly({ name: 'Talk', files: [writeWav(samples)] })
  await app.press('Pause Talk')

  await app.openTrack('Talk')
  await goToTime(app, 2, 13)
  await app.press('Back')
  await app.trackRows().getByText('2:13').waitFor()
  const pausedMs = await positionMs(app, 'Talk')
  const storedText = async () => JSON.stringify([await storedValue(app), await storedValue(app, 'positions-1')])
  await eventually(async () => expect(await storedText()).toContain(String(pausedMs)))

  await app.relaunch({ forceQuit: true })
  await app.trackRows().getByText('2:13').waitFor()
  expect(await positionMs(app, 'Talk')).toBe(pausedMs)
  expect(await app.audio.isRunning()).toBe(false)

  await app.press('Play Talk')
  const { left } = await app.audio.recordOnce(leftIsAt(-20))
  expect(pitchHz(left, 660, 0.5)).toBeCloseTo(880, -1)
})

/* eslint-env jest */
import { between, firstSoundSec, lastSoundSec, pitchHz, rmsDb } from '@test/support/measure'
import { useMediaFolder } from '@test/support/media'
import { RATE_HZ } from '@test/support/signals'

import { eventually, goToTime, pressKeys, useApp } from './support'

const openApp = useApp()
const media = useMediaFolder()

const note = frequencyHz => Array(2).fill(`0.2*sin(2*PI*${frequencyHz}*t)`)
const frame = app => app.page.getByTestId('video-frame')
const readPlayer = app => app.page.locator('video')
  .evaluate(({ currentTime, playbackRate, muted, paused, videoWidth, videoHeight }) => ({ currentTime, playbackRate, muted, paused, videoWidth, videoHeight }))

async function play (file) {
  const app = await openApp({ tracks: [{ name: 'clip', files: [file] }] })
  await app.openTrack('clip')
  await app.press('Play clip')
  await frame(app).waitFor()
  return app
}

async function expectNote (app, frequencyHz) {
  const { left } = await app.audio.recordOnce(sound => rmsDb(sound.left) > -20)
  expect(rmsDb(left)).toBeCloseTo(-17, 0)
  expect(pitchHz(left, 1000, 0.9)).toBeCloseTo(frequencyHz, -1)
}

test('acceptance 5: an audio item runs into a video item with no gap, and only the second has a picture', async () => {
  const files = [
    media.make('talk.flac', { seconds: 3, channels: note(400) }),
    media.makeVideo('film.mp4', { seconds: 90, channels: note(600) })
  ]
  const app = await openApp({ tracks: [{ name: 'talk', files }] })
  await app.openTrack('talk')

  // Notes each state of the screen, and how much has been recorded by then.
  await app.slider('Progress').evaluate(progress => {
    window.screens = []
    new window.MutationObserver(() => window.screens.push({
      hasPicture: Boolean(document.querySelector('[data-testid=video-frame]')),
      positionMs: Number(progress.getAttribute('aria-valuenow')),
      recordedFrames: window.audioTap.recordedFrames()
    })).observe(document.body, { childList: true, subtree: true, attributeFilter: ['aria-valuenow'] })
  })

  await app.audio.start()
  await app.press('Play talk')
  await app.page.waitForFunction('document.querySelector("video")?.getVideoPlaybackQuality().totalVideoFrames > 0')
  await app.page.waitForFunction('screens.at(-1).positionMs >= 5000')
  const { left } = await app.audio.stop()
  const screens = await app.page.evaluate('screens')

  const sound = between(left, firstSoundSec(left))
  expect(pitchHz(between(sound, 2.5, 2.99), 500, 0.5)).toBeCloseTo(400, -1)
  expect(pitchHz(between(sound, 3.01, 3.5), 500, 0.5)).toBeCloseTo(600, -1)
  const levelsDb = Array.from({ length: 400 }, (_, step) => rmsDb(between(sound, 2.8 + step / 1000, 2.805 + step / 1000)))
  expect(Math.min(...levelsDb)).toBeGreaterThan(-18)
  expect(screens.filter(({ hasPicture, positionMs }) => hasPicture !== (positionMs >= 3000))).toEqual([])
  expect(screens.find(({ hasPicture }) => hasPicture).recordedFrames / RATE_HZ - firstSoundSec(left)).toBeGreaterThan(2.5)

  // The last second is heard whole, and the picture goes with it.
  await app.press('Pause talk')
  await goToTime(app, 1, 32)
  await eventually(async () => expect(await app.audio.isRunning()).toBe(false))
  await app.audio.start()
  await app.press('Play talk')
  await app.page.waitForFunction(frames => window.audioTap.recordedFrames() > frames && !window.audioTap.isRunning(), RATE_HZ)
  await frame(app).waitFor({ state: 'detached' })
  const { left: ending } = await app.audio.stop()
  expect(lastSoundSec(ending) - firstSoundSec(ending)).toBeCloseTo(1, 1)
})

test('the muted picture follows a seek, the speed and a repeat; a pause or one tap hides it', async () => {
  const app = await play(media.makeVideo('clip.mp4', { seconds: 90, channels: note(600) }))
  const expectInStep = (fromSec, toSec) => eventually(async () => {
    const [player, soundMs] = await Promise.all([readPlayer(app), app.sliderValue('Progress')])
    expect(player).toMatchObject({ muted: true, paused: false })
    expect(player.currentTime).toBeGreaterThan(fromSec)
    expect(player.currentTime).toBeLessThan(toSec)
    expect(Math.abs(player.currentTime - soundMs / 1000)).toBeLessThan(0.5)
  })

  await app.slide('Progress', 0.7)
  await expectInStep(55, 90)
  await pressKeys(app, 'Speed', ['End'])
  await eventually(async () => expect((await readPlayer(app)).playbackRate).toBe(2))
  await app.press('Repeat', 'switch')
  await app.slide('Progress', 0.8)
  await expectInStep(1, 50)
  await pressKeys(app, 'Speed', ['Home'])

  await app.press('Pause clip')
  await frame(app).waitFor({ state: 'detached' })
  await app.press('Play clip')
  await expectInStep(1, 90)
  expect((await readPlayer(app)).playbackRate).toBe(0.25)

  await frame(app).tap()
  await frame(app).waitFor({ state: 'detached' })
  expect(await app.control('switch', 'Hide picture').isChecked()).toBe(true)
  await expectNote(app, 600)
  await app.press('Hide picture', 'switch')
  await frame(app).waitFor()
})

test('a video that a phone recorded upright is shown upright', async () => {
  const sideways = media.makeVideo('sideways.mp4', { seconds: 90 })
  // A quarter turn in the picture track's matrix, which is how phones record it.
  const app = await play(media.alter(sideways, bytes => {
    const matrixOffset = bytes.indexOf('tkhd', bytes.lastIndexOf('moov')) + 44
    for (const [index, value] of [0, 0x10000, 0, -0x10000, 0].entries()) bytes.writeInt32BE(value, matrixOffset + 4 * index)
  }))
  await eventually(async () => expect(await readPlayer(app)).toMatchObject({ videoWidth: 48, videoHeight: 64, paused: false }))
  await app.screenshot('video-upright')
})

test('a picture that cannot be decoded says so, and the sound plays on', async () => {
  const app = await play(media.makeVideo('old.mp4', { seconds: 90, channels: note(600), options: ['-c:v', 'mpeg2video'] }))
  await app.page.getByText('Can’t show this picture').waitFor()
  await expectNote(app, 600)
  await app.screenshot('video-undecodable')
})

/* eslint-env jest */
import { mediaActions } from '@core/media'
import { getCurrentNotice } from '@core/notices'
import { getNextItem, getPositionMs } from '@core/positions'
import { getQueueItems, queueActions } from '@core/queue'
import { mixTrackActions } from '@core/tracks'
import { launchWithTracks, ownFile, usePretendPhone } from '@test/support/app-store'
import { getIsTrackFinished, transportActions } from '.'

const { jump, nextItem, playAll, previousItem, seek, skip } = transportActions

usePretendPhone()

let app, book

async function positionAfter (...actions) {
  await app.do(...actions)
  expect(app.engine.positionMs(book)).toBe(app.get(getPositionMs, book))
  return app.get(getPositionMs, book)
}

// Three parts of 30 seconds, beside another track.
beforeEach(async () => {
  app = await launchWithTracks({}, {})
  ;[book] = app.trackIds
  await app.pick([ownFile('2.mp3'), ownFile('3.mp3')], book)
})

test('a skip counts from where the sound is, stays in bounds, and moves no other track', async () => {
  await app.do(playAll())
  await app.play(1100)
  expect(await positionAfter(skip(book, 30000), skip(book, -10000))).toBe(21100)
  expect(await positionAfter(skip(book, -30000), skip('gone', 1))).toBe(0)
  expect(app.engine.positionMs(app.trackIds[1])).toBe(1100)
})

test('previous goes to the start of the part, and from there to the part before', async () => {
  expect(await positionAfter(seek(book, 70000), previousItem(book))).toBe(60000)
  expect(await positionAfter(seek(book, 62000), previousItem(book))).toBe(30000)
  expect(await positionAfter(previousItem(book), previousItem(book), previousItem('gone'))).toBe(0)
})

test('next stops at the last part, unless the track repeats', async () => {
  expect(await positionAfter(nextItem(book), nextItem(book), nextItem(book), nextItem('gone'))).toBe(60000)
  expect(app.get(getNextItem, book)).toBeNull()
  expect(await positionAfter(mixTrackActions.edit(book, { repeat: true }), nextItem(book))).toBe(0)
})

test('both pass over a missing part', async () => {
  await app.do(mediaActions.markMissing([app.get(getQueueItems, book)[1].path]))
  expect(await positionAfter(nextItem(book))).toBe(60000)
  expect(await positionAfter(previousItem(book))).toBe(0)
})

test('a track at 0:00 stays there when another part goes to the top, and one under way keeps its part', async () => {
  expect(await positionAfter(queueActions.moveItem(book, 2, 0))).toBe(0)
  expect(await positionAfter(seek(book, 500), queueActions.moveItem(book, 2, 0))).toBe(30500)
})

test('a finished track stays finished when its last part is moved', async () => {
  await app.do(seek(book, 89000), playAll())
  await app.play(2000)
  expect(await positionAfter(queueActions.moveItem(book, 2, 0))).toBe(90000)
  expect(app.get(getIsTrackFinished, book)).toBe(true)
})

test('jumps from far into a work can be undone, back to where the first began', async () => {
  await app.pick([ownFile('4.mp3', { durationMs: 3600000 })], book)
  await app.do(jump(book, 60000), jump(book, 900000), jump(book, 930000))
  expect(app.get(getCurrentNotice)?.undo).toBeFalsy()
  expect(await positionAfter(previousItem(book), jump(book, 2000000), jump(book, 2050000))).toBe(2050000)
  expect(await positionAfter(app.get(getCurrentNotice).undo)).toBe(930000)
})

/* eslint-env jest */
// Here for the sake of the two hosts: the browser's storage and the phone's must behave alike.
import { openHost } from '../../../scripts/host'

let host
const call = (...args) => host.call(...args)

beforeAll(async () => { host = await openHost({ entry: require.resolve('./files.driver.js') }) })
afterAll(() => host.close())

test('what is written is read back by range, and nothing past the end', async () => {
  await call('write', 'ranges/deep/a', [1, 2, 3, 4, 5])
  expect(await call('read', 'ranges/deep/a', 1, 2)).toEqual([2, 3])
  expect(await call('read', 'ranges/deep/a', 3, 50)).toEqual([4, 5])
  expect(await call('read', 'ranges/deep/a', 5, 50)).toEqual([])
  expect(await call('read', 'ranges/deep/a', 1, 0)).toEqual([])
})

test('a shorter write leaves nothing of the old file', async () => {
  await call('write', 'shrinks', [1, 2, 3])
  await call('write', 'shrinks', [9])
  expect(await call('read', 'shrinks')).toEqual([9])
})

test('a move replaces what is there, and makes the folder if need be', async () => {
  await call('write', 'temp/new', [1])
  await call('write', 'moves/old', [2])
  await call('moveFile', 'temp/new', 'moves/old')
  await call('moveFile', 'moves/old', 'moved/again')
  expect(await call('read', 'moved/again')).toEqual([1])
  expect([await call('fileExists', 'temp/new'), await call('fileExists', 'moves/old')]).toEqual([false, false])
})

test('moving a missing file harms nothing', async () => {
  await call('write', 'kept', [7])
  await expect(call('moveFile', 'absent', 'kept')).rejects.toMatchObject({ code: 'missing' })
  expect(await call('read', 'kept')).toEqual([7])
})

test('folders are listed, and removed with all that they hold', async () => {
  await call('makeFolder', 'tree/branch')
  await call('write', 'tree/leaf', [1])
  expect((await call('listFolder', 'tree')).sort()).toEqual(['branch', 'leaf'])
  expect(await call('fileExists', 'tree/branch')).toBe(true)
  await call('removeFile', 'tree')
  await call('removeFile', 'tree')
  expect(await call('fileExists', 'tree')).toBe(false)
  expect(await call('listFolder', 'tree')).toEqual([])
})

test('a missing file says so', () => expect(call('read', 'no/such/file')).rejects.toMatchObject({ code: 'missing' }))

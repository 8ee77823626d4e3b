/* eslint-env jest */
import RNFS from 'react-native-fs'
import { absolutePath, writeBytes } from './files'

afterEach(() => RNFS.device.reset())

test('a full disk is told apart from other failures', async () => {
  RNFS.device.setFreeBytes(10)
  await expect(writeBytes('media/a', new Uint8Array(11))).rejects.toMatchObject({ code: 'no-space' })
  RNFS.device.reset()
  RNFS.device.failWrite({ skip: 1 })
  await expect(writeBytes('media/a', new Uint8Array(11))).rejects.toThrow('EIO')
})

test('a full disk is recognised when iOS gives no reason', async () => {
  RNFS.device.setFreeBytes(10)
  RNFS.device.failWrite({
    skip: 1,
    error: Object.assign(new Error('ENOENT: no such file or directory'), { code: 'ENOENT' })
  })
  await expect(writeBytes('media/a', new Uint8Array(11))).rejects.toMatchObject({ code: 'no-space' })
})

test('only what is under temp/ goes where the system may clear it', () => {
  expect(
    ['temp/a', 'temp', 'temperate', 'media/temp/a'].map(path =>
      absolutePath(path).startsWith(RNFS.CachesDirectoryPath)
    )
  )
    .toEqual([true, true, false, false])
})

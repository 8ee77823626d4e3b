/* eslint-env jest */
import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'
import { storageBackend } from './backend'

test("Android's rows never split an emoji, whose halves the database would replace", async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  const text = `x${'🌧'.repeat(300000)}`
  await storageBackend.setItem('long', text)
  const rows = Object.values(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()))
  expect(rows.map(row => row.isWellFormed())).toEqual([true, true, true])
  expect(await storageBackend.getItem('long') === text).toBe(true)
})

import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'

// Android stores a row of any size but cannot read back one over 2 MB, so long text goes into several.
// They are written in one transaction. A character takes up to three bytes.
const PART_LENGTH = 500000
const PARTS_MARK = 'parts:'

const partKey = (key, index) => `${key}.${index}`
const isLowSurrogate = character => character >= '\udc00' && character <= '\udfff'

function split (text) {
  const parts = []
  for (let start = 0; start < text.length; start += parts.at(-1).length) {
    const end = start + PART_LENGTH
    parts.push(text.slice(start, isLowSurrogate(text[end]) ? end - 1 : end))
  }
  return parts
}

export const storageBackend = {
  setItem (key, text) {
    if (Platform.OS !== 'android' || text.length <= PART_LENGTH) return AsyncStorage.setItem(key, text)
    const rows = split(text).map((part, index) => [partKey(key, index), part])
    return AsyncStorage.setMany(Object.fromEntries([...rows, [key, PARTS_MARK + rows.length]]))
  },

  async getItem (key) {
    const text = await AsyncStorage.getItem(key)
    if (!text?.startsWith(PARTS_MARK)) return text
    const length = Number(text.slice(PARTS_MARK.length))
    return (await Promise.all(Array.from({ length }, (_, index) => AsyncStorage.getItem(partKey(key, index))))).join('')
  }
}

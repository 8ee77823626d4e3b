import { Platform } from 'react-native'
import RNFS from 'react-native-fs'
import { absolutePath, makeFolder, rethrowWriteError } from './files'

// For `copyIntoStorage`.
export function sampleSource (id) {
  const name = `${id}.m4a`
  const copyTo = target =>
    Platform.OS === 'ios' ? RNFS.copyFile(`${RNFS.MainBundlePath}/${name}`, target) : RNFS.copyFileAssets(name, target)
  return { name, copyTo }
}

// Into the folder that iOS shows in its picker and in the Files app. Android's picker can show no folder of the app's.
export async function copySamplesForPicker (ids) {
  if (Platform.OS !== 'ios') return
  for (const { name, copyTo } of ids.map(sampleSource)) {
    const target = `${RNFS.DocumentDirectoryPath}/${name}`
    if (await RNFS.exists(target)) continue
    // By way of a temporary file, so that the listener never meets half a sample.
    await makeFolder('temp')
    await copyTo(absolutePath(`temp/${name}`)).catch(rethrowWriteError)
    await RNFS.moveFile(absolutePath(`temp/${name}`), target)
  }
}

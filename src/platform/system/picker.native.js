import { errorCodes, pick, releaseSecureAccess } from '@react-native-documents/picker'
import { Platform } from 'react-native'
import RNFS from 'react-native-fs'
import { fault, FAULTS } from './fault'

const NOTHING_PICKED = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS]

// react-native-fs takes a content:// address as it is, but a file:// one only as a plain path.
const locationOf = uri => uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri

function toSource ({ uri, name, size }) {
  const location = locationOf(uri)
  return {
    uri,
    name: name ?? location.split('/').pop(),
    sizeBytes: size,
    // Where iOS shows the samples. Its picker puts /private before the path.
    isInAppFolder: location.endsWith(`${RNFS.DocumentDirectoryPath}/${name}`),
    copyTo: target => RNFS.copyFile(location, target)
  }
}

// Resolves with `sources` for `copyIntoStorage` and the `folder` to start at next time, or rejects with CANCELLED.
// No file is greyed out, since formats are judged by content. "Open" mode, because "import" hides where a file was.
// Only iOS takes a folder. Android's picker returns to its last one by itself, and cannot show the app's own.
export async function pickFiles (lastFolder) {
  const initialDirectoryUri = lastFolder ?? `file://${encodeURI(RNFS.DocumentDirectoryPath)}/`
  const files = await pick({ mode: 'open', allowMultiSelection: true, initialDirectoryUri }).catch(error => {
    throw NOTHING_PICKED.includes(error.code) ? fault(FAULTS.CANCELLED, 'No file was picked', error) : error
  })
  return { sources: files.map(toSource), folder: Platform.OS === 'ios' ? files[0].uri.replace(/[^/]*$/, '') : null }
}

// iOS lends each picked file until it is given back.
export function releaseFiles (sources) {
  if (Platform.OS === 'ios') releaseSecureAccess(sources.map(({ uri }) => uri))
}

import Share from 'react-native-share'
import { absolutePath } from './files'

export const SHARE_VERB = 'Share'

// Opens the share sheet. Android can share only from `temp/`, and the chosen app reads the file after this resolves.
export async function shareFile (path, type) {
  const url = `file://${absolutePath(path).split('/').map(encodeURIComponent).join('/')}`
  await Share.open({ url, type, failOnCancel: false })
}

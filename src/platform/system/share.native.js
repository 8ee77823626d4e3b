import Share from 'react-native-share'
import { fileUri } from '../storage/files'

export const SHARE_VERB = 'Share'

// Opens the share sheet. Android can share only from `temp/`, and the chosen app reads the file after this resolves.
export async function shareFile (path, type) {
  await Share.open({ url: fileUri(path), type, failOnCancel: false })
}

// react-native-share, as strict as Android, which shares only from the cache folder. Tests read `shareSheet`.
const fs = require('fs')
const { fileURLToPath } = require('url')
const RNFS = require('./react-native-fs')

// `offers` has { file, type, bytes } for each time that the sheet opened.
const shareSheet = { offers: [], isDismissed: false }

async function open ({ url, type, failOnCancel = true }) {
  const file = fileURLToPath(url)
  if (!file.startsWith(`${RNFS.CachesDirectoryPath}/`)) throw new Error(`Failed to find configured root that contains ${file}`)
  shareSheet.offers.push({ file, type, bytes: fs.readFileSync(file) })
  if (shareSheet.isDismissed && failOnCancel) throw new Error('User did not share')
  return { success: !shareSheet.isDismissed, message: '' }
}

module.exports = { __esModule: true, default: { open }, shareSheet }

/* eslint-env jest */
// Backing up and restoring on the pretend phone.
import { picker } from '@react-native-documents/picker'
import fs from 'fs'
import path from 'path'
import { device } from 'react-native-fs'
import { shareSheet } from 'react-native-share'
import { backupActions, getBackupJob } from '@core/backup'
import { onDisk, ownFile } from './app-store'
import { hashOf } from './zip-bytes'

export function cachedFiles () {
  const folder = path.join(device.folder, 'cache')
  if (!fs.existsSync(folder)) return []
  return fs.readdirSync(folder, { recursive: true }).filter(name => fs.statSync(path.join(folder, name)).isFile())
}

// All that the listener has, with each file's hash in place of its path, which a restore changes.
export function libraryOf (app) {
  const { mediaFiles, settings: { lastPickerFolder, ...settings }, ...rest } = app.document
  const hashAt = localPath => fs.existsSync(onDisk(localPath)) ? hashOf(fs.readFileSync(onDisk(localPath))) : null
  return { ...rest, settings, mediaFiles: mediaFiles.map(({ localPath, ...file }) => ({ ...file, hash: hashAt(localPath) })) }
}

// Resolves with the bytes that reach the share sheet.
export async function backUp (app) {
  shareSheet.offers.length = 0
  await app.do(backupActions.backUp())
  return shareSheet.offers[0]?.bytes
}

export async function chooseBackup (app, bytes) {
  const file = ownFile('backup #1 100%.zip', '')
  fs.writeFileSync(file, bytes)
  picker.choose([file])
  await app.do(backupActions.restore())
}

// Says yes, if it is asked.
export async function restore (app, bytes) {
  await chooseBackup(app, bytes)
  if (app.get(getBackupJob).step === 'asking') await app.do(backupActions.confirm())
}

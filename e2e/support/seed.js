// Puts a scene into a new install's storage, so that a test need not build it through the screen.
// It is written in format 1, which every version of the app opens.
import { execFileSync } from 'child_process'
import fs from 'fs'
import path from 'path'

import { TRACK_COLOURS } from '@core/tracks/track'
import { READER_VERSION } from '@engine/reader/version'

const DEFAULT_FILE = path.resolve(__dirname, '../../assets/samples/rain.m4a')

function mediaFileOf (file, index) {
  const entries = 'format=duration:stream=codec_type,channels'
  const { format, streams } = JSON.parse(execFileSync('ffprobe', ['-v', 'error', '-of', 'json', '-show_entries', entries, file]))
  const isVideo = streams.some(stream => stream.codec_type === 'video')
  return {
    id: `file${index}`,
    localPath: `media/file${index}${isVideo ? path.extname(file) : ''}`,
    originalName: path.basename(file),
    kind: isVideo ? 'video' : 'audio',
    durationMs: Math.round(format.duration * 1000),
    channels: streams.find(({ channels }) => channels).channels,
    readerVersion: READER_VERSION,
    sizeBytes: fs.statSync(file).size
  }
}

const filesOf = ({ files = [DEFAULT_FILE] }) => files

const documentOf = ({ tracks, sceneName = 'Test', masterVolume, settings, sleepTimer }, mediaFiles) => ({
  schemaVersion: 1,
  scenes: [{ id: 'scene', name: sceneName, masterVolume, isActive: true }],
  tracks: tracks.map(({ files, ...fields }, order) =>
    ({ id: `track${order}`, sceneId: 'scene', order, y: 0.5, color: TRACK_COLOURS[order % TRACK_COLOURS.length], ...fields })),
  queueItems: tracks.flatMap((track, trackIndex) => filesOf(track).map(file => mediaFiles.get(file)).map(({ id, durationMs }, order) =>
    ({ id: `item${trackIndex}-${order}`, trackId: `track${trackIndex}`, order, fileId: id, durationMs }))),
  mediaFiles: [...mediaFiles.values()],
  settings: { seededDemo: true, seededSamples: true, ...settings },
  sleepTimer
})

export async function seedScene (page, origin, scene) {
  const files = [...new Set(scene.tracks.flatMap(filesOf))]
  const stored = documentOf(scene, new Map(files.map((file, index) => [file, mediaFileOf(file, index)])))
  await page.goto(`${origin}/seed`)
  await page.setInputFiles('input', files)
  await page.evaluate(async rawData => {
    window.localStorage.setItem('document-1', JSON.stringify({ rawData }))
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('media', { create: true })
    for (const [index, { localPath }] of rawData.mediaFiles.entries()) {
      const handle = await folder.getFileHandle(localPath.replace('media/', ''), { create: true })
      await document.querySelector('input').files[index].stream().pipeTo(await handle.createWritable())
    }
  }, stored)
}

/* eslint-env jest */
import { execFileSync, spawnSync } from 'child_process'
import fs from 'fs'
import path from 'path'
import { differenceDb } from '@test/support/measure'
import { decodeWithFfmpeg, useMediaFolder } from '@test/support/media'

const ENGINE = process.env.AUDIO_ENGINE ?? 'browser'
const media = useMediaFolder()
const sound = media.make('a.flac', { seconds: 2 })
const track = { files: [path.basename(sound)] }

function render (sceneText, outName, engine = ENGINE) {
  const sceneFile = media.write('scene.json', sceneText)
  const outFile = `${sceneFile}.${outName}`
  return { outFile, ...spawnSync('npm', ['run', '-s', 'render', '--', sceneFile, outFile, '--engine', engine], { encoding: 'utf8' }) }
}

const describeFile = file => JSON.parse(execFileSync('ffprobe', ['-v', 'error', '-show_streams', '-of', 'json', file])).streams[0]

test('writes a float WAV of the length asked for, from a scene as Windows saves it', () => {
  const { status, outFile } = render(`\uFEFF${JSON.stringify({ durationMs: 1500, tracks: [track] }, null, 2).replaceAll('\n', '\r\n')}`, 'wav')
  expect(status).toBe(0)
  expect(describeFile(outFile)).toMatchObject({ codec_name: 'pcm_f32le', channels: 2, sample_rate: '44100', duration_ts: 66150 })
  expect(differenceDb(decodeWithFfmpeg(outFile).right, decodeWithFfmpeg(sound).right)).toBeLessThan(-90)
})

test('writes an m4a through the export', () => {
  const { status, outFile } = render(JSON.stringify({ durationMs: 3000, tracks: [track] }), 'm4a', 'browser')
  expect(status).toBe(0)
  expect(describeFile(outFile)).toMatchObject({ codec_name: 'aac', channels: 2, sample_rate: '44100' })
  expect(Number(describeFile(outFile).duration)).toBeCloseTo(3, 1)
})

test.each([
  ['{"durationMs": 1000,', /scene\.json is not JSON/],
  [{ tracks: [track] }, /durationMs/],
  [{ durationMs: 1000, tracks: [{ ...track, speed: 9 }] }, /tracks\.0\.speed/],
  [{ durationMs: 1000, tracks: [track], changes: [{ atMs: 0, track: 3, set: { x: 1 } }] }, /no track 3/],
  [{ durationMs: 1000, tracks: [{ files: ['gone.mp3'] }] }, /No such file: .*gone\.mp3/],
  [{ durationMs: 1000, tracks: [{ files: [media.write('notes.mp3', 'not a sound')] }] }, /Can't play .*notes\.mp3/]
])('fails with one line that names the cause: %#', (scene, cause) => {
  const { status, stderr, outFile } = render(typeof scene === 'string' ? scene : JSON.stringify(scene), 'wav')
  expect(status).toBe(1)
  expect(stderr).toMatch(cause)
  expect(stderr.trim().split('\n')).toHaveLength(1)
  expect(fs.existsSync(outFile)).toBe(false)
})

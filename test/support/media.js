// Media files for tests, made with FFmpeg, and FFmpeg's own reading of them.
const { execFileSync } = require('child_process')
const { createHash } = require('crypto')
const fs = require('fs')
const os = require('os')
const path = require('path')

const ffmpeg = args => execFileSync('ffmpeg', ['-v', 'error', '-y', ...args], { maxBuffer: 2 ** 30, stdio: 'pipe' })

const floatsOf = bytes => new Float32Array(new Uint8Array(bytes).buffer)

// Two slow sweeps, so that a slip of one frame, or a swap of the channels, shows.
const SWEEPS = ['0.3*sin(2*PI*(200+60*t)*t)', '0.2*cos(2*PI*(900-40*t)*t)']

// AAC's noise substitution would make no two decodings alike.
const REPEATABLE = ['-aac_pns', '0', '-fflags', '+bitexact', '-flags:a', '+bitexact']

const PICTURE = ['-f', 'lavfi', '-i', 'testsrc=size=64x48:rate=10']

// Starting FFmpeg takes longer than most tests do, so what it makes is kept for other test files and later runs.
const CACHE_FOLDER = path.resolve(__dirname, '../../.cache/test-media')
let ffmpegVersion

function encoded (name, args) {
  ffmpegVersion ??= ffmpeg(['-version']).toString()
  const hash = createHash('sha1').update(JSON.stringify([ffmpegVersion, args])).digest('hex')
  const file = path.join(CACHE_FOLDER, hash + path.extname(name))
  if (fs.existsSync(file)) return file
  const partFile = path.join(CACHE_FOLDER, `part-${process.pid}${path.extname(name)}`)
  fs.mkdirSync(CACHE_FOLDER, { recursive: true })
  ffmpeg([...args, partFile])
  fs.renameSync(partFile, file)
  return file
}

// Call at the top of a test file. The folder is removed after its tests.
function useMediaFolder () {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'mixer-media-'))
  let count = 0
  const freshPath = name => path.join(folder, `${count++}-${name}`)
  global.afterAll(() => fs.rmSync(folder, { recursive: true, force: true }))

  function write (name, bytes) {
    const file = freshPath(name)
    fs.writeFileSync(file, bytes)
    return file
  }

  // The name's ending picks the format. `channels` has an expression of `t` for each, and `inputs` adds FFmpeg inputs.
  // `pipedAs` names a format to write through a pipe, which leaves the lengths in its header unfilled.
  function make (name, { seconds = 5, rateHz = 44100, channels = SWEEPS, layout, inputs = [], options = [], pipedAs } = {}) {
    const source = `aevalsrc='${channels.join('|')}':s=${rateHz}${layout ? `:c=${layout}` : ''},atrim=end_sample=${Math.round(seconds * rateHz)}`
    const args = ['-f', 'lavfi', '-i', source, ...inputs, ...REPEATABLE, ...options]
    if (pipedAs) return write(name, ffmpeg([...args, '-f', pipedAs, '-']))
    return write(name, fs.readFileSync(encoded(name, args)))
  }

  const makeVideo = (name, { seconds = 5, options = [], ...rest } = {}) =>
    make(name, { ...rest, seconds, inputs: ['-t', String(seconds), ...PICTURE], options: ['-pix_fmt', 'yuv420p', ...options] })

  // The same packets in a new file.
  function remux (name, source, { before = [], options = [] } = {}) {
    const file = freshPath(name)
    ffmpeg([...before, '-i', source, '-c', 'copy', ...options, file])
    return file
  }

  // Every track of each source, side by side. A source is a file, or `[file, startSeconds]`.
  function combine (name, sources, options = []) {
    const file = freshPath(name)
    const inputs = sources.map(source => [source].flat()).flatMap(([input, start = 0]) => ['-itsoffset', String(start), '-i', input])
    ffmpeg([...inputs, ...sources.flatMap((_, index) => ['-map', String(index)]), '-c', 'copy', '-strict', '-2', ...options, file])
    return file
  }

  // One after another, without encoding.
  function concatenate (name, sources) {
    const list = write('list.txt', sources.map(source => `file '${source}'\n`).join(''))
    return remux(name, list, { before: ['-f', 'concat', '-safe', '0'] })
  }

  // `change` gets the file's bytes, and either alters them or returns others.
  function alter (source, change) {
    const bytes = fs.readFileSync(source)
    const changed = change(bytes)
    return write(path.basename(source), Buffer.isBuffer(changed) ? changed : bytes)
  }

  return { make, makeVideo, remux, combine, concatenate, alter, write }
}

// Stereo at 44.1 kHz. Mono is the same in both ears.
function decodeWithFfmpeg (file, { isMono = false } = {}) {
  const samples = floatsOf(ffmpeg(['-i', file, '-vn', '-af', 'aformat=flt', '-ac', isMono ? '1' : '2', '-ar', '44100', '-f', 'f32le', '-']))
  if (isMono) return { left: samples, right: samples }
  const [left, right] = [new Float32Array(samples.length / 2), new Float32Array(samples.length / 2)]
  for (let frame = 0; frame < left.length; frame++) {
    left[frame] = samples[2 * frame]
    right[frame] = samples[2 * frame + 1]
  }
  return { left, right }
}

module.exports = { decodeWithFfmpeg, floatsOf, PICTURE, useMediaFolder }

// Compares settings for ambience under speech: npm run -s preset:eq -- [--eq=0,-3,-9,-3,0 ...] speech.wav ...
const path = require('path')
const { parseArgs } = require('util')
const { openRenderer } = require('../render/renderer')
const { decode, measureLayer } = require('../samples/ffmpeg')
const { aWeightedDb, meanSpectrum, speechToNoiseDb } = require('./speech-to-noise')

const SAMPLES = ['rain', 'stream', 'campfire', 'birds']
const SETTINGS = ['0,0,0,0,0', '0,-2,-6,-7,-1', '0,-1.5,-12,-3,0']
const SAMPLE_MS = 30000
const AMBIENCE_UNDER_SPEECH_DB = [0, 10]

function measure (channels) {
  const spectrum = meanSpectrum(channels)
  return { spectrum, loudness: { LUFS: measureLayer(channels).lufs, 'dB(A)': aWeightedDb(spectrum) } }
}

function measureSpeech (files) {
  const samples = Float32Array.from(files.flatMap(file => Array.from(decode(file)[0])))
  return measure([samples, samples])
}

// For each setting, each sample as the engine plays it.
async function measureAmbiences (engine, settings) {
  const renderer = await openRenderer({ engine })
  const rows = settings.map(setting => ({ setting, ambiences: [] }))
  try {
    for (const { setting, ambiences } of rows) {
      for (const name of SAMPLES) {
        const files = [path.resolve(__dirname, `../../assets/samples/${name}.m4a`)]
        const tracks = [{ files, repeat: true, eq: setting.split(',').map(Number) }]
        const { left, right } = await renderer.render({ durationMs: SAMPLE_MS, tracks })
        ambiences.push(measure([left, right]))
      }
    }
  } finally {
    await renderer.close()
  }
  return rows
}

function printTable (speech, rows, unit, underDb) {
  const print = (title, cells) => console.log(title.padEnd(20) + cells.map(cell => cell.padStart(10)).join(''))
  console.log(`\nBand-weighted speech-to-noise ratio in dB, with the ambience ${underDb} dB under the speech in ${unit}`)
  print('', [...SAMPLES, 'mean'])
  for (const { setting, ambiences } of rows) {
    const ratiosDb = ambiences.map(({ spectrum, loudness }) =>
      speechToNoiseDb(speech.spectrum, spectrum, speech.loudness[unit] - loudness[unit] - underDb))
    const meanDb = ratiosDb.reduce((sum, db) => sum + db) / ratiosDb.length
    print(setting, [...ratiosDb, meanDb].map(db => db.toFixed(1)))
  }
}

async function main () {
  const { values: { engine, eq }, positionals: speechFiles } = parseArgs({
    allowPositionals: true,
    options: { engine: { type: 'string', default: 'browser' }, eq: { type: 'string', multiple: true, default: SETTINGS } }
  })
  if (!speechFiles.length) throw new Error('Name one or more recordings of speech')
  const speech = measureSpeech(speechFiles)
  const rows = await measureAmbiences(engine, eq)
  for (const unit of Object.keys(speech.loudness)) {
    for (const underDb of AMBIENCE_UNDER_SPEECH_DB) printTable(speech, rows, unit, underDb)
  }
}

main().catch(error => {
  console.error(error.message)
  process.exitCode = 1
})

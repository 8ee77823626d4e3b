const fs = require('fs')
const path = require('path')
const { parseArgs } = require('util')
const { openRenderer } = require('./renderer')
const { parseScene } = require('./scene')
const { encodeWav } = require('./wav')

const USAGE = 'Usage: npm run -s render -- scene.json out.wav|out.m4a [--engine browser|phone]'
// A WAV is rendered in memory. An m4a is not.
const LONGEST_WAV_MINUTES = 30

function readScene (file) {
  const text = new TextDecoder().decode(fs.readFileSync(file))
  try {
    return JSON.parse(text)
  } catch (error) {
    throw new Error(`${file} is not JSON: ${error.message}`)
  }
}

async function renderWav (renderer, scene, folder) {
  const { left, right, events } = await renderer.render(scene, folder)
  const failure = events.find(({ name }) => name === 'onError')
  if (failure) throw new Error(`Can't play ${failure.detail.trackId}: ${failure.detail.message}`)
  return encodeWav([left, right])
}

async function main () {
  const { values: { engine }, positionals } = parseArgs({ allowPositionals: true, options: { engine: { type: 'string', default: 'browser' } } })
  // npm runs a script in the project's root, wherever it was called from.
  const [sceneFile, outFile] = positionals.map(file => path.resolve(process.env.INIT_CWD ?? '', file))
  const format = positionals.length === 2 && path.extname(outFile).toLowerCase()
  if (format !== '.wav' && format !== '.m4a') throw new Error(USAGE)
  if (format === '.m4a' && engine !== 'browser') throw new Error("An m4a needs --engine browser: the phone's encoder is part of its system")

  const scene = readScene(sceneFile)
  const { durationMs, changes } = parseScene(scene)
  if (format === '.m4a' && changes.length) throw new Error('An export plays a scene as it stands: remove its changes, or render a WAV')
  if (format === '.wav' && durationMs > LONGEST_WAV_MINUTES * 60000) throw new Error(`A WAV can last ${LONGEST_WAV_MINUTES} minutes at most`)

  const renderer = await openRenderer({ engine })
  try {
    const folder = path.dirname(sceneFile)
    fs.writeFileSync(outFile, await (format === '.wav' ? renderWav(renderer, scene, folder) : renderer.exportFile(scene, folder)))
  } finally {
    await renderer.close()
  }
}

main().catch(error => {
  console.error(error.message.split('\n')[0])
  process.exitCode = 1
})

const { execFileSync } = require('child_process')
const fs = require('fs')
const os = require('os')
const path = require('path')
const { parseArgs } = require('util')
const { openRenderer } = require('../render/renderer')
const { encodeWav } = require('../render/wav')
const { drawChart } = require('./chart')
const { EXTREME_SETTINGS, centreErrorDb, clickSlot, measureResponses, overshootDb } = require('../../test/support/equaliser-response')

const PLOT_FILE = path.resolve(__dirname, '../../docs/images/equaliser-response.svg')
const EXAMPLES = [
  { title: 'All five at +12', setting: [12, 12, 12, 12, 12] },
  { title: 'One band at +6', setting: [0, 6, 0, 0, 0] },
  { title: 'A step', setting: [12, 12, -12, -12, -12] },
  { title: 'A zigzag', setting: [12, -12, 12, -12, 12] }
]

async function measure (engine, settings) {
  const renderer = await openRenderer({ engine })
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'mixer-plot-'))
  try {
    const clickFile = path.join(folder, 'click.wav')
    fs.writeFileSync(clickFile, encodeWav([clickSlot()]))
    return await measureResponses(renderer, clickFile, settings)
  } finally {
    await renderer.close()
    fs.rmSync(folder, { recursive: true })
  }
}

async function main () {
  const { values: { engine } } = parseArgs({ options: { engine: { type: 'string', default: 'browser' } } })
  const settings = [...EXAMPLES.map(({ setting }) => setting), ...EXTREME_SETTINGS]
  const responses = await measure(engine, settings)
  const worstDb = errorOf => Math.max(...settings.map((setting, index) => errorOf(setting, responses[index]))).toFixed(3)

  fs.mkdirSync(path.dirname(PLOT_FILE), { recursive: true })
  fs.writeFileSync(PLOT_FILE, drawChart(EXAMPLES.map((example, index) => ({ ...example, responseAt: responses[index] })), engine))
  console.log(`Worst error at a centre: ${worstDb(centreErrorDb)} dB`)
  console.log(`Worst stray outside the neighbouring sliders: ${worstDb(overshootDb)} dB`)
  process.stdout.write(execFileSync(process.execPath, ['--jitless', require.resolve('./timings')], { stdio: 'pipe' }))
  console.log(`Wrote ${path.relative(process.cwd(), PLOT_FILE)}`)
}

main().catch(error => {
  console.error(error.message)
  process.exitCode = 1
})

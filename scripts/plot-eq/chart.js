const { CENTRES_HZ, SWEEP_HZ, neighboursDb } = require('../../test/support/equaliser-response')

const PANEL = { width: 380, height: 190 }
const MARGIN = { left: 44, top: 34, right: 16, bottom: 30 }
const CELL = { width: MARGIN.left + PANEL.width + MARGIN.right, height: MARGIN.top + PANEL.height + MARGIN.bottom }
const KEY_HEIGHT = 36
const EDGE_DB = 15
const COLOURS = { ground: '#141415', well: '#0B0B0C', grid: '#2B2B2E', zone: '#8A8A92', text: '#F3F1EF', muted: '#A3A1A2', measured: '#FF5238' }

const xOf = frequencyHz => (PANEL.width * Math.log(frequencyHz / SWEEP_HZ[0]) / Math.log(SWEEP_HZ.at(-1) / SWEEP_HZ[0])).toFixed(1)
const yOf = db => (PANEL.height * (1 - db / EDGE_DB) / 2).toFixed(1)
const points = (frequenciesHz, dbAt) => frequenciesHz.map(frequencyHz => `${xOf(frequencyHz)},${yOf(dbAt(frequencyHz))}`).join(' ')
const label = (x, y, anchor, words, colour = COLOURS.muted) => `<text x="${x}" y="${y}" dy="4" text-anchor="${anchor}" fill="${colour}">${words}</text>`

function drawPanel ({ title, setting, responseAt }, index) {
  const cornersHz = [SWEEP_HZ[0], ...CENTRES_HZ.flatMap(centreHz => [centreHz - 0.01, centreHz]), SWEEP_HZ.at(-1)]
  const lower = points(cornersHz, frequencyHz => neighboursDb(setting, frequencyHz)[0] - 1)
  const upper = points(cornersHz.toReversed(), frequencyHz => neighboursDb(setting, frequencyHz)[1] + 1)
  return [
    `<g transform="translate(${MARGIN.left + index % 2 * CELL.width} ${MARGIN.top + Math.floor(index / 2) * CELL.height})">`,
    label(0, -14, 'start', title, COLOURS.text),
    `<rect width="${PANEL.width}" height="${PANEL.height}" fill="${COLOURS.well}"/>`,
    ...[12, 6, 0, -6, -12].map(db => `<path d="M0 ${yOf(db)}H${PANEL.width}" stroke="${COLOURS.grid}"/>${label(-6, yOf(db), 'end', db)}`),
    ...CENTRES_HZ.map(hz => `<path d="M${xOf(hz)} 0V${PANEL.height}" stroke="${COLOURS.grid}"/>${label(xOf(hz), PANEL.height + 14, 'middle', `${hz} Hz`)}`),
    `<polygon points="${lower} ${upper}" fill="${COLOURS.zone}" opacity="0.25"/>`,
    `<polyline points="${points(SWEEP_HZ, responseAt)}" fill="none" stroke="${COLOURS.measured}" stroke-width="2"/>`,
    ...CENTRES_HZ.map((hz, band) => `<circle cx="${xOf(hz)}" cy="${yOf(setting[band])}" r="5" fill="none" stroke="${COLOURS.text}" stroke-width="1.5"/>`),
    '</g>'
  ].join('\n')
}

// An SVG of panels, two to a row. A panel is { title, setting, responseAt }.
function drawChart (panels, engine) {
  const [width, height] = [2 * CELL.width, Math.ceil(panels.length / 2) * CELL.height + KEY_HEIGHT]
  const key = `Gain in dB. Rings: the sliders. Line: measured on the ${engine} engine. Shade: within 1 dB of the neighbouring sliders.`
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif" font-size="12">`,
    `<rect width="${width}" height="${height}" fill="${COLOURS.ground}"/>`,
    ...panels.map(drawPanel),
    label(MARGIN.left, height - KEY_HEIGHT / 2, 'start', key),
    '</svg>\n'
  ].join('\n')
}

module.exports = { drawChart }

/* eslint-env jest */
const { credit, rightEar, stepDeg } = require('../../src/engine/graph/hrtf-table.json')
const { GRID_HZ, SAMPLE_RATE_HZ, bandLevelDb, earResponseAt, levelAroundDb, powerToDb, sum } = require('./response')
const { mirrorOf } = require('./ring')

const AZIMUTHS_DEG = rightEar.map((_, index) => index * stepDeg)
const RESPONSE_FRAMES = 1024
const { fround } = Math

const earsAt = azimuthDeg => ({ left: mirrorOf(rightEar, azimuthDeg / stepDeg), right: rightEar[azimuthDeg / stepDeg] })
const powerOf = ear => hz => earResponseAt(ear, hz).power
const energyOf = samples => sum(samples.map(sample => sample * sample))
const pinkDb = ear => bandLevelDb(powerOf(ear), 20, 20000)

// As the phone's node runs it: direct form I, rounded after every product is added.
function run ({ feedforward, feedback, delayFrames }, inputAt, round = fround) {
  const output = new Float64Array(RESPONSE_FRAMES)
  for (let frame = delayFrames; frame < output.length; frame++) {
    for (let lag = 0; lag < feedback.length && lag <= frame - delayFrames; lag++) {
      output[frame] = round(output[frame] + fround(feedforward[lag]) * inputAt(frame - delayFrames - lag))
      if (lag > 0) output[frame] = round(output[frame] - fround(feedback[lag]) * output[frame - lag])
    }
  }
  return output
}

const impulseResponse = ear => run(ear, frame => frame === 0 ? 1 : 0)
const whiteDb = ear => powerToDb(energyOf(impulseResponse(ear)))

// The Schur-Cohn test.
function hasRootsInside (polynomial, radius) {
  let terms = polynomial.map((value, degree) => fround(value) / radius ** degree)
  while (terms.length > 1) {
    const reflection = terms.at(-1) / terms[0]
    if (!(Math.abs(reflection) < 1)) return false
    terms = terms.slice(0, -1).map((value, degree) => value - reflection * terms.at(-1 - degree))
  }
  return true
}

// The lag at which the ears correlate best, for noise that is white or lies between two frequencies.
function leftEarLagUs (azimuthDeg, fromHz = 100, toHz = 20000) {
  const { left, right } = earsAt(azimuthDeg)
  const bins = Array.from({ length: (toHz - fromHz) / 100 + 1 }, (_, step) => {
    const hz = fromHz + 100 * step
    const [far, near] = [left, right].map(ear => earResponseAt(ear, hz))
    return { hz, weight: Math.sqrt(far.power * near.power), phaseRad: far.phaseRad - near.phaseRad }
  })
  const lagsUs = Array.from({ length: 201 }, (_, step) => 10 * step - 1000)
  const matches = lagsUs.map(us => sum(bins.map(({ hz, weight, phaseRad }) => weight * Math.cos(phaseRad + 2 * Math.PI * hz * us / 1e6))))
  return lagsUs[matches.indexOf(Math.max(...matches))]
}

test('the table goes once round the head, with its credit', () => {
  expect(rightEar.length * stepDeg).toBe(360)
  expect(credit).toMatch(/Bill Gardner and Keith Martin, MIT Media Lab, 1994/)
})

test('every filter is stable and minimum phase, with a margin, in float32', () => {
  for (const { feedforward, feedback } of rightEar) {
    expect(feedback[0]).toBe(1)
    expect(hasRootsInside(feedback, 0.975)).toBe(true)
    expect(hasRootsInside(feedforward, 0.975)).toBe(true)
  }
  expect(hasRootsInside([1, -1.48, 0.49], 0.975)).toBe(false)
})

test('every ear dies away by 100 dB within 9 ms', () => {
  for (const response of rightEar.map(impulseResponse)) {
    const tail = response.subarray(Math.floor(0.009 * SAMPLE_RATE_HZ))
    expect(powerToDb(energyOf(tail) / energyOf(response))).toBeLessThan(-100)
  }
})

test('float32 state adds noise 85 dB or more below a low tone', () => {
  const toneAt = frame => fround(Math.sin(2 * Math.PI * 220 * frame / SAMPLE_RATE_HZ))
  for (const ear of rightEar) {
    const exact = run(ear, toneAt, value => value)
    const noise = run(ear, toneAt).map((sample, frame) => sample - exact[frame])
    expect(powerToDb(energyOf(noise) / energyOf(exact))).toBeLessThan(-85)
  }
})

test('only the further ear is delayed, by whole frames', () => {
  for (const azimuthDeg of AZIMUTHS_DEG) {
    const { delayFrames } = earsAt(azimuthDeg).right
    expect(Number.isInteger(delayFrames)).toBe(true)
    expect(Math.sign(delayFrames)).toBe(azimuthDeg > 180 ? 1 : 0)
  }
})

test.each([['white noise', 100, 20000], ['noise under 1.5 kHz', 100, 1500]])('at 90 degrees %s reaches the left ear 600 to 850 us late', (_, fromHz, toHz) => {
  const lagUs = leftEarLagUs(90, fromHz, toHz)
  expect(lagUs).toBeGreaterThanOrEqual(600)
  expect(lagUs).toBeLessThanOrEqual(850)
})

// Whole pink noise differs by only 5 dB: half of its power lies below 630 Hz, where a head casts little shadow.
test('at 90 degrees the left ear is 10 dB quieter, for white noise and for pink noise above 1 kHz', () => {
  const { left, right } = earsAt(90)
  expect(whiteDb(right) - whiteDb(left)).toBeGreaterThanOrEqual(10)
  expect(bandLevelDb(powerOf(right), 1000, 20000) - bandLevelDb(powerOf(left), 1000, 20000)).toBeGreaterThanOrEqual(10)
})

test('the time between the ears grows steadily from the front, and from behind, to the side', () => {
  for (const quarter of [AZIMUTHS_DEG.slice(0, 18), AZIMUTHS_DEG.slice(19, 37).reverse()]) {
    const lagsUs = quarter.map(azimuthDeg => leftEarLagUs(azimuthDeg, 100, 1500))
    expect(lagsUs[0]).toBe(0)
    lagsUs.slice(1).forEach((lagUs, index) => {
      expect(lagUs - lagsUs[index]).toBeGreaterThanOrEqual(0)
      expect(lagUs - lagsUs[index]).toBeLessThanOrEqual(80)
    })
  }
})

test('neighbouring directions are within 2 frames, 0.5 dB overall and 4 dB in every third of an octave', () => {
  const centresHz = GRID_HZ.filter((hz, point) => point % 4 === 0 && hz < 17000)
  rightEar.forEach((ear, index) => {
    const previous = rightEar.at(index - 1)
    const stepsDb = centresHz.map(hz => Math.abs(levelAroundDb(powerOf(ear), hz, 1 / 3) - levelAroundDb(powerOf(previous), hz, 1 / 3)))
    expect(Math.abs(ear.delayFrames - previous.delayFrames)).toBeLessThanOrEqual(2)
    expect(Math.abs(pinkDb(ear) - pinkDb(previous))).toBeLessThan(0.5)
    expect(Math.max(...stepsDb)).toBeLessThan(4)
  })
})

test('the bass is untouched in every direction', () => {
  const levelsDb = rightEar.flatMap(ear => [20, 60, 100, 150].map(hz => powerToDb(powerOf(ear)(hz))))
  expect(Math.max(...levelsDb.map(Math.abs))).toBeLessThan(0.5)
})

test('behind is duller than in front', () => {
  const trebleDb = azimuthDeg => bandLevelDb(powerOf(earsAt(azimuthDeg).right), 4000, 16000)
  expect(trebleDb(0) - trebleDb(180)).toBeGreaterThan(3)
})

test('pink noise straight ahead keeps its level', () => {
  expect(Math.abs(pinkDb(rightEar[0]))).toBeLessThan(0.1)
})

test.each([['pink', pinkDb], ['white', whiteDb]])('%s noise stays within 8 dB all round', (_, levelDb) => {
  const levelsDb = AZIMUTHS_DEG.map(azimuthDeg => powerToDb(sum(Object.values(earsAt(azimuthDeg)).map(ear => 10 ** (levelDb(ear) / 10)))))
  expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(8)
})

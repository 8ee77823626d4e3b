/* eslint-env jest */
import fc from 'fast-check'
import { Crossfader } from './crossfader'
import { NodeFactory } from './node-factory'

jest.mock('@platform/audio/nodes', () => ({ ConstantSourceNode: class {} }))

// A gain that keeps Web Audio's rules: a late curve starts now, and nothing may fall within a curve.
// The clock runs on during each call, as it does when the audio thread overtakes a busy page.
function strictFader (context, nextStallSec) {
  const fader = { level: 0, busyUntilSec: 0, connect () {}, disconnect () {} }
  function schedule (level, atSec, lengthSec) {
    context.currentTime += nextStallSec()
    const startSec = Math.max(atSec, context.currentTime)
    if (startSec < fader.busyUntilSec) throw new Error('Overlaps a curve')
    Object.assign(fader, { level, busyUntilSec: startSec + lengthSec })
  }
  fader.gain = {
    setValueAtTime: (level, atSec) => schedule(level, atSec, 0),
    setValueCurveAtTime: (curve, ...times) => schedule(curve.at(-1), ...times)
  }
  return fader
}

const step = fc.record({ lane: fc.nat(2), gain: fc.constantFrom(0.5, 1, 2), silent: fc.boolean(), waitMs: fc.nat(60) })
const steps = fc.array(step, { minLength: 1, maxLength: 40 })

test('however late its events come, no fades overlap and only the last stage is left open', () => fc.assert(fc.property(
  steps, fc.infiniteStream(fc.constantFrom(0, 0, 0.004, 0.1)),
  (changes, stalls) => {
    const context = { currentTime: 0 }
    const faders = []
    const stageOf = ({ lane, gain }) => ({
      kind: lane,
      gain,
      build () {
        faders.push(Object.assign(strictFader(context, () => stalls.next().value), { lane }))
        return { fader: faders.at(-1), outputs: {} }
      }
    })
    const crossfader = new Crossfader(new NodeFactory(context), { connect () {}, disconnect () {} }, {})
    for (const change of changes) {
      crossfader.follow(stageOf(change), change)
      context.currentTime += change.waitMs / 1000
    }
    const last = changes.at(-1)
    while (crossfader.follow(stageOf(last), { silent: false })) context.currentTime += 0.008
    const open = faders.filter(({ level }) => Math.abs(level) > 1e-6)
    expect(open.map(({ lane, level }) => [lane, level])).toEqual([[last.lane, last.gain]])
  }
), { seed: 3, numRuns: 300 }))

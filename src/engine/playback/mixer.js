import { POSITION_INTERVAL_MS, SAMPLE_RATE_HZ } from '../constants'
import { LIMITER_LATENCY_FRAMES } from '../graph/limiter'
import { Master } from '../graph/master'
import { TrackChain } from '../graph/track-chain'
import { NodeFactory } from '../graph/node-factory'
import { CommonStart } from './common-start'
import { METER_INTERVAL_MS } from './meters'
import { BUSY_INTERVAL_MS, EDITS_PER_STEP } from './scheduler'

// With a fifth of a step's budget spent, the rest of the phone's queues have room for this many.
const MOST_STARTS_PER_STEP = 32
// For the last sound to leave the filters, the limiter and the device's buffer.
const DRAIN_SEC = 0.2

// Brings the live graph, a step at a time, to what the players and settings ask for.
export class Mixer {
  strips = new Map() // player > { chain, quietAtSec }
  quietAtSec = 0
  commonStart = new CommonStart()

  constructor (context, meters, onStarted) {
    Object.assign(this, { context, meters, onStarted })
    this.factory = new NodeFactory(context)
    this.master = new Master(this.factory)
    this.factory.chain(this.master.output, context.destination)
  }

  get hasBudget () {
    return this.factory.editCount < EDITS_PER_STEP
  }

  step ({ players, masterGain, sleepFade, yawRad, scheduler }) {
    const { factory, context } = this
    const playing = [...players.values()].filter(player => player.isPlaying)
    factory.leadSec = scheduler.leadSec
    const silent = context.currentTime >= this.quietAtSec
    // While the sound is stopping the master stays as it is: a sleep fade must not open again on the last moments.
    let isBusy = playing.length > 0 && this.master.follow({ gain: masterGain, sleepFade }, { silent })

    for (const player of playing) if (!this.strips.has(player)) this.strips.set(player, { quietAtSec: 0 })
    for (const [player, strip] of [...this.strips]) {
      isBusy = !this.hasBudget || this.stepStrip(player, strip, yawRad) || isBusy
    }
    this.startCued(playing.filter(player => player.isCued))
    const isSounding = [...this.strips.keys()].some(player => player.isSounding)
    if (isSounding) this.quietAtSec = context.currentTime + DRAIN_SEC + POSITION_INTERVAL_MS / 1000

    const isMetering = this.meters.step(factory, context.destination, {
      gainReduction: playing.length ? this.master.gainReduction : undefined,
      trackInput: trackId => this.inputOf(players.get(trackId))
    })
    const edited = factory.editCount > 0
    factory.editCount = 0
    if (!this.strips.size) this.quietAtSec = 0
    const steadyIntervalMs = isMetering ? METER_INTERVAL_MS : POSITION_INTERVAL_MS
    return { edited, intervalMs: this.strips.size && (isBusy ? BUSY_INTERVAL_MS : steadyIntervalMs) }
  }

  inputOf (player) {
    return player?.isPlaying ? this.strips.get(player)?.chain?.input : undefined
  }

  // Says whether it needs calling again soon.
  stepStrip (player, strip, yawRad) {
    const { factory, master, context: { currentTime: nowSec } } = this
    const chain = strip.chain ??= factory.borrow('track', () => new TrackChain(factory, master.buses))
    if (player.isSounding) strip.quietAtSec = nowSec + DRAIN_SEC
    const silent = nowSec >= strip.quietAtSec
    // To the back of the line, so that a step that runs out of budget does not always pass over the same tracks.
    this.strips.delete(player)

    if (silent && !player.isPlaying && chain.isStill) {
      chain.clear()
      factory.giveBack('track', chain)
      return false
    }
    this.strips.set(player, strip)
    const isChanging = chain.follow(player.settings, { silent, yawRad })
    return player.step(factory, chain.input) || isChanging || !player.isPlaying
  }

  startCued (cued) {
    const ready = cued.filter(player => this.strips.get(player).chain && player.isNextReady())
    const verdict = this.commonStart.judge(cued, ready, this.context.currentTime)
    const hasRoom = this.factory.editCount <= EDITS_PER_STEP / 5
    if (verdict === 'waiting' || (verdict === 'together' && !hasRoom)) return

    const starting = ready.slice(0, hasRoom ? MOST_STARTS_PER_STEP : 1)
    starting.forEach(player => player.buildNext(this.factory, this.inputOf(player)))
    const atSec = Math.max(...starting.map(player => player.nextStartSec))
    starting.forEach(player => player.begin(atSec))
    this.onStarted(atSec + LIMITER_LATENCY_FRAMES / SAMPLE_RATE_HZ)
  }
}

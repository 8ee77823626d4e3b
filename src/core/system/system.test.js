import { StandInEngine, standInSound } from '@test/doubles/stand-in-engine'
import { watchDisconnect, watchYaw } from '@platform/system/headphones'
import { describePhoneCases } from '@test/phone-cases'
import { LENGTH_MS } from '@test/support/phone-app'

const STEP_MS = 50

// Listens to the headphones as the real engine does.
class PluggedStandIn extends StandInEngine {
  unsubscribers = [watchDisconnect(() => this.unplugHeadphones()), watchYaw(yawRad => this.turnHead(yawRad))]

  close () {
    this.unsubscribers.forEach(unsubscribe => unsubscribe())
    return super.close()
  }
}

describePhoneCases(() => {
  const engine = new PluggedStandIn()
  return {
    engine,
    stepMs: STEP_MS,
    fileFor: () => standInSound({ durationMs: LENGTH_MS }),
    step: isAudioStopped => isAudioStopped || engine.advance(STEP_MS),
    heardIds: () => engine.playingIds().sort()
  }
})

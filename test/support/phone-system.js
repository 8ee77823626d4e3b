/* eslint-env jest */
// A phone's system, as far as the app can tell. It works out its state from the calls that the app has made,
// and sends only the events that iOS or Android sends in that state.
import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native'
import { AudioManager, rig } from 'react-native-audio-api'
import { createMixerSystem } from '../doubles/mixer-system'

const DEFAULT_CONTROLS = { ios: ['play', 'pause', 'nextTrack', 'previousTrack', 'skipForward', 'skipBackward', 'seekTo'], android: [] }

const callsTo = name => rig.systemCalls.filter(([called]) => called === name)

export class PhoneSystem {
  appStateListeners = new Set()
  outputCategory = 'Headphones'
  // The claim to audio focus that Android has since given to another player.
  lostClaim = null

  constructor (os, { hasNativeModule = true } = {}) {
    const { methods, device } = createMixerSystem(DeviceEventEmitter)
    Object.assign(this, { os, isIos: os === 'ios', device })
    Platform.OS = rig.platform.OS = os
    NativeModules.MixerSystem = hasNativeModule ? methods : undefined
    device.motionAccess = this.isIos ? 'granted' : 'unsupported'
    rig.systemCalls.length = 0
    jest.spyOn(AudioManager, 'getDevicesInfo').mockImplementation(async () => ({ currentOutputs: [{ category: this.outputCategory }] }))
    const observe = AudioManager.observeAudioInterruptions.bind(AudioManager)
    jest.spyOn(AudioManager, 'observeAudioInterruptions').mockImplementation(isOn => {
      observe(isOn)
      if (isOn && this.isInCall && !this.isIos) this.putFocusOff()
    })
    jest.spyOn(AppState, 'addEventListener').mockImplementation((name, listener) => {
      this.appStateListeners.add(listener)
      return { remove: () => this.appStateListeners.delete(listener) }
    })
  }

  get runsTimers () {
    return this.isIos || !this.isInBackground || this.device.isKeptAlive
  }

  // On Android that means holding audio focus.
  get reportsInterruptions () {
    const claim = callsTo('observeAudioInterruptions').at(-1)
    return Boolean(claim?.[2]) && claim !== this.lostClaim
  }

  get silencesOtherApps () {
    return this.isIos ? !callsTo('setAudioSessionOptions').at(-1)[3].includes('mixWithOthers') : this.reportsInterruptions
  }

  // Null while nothing is shown.
  get lockScreen () {
    let controls = new Set(DEFAULT_CONTROLS[this.os])
    let shown = null
    for (const [name, , , { control, enabled, ...info } = {}] of rig.systemCalls) {
      if (name === 'showNotification') shown = { ...shown, ...info }
      if (control) controls[enabled ? 'add' : 'delete'](control)
      if (name === 'hideNotification') shown = null
      if (name === 'hideNotification' && !this.isIos) controls = new Set()
    }
    if (!shown || (this.isIos && !this.silencesOtherApps)) return null
    const isPlaying = this.isIos ? shown.speed > 0 : shown.state === 'playing'
    return { title: shown.title, subtitle: shown.artist, isPlaying, controls: [...controls].sort() }
  }

  press (control) {
    if (!this.lockScreen?.controls.includes(control)) throw new Error(`The lock screen has no ${control} control`)
    const seconds = this.isIos ? { skipBackward: 10, skipForward: 30 }[control] : 15
    rig.emit(`playbackNotification${control[0].toUpperCase()}${control.slice(1)}`, control.startsWith('skip') ? { value: seconds } : {})
  }

  setInBackground (isInBackground) {
    this.isInBackground = isInBackground
    this.appStateListeners.forEach(listener => listener(isInBackground ? 'background' : 'active'))
  }

  // Android only: the app is swiped out of the recent apps.
  closeWindow () {
    DeviceEventEmitter.emit('windowClosed')
  }

  // iOS stops the app's audio thread for the length of the call. Android goes on running it.
  beginCall () {
    this.isInCall = true
    this.hasStoppedAudio = this.isIos
    this.isCallReported = this.reportsInterruptions
    if (this.isCallReported) rig.emit('interruption', { type: 'began', shouldResume: false })
  }

  // During a call Android promises focus for afterwards, which the patched library reports as an interruption.
  putFocusOff () {
    this.isCallReported = true
    queueMicrotask(() => rig.emit('interruption', { type: 'began', shouldResume: false }))
  }

  endCall ({ shouldResume = true } = {}) {
    this.isInCall = false
    this.hasStoppedAudio = false
    if (this.isCallReported && this.reportsInterruptions) rig.emit('interruption', { type: 'ended', shouldResume })
  }

  // Neither system says when the other player stops.
  startOtherPlayer () {
    if (!this.silencesOtherApps) return
    if (!this.isIos) this.lostClaim = callsTo('observeAudioInterruptions').at(-1)
    rig.emit('interruption', { type: 'began', shouldResume: false })
  }

  unplugHeadphones () {
    this.outputCategory = 'Speaker'
    this.senseEarphones(false)
    if (this.isIos) rig.emit('routeChange', { reason: 'OldDeviceUnavailable' })
    else DeviceEventEmitter.emit('becomingNoisy')
  }

  connectHeadphones ({ category = 'Headphones', hasSensors = false } = {}) {
    this.outputCategory = category
    if (this.isIos) rig.emit('routeChange', { reason: 'NewDeviceAvailable' })
    this.senseEarphones(hasSensors)
  }

  // The output is unchanged, so Android is silent and iOS says at most that the route's details have changed.
  disconnectUnusedDevice () {
    if (this.isIos) rig.emit('routeChange', { reason: 'ConfigurationChange' })
  }

  senseEarphones (hasEarphones) {
    if (this.device.hasEarphones === hasEarphones) return
    this.device.hasEarphones = hasEarphones
    const { motionAccess, canWatch, isSendingYaw } = this.device
    if (motionAccess === 'granted' && (canWatch || isSendingYaw)) DeviceEventEmitter.emit('earphonesChanged', {})
  }

  // As Core Motion gives it: anticlockwise, from a direction of its own.
  faceDeg (yawDeg) {
    if (this.device.isSendingYaw && this.device.hasEarphones) DeviceEventEmitter.emit('headYaw', { yawRad: yawDeg * Math.PI / 180 })
  }
}

/* eslint-env browser */
// Runs in the page before the app. Whatever is connected to a live context's destination is copied to a recorder.
{
  const RECORDER = `registerProcessor('output-tap', class extends AudioWorkletProcessor {
    process ([[left = new Float32Array(128), right = left]]) {
      if (!this.batch) this.batch = { left: new Float32Array(2048), right: new Float32Array(2048), frames: 0 }
      this.batch.left.set(left, this.batch.frames)
      this.batch.right.set(right, this.batch.frames)
      if ((this.batch.frames += 128) === 2048) {
        this.port.postMessage({ ...this.batch, endSec: currentTime })
        this.batch = null
      }
      return true
    }
  })`

  const { connect, disconnect } = AudioNode.prototype
  const taps = new Map()
  let recording = null

  const isOutput = node => node instanceof AudioDestinationNode && node.context instanceof AudioContext

  function tapOf (context) {
    if (!taps.has(context)) {
      const tap = new GainNode(context, { channelCount: 2, channelCountMode: 'explicit' })
      taps.set(context, tap)
      context.audioWorklet.addModule(URL.createObjectURL(new Blob([RECORDER], { type: 'text/javascript' }))).then(() => {
        const recorder = new AudioWorkletNode(context, 'output-tap', { numberOfOutputs: 0 })
        recorder.port.onmessage = ({ data }) => {
          // A batch that began before the recording did would hold sound from before the test's last action.
          const startSec = data.endSec - data.frames / context.sampleRate
          if (recording && startSec >= (recording.startsSec.get(context) ?? 0)) recording.batches.push(data)
        }
        connect.call(tap, recorder)
      })
    }
    return taps.get(context)
  }

  AudioNode.prototype.connect = function (target, ...rest) {
    if (isOutput(target)) connect.call(this, tapOf(target.context), ...rest)
    return connect.call(this, target, ...rest)
  }

  AudioNode.prototype.disconnect = function (...args) {
    if (isOutput(args[0])) disconnect.call(this, tapOf(args[0].context))
    return disconnect.apply(this, args)
  }

  const toBase64 = samples => new Uint8Array(samples.buffer).toBase64()

  window.audioTap = {
    isRunning: () => [...taps.keys()].some(context => context.state === 'running'),
    clockSec: () => [...taps.keys()].at(-1).currentTime,
    recordedFrames: () => recording?.batches.reduce((sum, batch) => sum + batch.frames, 0),
    start () {
      recording = { batches: [], startsSec: new Map([...taps.keys()].map(context => [context, context.currentTime])) }
    },
    stop () {
      const { batches } = recording
      recording = null
      return { left: batches.map(batch => toBase64(batch.left)), right: batches.map(batch => toBase64(batch.right)) }
    }
  }
}

// The browser's media controls and the keyboard's media keys, through the Media Session API.
const COMMANDS = { play: 'play', pause: 'pause', stop: 'pause', seekbackward: 'back', seekforward: 'forward' }

// Chromium gives no controls to anything shorter than 5 s.
const SILENCE_SECONDS = 10
const SILENCE_RATE_HZ = 8000

// Browsers show controls for media elements only, not for Web Audio, so a silent one plays beside the mix.
let carrier = null

function createCarrier () {
  const dataBytes = SILENCE_SECONDS * SILENCE_RATE_HZ * 2
  const monoPcm16 = [Uint16Array.of(1, 1), Uint32Array.of(SILENCE_RATE_HZ, SILENCE_RATE_HZ * 2), Uint16Array.of(2, 16)]
  const wav = new Blob([
    'RIFF', Uint32Array.of(36 + dataBytes), 'WAVEfmt ', Uint32Array.of(16), ...monoPcm16,
    'data', Uint32Array.of(dataBytes), new Uint8Array(dataBytes)
  ], { type: 'audio/wav' })
  return Object.assign(new window.Audio(URL.createObjectURL(wav)), { loop: true })
}

function dropCarrier () {
  if (!carrier) return
  URL.revokeObjectURL(carrier.src)
  carrier.removeAttribute('src')
  carrier.load()
  carrier = null
}

// Null takes the controls away. So does mixing, because a media element pauses other apps on a phone.
export function showOnLockScreen (mix) {
  const { mediaSession } = navigator
  if (!mix || mix.mixWithOthers) {
    dropCarrier()
    Object.assign(mediaSession, { metadata: null, playbackState: 'none' })
    return
  }
  carrier ??= createCarrier()
  // If the browser refuses, or a pause overtakes it, only the controls are lost.
  if (mix.isPlaying) carrier.play().catch(() => {})
  else carrier.pause()
  mediaSession.metadata = new window.MediaMetadata({ title: mix.title, artist: mix.subtitle })
  mediaSession.playbackState = mix.isPlaying ? 'playing' : 'paused'
}

export function watchLockScreen (listener) {
  const handle = handlerFor => Object.entries(COMMANDS)
    .forEach(([action, command]) => navigator.mediaSession.setActionHandler(action, handlerFor(command)))
  handle(command => () => listener(command))
  return () => handle(() => null)
}

// The failures that a listener is told about. Everything else is a bug.
export const FAULTS = {
  MISSING: 'missing',
  UNSUPPORTED: 'unsupported',
  TOO_LARGE: 'too-large',
  NO_SPACE: 'no-space',
  UNAVAILABLE: 'unavailable',
  CANCELLED: 'cancelled'
}

export const fault = (code, message, cause) => Object.assign(new Error(message), { code, cause })

// React Native's AbortSignal has no `throwIfAborted`.
export function stopIfCancelled (signal) {
  if (signal?.aborted) throw fault(FAULTS.CANCELLED, 'Cancelled')
}

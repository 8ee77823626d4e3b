// What JavaScript may count on in React Native 0.86: the globals of its Hermes (250829098), then those that it adds.
const GLOBALS = new Set(`
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error EvalError Float32Array
  Float64Array Function Infinity Int16Array Int32Array Int8Array JSON Map Math NaN Number Object Promise Proxy RangeError
  ReferenceError Reflect RegExp Set String Symbol SyntaxError TextEncoder TypeError URIError Uint16Array Uint32Array
  Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet arguments atob btoa decodeURI decodeURIComponent encodeURI
  encodeURIComponent globalThis isFinite isNaN parseFloat parseInt undefined

  AbortController AbortSignal __DEV__ cancelAnimationFrame clearImmediate clearInterval clearTimeout console exports global
  module performance process queueMicrotask requestAnimationFrame require setImmediate setInterval setTimeout
`.trim().split(/\s+/))

// Node or a browser has these, so tests would not notice. React Native's AbortSignal has no `throwIfAborted`.
const MISSING_METHODS = new Set(['fromAsync', 'throwIfAborted', 'toSorted'])

module.exports = { GLOBALS, MISSING_METHODS }

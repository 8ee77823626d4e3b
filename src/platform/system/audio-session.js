// A page has no audio session of its own. It claims the system's attention only through its media controls.
export const getMixingSideEffect = () => 'While this is on, the browser shows no media controls.'

export function configureSession () {}

export const watchInterruptions = () => () => {}

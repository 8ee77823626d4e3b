// React Native hands an app no keyboard shortcuts.
export const watchUndoKeys = () => () => {}

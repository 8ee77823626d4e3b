// The buttons that a track has both on the scene screen and in Track detail. Each binds itself to `trackId`.
export { default as PlayButton } from './play-button'
export { default as SkipButton } from './skip-button'
export { RepeatToggle, SoloToggle } from './toggles'

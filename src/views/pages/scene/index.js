export { default } from './scene-page'

export { launch } from './sagas'

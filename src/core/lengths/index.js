export { lengthSagas } from './sagas'

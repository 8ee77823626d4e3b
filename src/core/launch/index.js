export { launchSagas } from './sagas'

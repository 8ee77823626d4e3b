export { attempt, failureNotice, isolateForks, keepRunning } from './sagas'

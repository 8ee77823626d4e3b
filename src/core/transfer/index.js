// What import, export and backup share: a long task, which for the last two ends in a file for the listener.
export { Batch } from './batch'
export { clearOutbox, fileNameOf, offerFile, outboxPath, requireSpace } from './outbox'
export { runTask } from './run-task'
export { waitUntil } from './wait-until'

// Raise it whenever a file that was accepted before may be given another length, kind or channel count.
// Stored files that an older reader measured are then measured again.
export const READER_VERSION = 2

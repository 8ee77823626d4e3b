export const DISCONNECT_NOTE = 'Always on. The mix stays paused when they are connected again.'

// How far a container's timestamps are obeyed. Some recorders stamp each packet by a clock that jitters, and obeying
// that would crackle. So a small jump counts only between two steady runs of packets, as where clips were joined.
// Otherwise the stamps must drift far enough from the count of frames to be seen.
export const STEADY_PACKETS = 8
export const JUMP_SECONDS = 0.004
export const DRIFT_SECONDS = 0.1

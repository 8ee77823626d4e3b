/* eslint-env jest */
// Backups of format 1, which every later version must open. Never remake them.
// The app made one in Chromium, and the other with its phone code on the stand-in for react-native-zip-archive.
const path = require('path')

const FROZEN_BACKUPS = ['browser', 'phone'].map(side => path.join(__dirname, `../fixtures/backup-format-1-${side}.zip`))

const sound = (originalName, kind, hashStart) => ({ originalName, kind, hash: hashStart && expect.stringMatching(`^${hashStart}`) })

// What either gives, with a SHA-256 in place of each file's path.
const expectedOfFrozen = {
  scenes: [{ name: 'Forest camp', isActive: false }, { name: '夜 / late', isActive: true }],
  tracks: [
    { name: '雨 #1 100% [a]?', speed: 0.9, eq: [5, 0, 0, 0, 0], repeat: true, mode: 'spatial', x: -0.5, y: 0.5 },
    { name: '00 gone' },
    { name: '01' },
    { name: '01' }
  ],
  queueItems: [[0, 1080], [1, 1000], [0, 1080], [0, 1080], [0, 1584]].map(([order, durationMs]) => ({ order, durationMs })),
  mediaFiles: [
    sound('雨 #1 100% [a]?.mp3', 'audio', 'dbe1945b7d2ff272'),
    sound('film.webm', 'video', '9f327f668243a1cd'),
    sound('00 gone.mp3', 'audio', null),
    sound('01.mp3', 'audio', 'cedfeb52110068a9'),
    sound('01.mp3', 'audio', '2f3fc5a8fc20cbed')
  ],
  settings: { theme: 't3' }
}

module.exports = { expectedOfFrozen, FROZEN_BACKUPS }

/* eslint-env jest */
// What the screen says and what the headphones get must agree.
export function expectPlaying (app, trackIds) {
  expect({ shown: app.soundingIds(), heard: app.driver.heardIds() }).toEqual({ shown: trackIds, heard: trackIds })
}

// Positions are reported four times a second, and sound takes a moment to start.
export function expectAbout (actualMs, expectedMs) {
  expect(actualMs).toBeGreaterThan(expectedMs - 400)
  expect(actualMs).toBeLessThan(expectedMs + 400)
}

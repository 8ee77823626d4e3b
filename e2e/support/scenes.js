import { eventually } from './wait'

// A file for the picker, under any name.
export const fileNamed = (name, buffer) => ({ name, buffer, mimeType: 'application/octet-stream' })

// A track's position on its own timeline, as its progress bar gives it.
export const positionMs = (app, name) => app.sliderValue(`Progress of ${name}`)

// Waits until a track has been heard for a moment, so that a recording holds none of its start.
export async function waitUntilHeard (app, name) {
  const startMs = await positionMs(app, name)
  await eventually(async () => {
    if (Math.abs(await positionMs(app, name) - startMs) < 300) throw new Error(`${name} is not playing`)
  })
}

// Steps a slider with the keyboard, which lands on exact values.
export async function pressKeys (app, sliderName, keys) {
  for (const key of keys) await app.slider(sliderName).press(key)
}

// From Track detail.
export async function goToTime (app, minutes, seconds) {
  await app.press(/^Go to a time/)
  await app.control('textbox', 'Minutes').fill(String(minutes))
  await app.control('textbox', 'Seconds').fill(String(seconds))
  await app.press('Go')
}

export const queueRows = app => app.page.getByTestId('queue-row')

export const queueNames = app => queueRows(app).getByRole('slider')
  .evaluateAll(handles => handles.map(handle => handle.getAttribute('aria-label').slice('Place of '.length)))

export async function openQueue (app, trackName) {
  await app.openTrack(trackName)
  await app.press('Open queue')
}

// From the queue editor. `totalCount` is how many files the queue is to hold afterwards.
export async function addToQueue (app, files, totalCount) {
  await app.pickFiles('Add files', files)
  await app.page.getByText(new RegExp(`^${totalCount} files · `)).waitFor({ timeout: 150000 })
}

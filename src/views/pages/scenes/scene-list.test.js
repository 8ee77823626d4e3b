/* eslint-env jest */
import { act, fireEvent, screen } from '@testing-library/react-native'

import { lifecycleActions } from '@core/lifecycle'
import { launchWithTracks, usePretendPhone } from '@test/support/app-store'
import { press, showApp } from '@test/support/show-app'

usePretendPhone()

let app

function restoreScenes (...names) {
  const scenes = names.map((name, index) => ({ ...app.document.scenes[0], id: `restored-${index}`, name }))
  return act(() => app.do(lifecycleActions.documentLoaded({ ...app.document, scenes })))
}

beforeEach(async () => {
  app = await launchWithTracks()
  await showApp(app, '/scenes')
})

test.each(['Rename', 'Delete'])('the %s dialog goes when a restore takes its scene, and does not pass to another', async action => {
  await press('Actions for Test')
  await press(`${action} Test`)
  await restoreScenes('Night')
  await press('Actions for Night')
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull()
})

test('stored scenes of one name are listed apart, and left as they are', async () => {
  await restoreScenes('Night', 'Night', 'Night 2')
  for (const name of ['Night', 'Night 2', 'Night 3']) screen.getByRole('radio', { name })
  expect(app.document.scenes.map(({ name }) => name)).toEqual(['Night', 'Night', 'Night 2'])
})

test("a scene may keep its name, but not take another's", async () => {
  await restoreScenes('Night', 'Day')
  await press('Actions for Day')
  await press('Rename Day')
  fireEvent.changeText(screen.getByLabelText('Scene name'), 'night ')
  await press('Save')
  screen.getByText('Another scene has that name.')
  fireEvent.changeText(screen.getByLabelText('Scene name'), 'DAY')
  await press('Save')
  expect(app.document.scenes.map(({ name }) => name)).toEqual(['Night', 'DAY'])
})

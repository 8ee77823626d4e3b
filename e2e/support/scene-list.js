export const openList = app => app.press(/^Switch scene: /)
export const nameField = app => app.control('textbox', 'Scene name')
export const sceneNames = app => app.page.getByTestId('scene-row').getByRole('radio').evaluateAll(rows => rows.map(row => row.getAttribute('aria-label')))

/* eslint-env jest */
// React 19 ignores propTypes. Here an element of ours whose props break them throws as it is made.

// The library's own test for an element knows only older Reacts.
jest.mock('prop-types', () => require('prop-types/factory')(require('react').isValidElement))

jest.mock('react/jsx-runtime', () => {
  const runtime = jest.requireActual('react/jsx-runtime')
  const PropTypes = require('prop-types')

  // The library only logs a failure, and only once.
  function check (type, props) {
    const { error } = console
    console.error = message => { throw new Error(message) }
    try {
      PropTypes.resetWarningCache()
      PropTypes.checkPropTypes(type.propTypes, props, 'prop', type.name)
    } finally {
      console.error = error
    }
  }

  const checked = make => (type, props, key) => {
    // `memo` keeps its component as `type`.
    for (const component of [type, type?.type]) if (component?.propTypes) check(component, props)
    return make(type, props, key)
  }
  return { ...runtime, jsx: checked(runtime.jsx), jsxs: checked(runtime.jsxs) }
})

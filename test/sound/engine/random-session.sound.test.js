/* eslint-env jest */
const { testRandomSession } = require('./random-session-case')

describe('through 400 random actions', () => testRandomSession(400))

/* eslint-env jest */
const { testRandomSession } = require('./random-session-case')

describe('through 2,000 random actions', () => testRandomSession(2000))

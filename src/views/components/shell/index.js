import { connect } from 'react-redux'

import { getLaunchStatus } from '@core/lifecycle'
import { getThemeId } from '@core/settings'
import { THEMES } from '@styles'

import Shell from './shell'

export default connect(state => ({ theme: THEMES[getThemeId(state)], status: getLaunchStatus(state) }))(Shell)

import { connect } from 'react-redux'

import { getSettings, settingsActions } from '@core/settings'
import { getHeadTracking, getMissingFeaturesNote, getMixingNote } from '@core/system'

import Preferences from './preferences'

export default connect(
  state => ({
    settings: getSettings(state),
    headTracking: getHeadTracking(state),
    mixingNote: getMixingNote(state),
    missingFeaturesNote: getMissingFeaturesNote(state)
  }),
  { onChange: settingsActions.change }
)(Preferences)

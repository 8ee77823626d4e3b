import PropTypes from 'prop-types'
import { memo, useMemo } from 'react'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'
import { bindActionCreators } from 'redux'

import { equaliserActions, getEarlierSetting, getOwnPresets } from '@core/equaliser'
import { getIsInBackground } from '@core/lifecycle'
import { getActiveTracks, getMixTrack } from '@core/tracks'
import { getIsSounding, getIsTrackSounding } from '@core/transport'

import Equaliser from './equaliser'

const commandsFor = trackId => ({
  setBands: (dbByBand, options) => equaliserActions.setBands(trackId, dbByBand, options),
  setBypassed: isBypassed => equaliserActions.setBypassed(trackId, isBypassed),
  reset: () => equaliserActions.reset(trackId),
  undo: () => equaliserActions.undo(trackId),
  copyTo: targetId => equaliserActions.copy(trackId, targetId),
  savePreset: name => equaliserActions.savePreset(trackId, name),
  renamePreset: equaliserActions.renamePreset,
  removePreset: equaliserActions.removePreset
})

function readProps (state, trackId) {
  const track = getMixTrack(state, trackId)
  const isInFront = !getIsInBackground(state)
  return track && {
    bands: track.eq,
    colour: track.color,
    isBypassed: track.eqBypassed,
    isLive: isInFront && getIsTrackSounding(state, trackId),
    isMixLive: isInFront && getIsSounding(state),
    canUndo: Boolean(getEarlierSetting(state, trackId)),
    ownPresets: getOwnPresets(state)
  }
}

function BoundEqualiser ({ trackId }) {
  const dispatch = useDispatch()
  const commands = useMemo(() => bindActionCreators(commandsFor(trackId), dispatch), [dispatch, trackId])
  const props = useSelector(state => readProps(state, trackId), shallowEqual)
  const otherTracks = useSelector(state => getActiveTracks(state).filter(({ id }) => id !== trackId), shallowEqual)
  return props && <Equaliser key={trackId} {...props} trackId={trackId} otherTracks={otherTracks} commands={commands} />
}

BoundEqualiser.propTypes = {
  trackId: PropTypes.string.isRequired
}

export default memo(BoundEqualiser)

import PropTypes from 'prop-types'
import { memo, useMemo } from 'react'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'
import { bindActionCreators } from 'redux'

import {
  equaliserActions, getCanRedo, getCanUndo, getComparedTrack, getCurrentPresetId, getOwnPresets
} from '@core/equaliser'
import { getIsInBackground } from '@core/lifecycle'
import { getActiveTrackIds, getMixTrack } from '@core/tracks'
import { getIsSounding, getIsTrackSounding } from '@core/transport'
import { getShortNames } from '@views/short-names'

import Equaliser from './equaliser'

const commandsFor = trackId => ({
  dragBands: dbByBand => equaliserActions.dragBands(trackId, dbByBand),
  stepBand: (band, steps) => equaliserActions.stepBand(trackId, band, steps),
  finishRun: () => equaliserActions.finishRun(trackId),
  setBypassed: isBypassed => equaliserActions.setBypassed(trackId, isBypassed),
  reset: () => equaliserActions.reset(trackId),
  undo: () => equaliserActions.undo(trackId),
  redo: () => equaliserActions.redo(trackId),
  copyTo: targetIds => equaliserActions.copy(trackId, targetIds),
  compare: otherId => equaliserActions.compare(trackId, otherId),
  choosePreset: preset => equaliserActions.choosePreset(trackId, preset),
  savePreset: name => equaliserActions.savePreset(trackId, name),
  renamePreset: equaliserActions.renamePreset,
  removePreset: equaliserActions.removePreset
})

function readProps (state, trackId) {
  const track = getMixTrack(state, trackId)
  const other = getComparedTrack(state, trackId)
  const isInFront = !getIsInBackground(state)
  return track && {
    track,
    other,
    otherName: other && getShortNames(state)[other.id],
    isLive: isInFront && getIsTrackSounding(state, trackId),
    isOtherLive: isInFront && getIsTrackSounding(state, other?.id),
    isMixLive: isInFront && getIsSounding(state),
    hasOthers: getActiveTrackIds(state).length > 1,
    canUndo: getCanUndo(state, trackId),
    canRedo: getCanRedo(state, trackId),
    ownPresets: getOwnPresets(state),
    presetId: getCurrentPresetId(state, trackId)
  }
}

function BoundEqualiser ({ trackId }) {
  const dispatch = useDispatch()
  const commands = useMemo(() => bindActionCreators(commandsFor(trackId), dispatch), [dispatch, trackId])
  const props = useSelector(state => readProps(state, trackId), shallowEqual)
  return props && <Equaliser key={trackId} {...props} commands={commands} />
}

BoundEqualiser.propTypes = {
  trackId: PropTypes.string.isRequired
}

export default memo(BoundEqualiser)

import { connect, shallowEqual } from 'react-redux'
import { createSelector, lruMemoize } from 'reselect'

import { getIsTrackPlayable } from '@core/queue'
import { getActiveTracks, mixTrackActions } from '@core/tracks'
import { getIsTrackSounding } from '@core/transport'

import Pad from './pad'

// Makes a function that gives back the previous list while its contents are the same.
const listKeeper = () => lruMemoize(list => list, (a, b) => a.length === b.length && a.every((item, index) => shallowEqual(item, b[index])))
const [keepLooks, keepPlaces] = [listKeeper(), listKeeper()]

const getLooks = state => keepLooks(getActiveTracks(state).map(({ id, name, color, mode }) => ({
  id,
  name,
  color,
  mode,
  isSounding: getIsTrackSounding(state, id),
  isMissing: !getIsTrackPlayable(state, id)
})))

// Kept apart from the tracks, so that a drag of a volume or an equaliser does not repaint the pad.
const getPlaces = createSelector([getActiveTracks], tracks => keepPlaces(tracks.map(({ id, x, y, distance }) => ({ id, x, y, distance }))))

const getSpots = createSelector([getPlaces], places => Object.fromEntries(places.map(({ id, ...spot }) => [id, spot])))

export default connect(
  state => ({ looks: getLooks(state), spots: getSpots(state) }),
  { onMove: mixTrackActions.edit }
)(Pad)

import { useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

// What `selector(state, trackId)` gives for the track in the route.
export default function useTrackValue (selector) {
  const { trackId } = useParams()
  return useSelector(state => selector(state, trackId))
}

// Which of a movie's sound tracks are heard. A track is `{ isDefault, group, language }`.
// The default ones are mixed, unless they are alternatives: in one group, or in different languages.
import { checkMixedTrackCount } from '../limits'
import { nullIfDamaged, refuseSilent } from '../refuse'
import { measure } from './timeline'

const areAlternatives = (first, second) => Boolean(
  (first.group && first.group === second.group) ||
  (first.language && second.language && first.language !== second.language))

// Gives a measured stream for each. If none can be played, the refusal is that of the first choice.
export async function openSoundTracks (tracks, open) {
  const chosen = []
  const failed = []
  const openWithSound = async track => {
    const stream = measure(await open(track))
    return stream.frameCount ? stream : refuseSilent()
  }
  const canStandIn = track =>
    !chosen.length || failed.some(other => other.track.isDefault && areAlternatives(other.track, track))

  const inOrder = [...tracks.filter(({ isDefault }) => isDefault), ...tracks.filter(({ isDefault }) => !isDefault)]
  for (const track of inOrder) {
    if (chosen.some(other => areAlternatives(other.track, track)) || !(track.isDefault || canStandIn(track))) continue
    const stream = await openWithSound(track).catch(error => {
      failed.push({ track, error })
      return nullIfDamaged(error)
    })
    if (stream) checkMixedTrackCount(chosen.push({ track, stream }))
  }
  if (chosen.length) return chosen.map(({ stream }) => stream)
  if (failed.length) throw failed[0].error
  return refuseSilent()
}

// Matroska and WebM.
import { ALAC_CONFIG_BYTES, alacCodec } from '../codecs/alac'
import { openDemuxer } from './demuxed'
import { openSoundTracks } from './sound-tracks'
import { inParallel } from './timeline'

async function describeSound (track) {
  const { default: isDefault, commentary, visuallyImpaired } = await track.getDisposition()
  const language = await track.getLanguageCode()
  return {
    id: track.id,
    codecId: await track.getInternalCodecId(),
    // Private to mediabunny, which gives out no configuration for ALAC.
    config: track._backing.internalTrack.codecPrivate,
    isSurround: await track.getNumberOfChannels() > 2,
    isDefault: isDefault && !commentary && !visuallyImpaired,
    language: language === 'und' ? undefined : language
  }
}

export async function openMatroska (file) {
  const { input, openSound, timePicture } = openDemuxer(file)
  const sounds = await Promise.all((await input.getAudioTracks()).map(describeSound))
  // Matroska has no groups of alternatives. A recorder writes all its tracks in one codec, so tracks
  // in several, or in surround sound, are taken for versions of a film's sound.
  const defaults = sounds.filter(({ isDefault }) => isDefault)
  const areVersions = defaults.some(({ codecId, isSurround }) => isSurround || codecId !== defaults[0].codecId)
  const tracks = sounds.map(sound => ({ ...sound, group: areVersions ? 1 : 0 }))
  const streams = await openSoundTracks(tracks, ({ id, codecId, config }) =>
    openSound(id, codecId === 'A_ALAC' ? alacCodec(config.slice(-ALAC_CONFIG_BYTES)) : null))
  const picture = await input.getPrimaryVideoTrack()
  return inParallel(streams, picture && await timePicture(picture.id))
}

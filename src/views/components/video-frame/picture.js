import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Video from 'react-native-video'

import Placeholder from '@components/placeholder'
import { openMediaUri } from '@platform/storage/media-uri'

import useFollowSound from './use-follow-sound'

// The engine owns the sound and the audio session, and a listener who falls asleep wants the screen to lock.
const PICTURE_ONLY = {
  muted: true,
  disableFocus: true,
  disableAudioSessionManagement: true,
  allowsExternalPlayback: false,
  preventsDisplaySleepDuringVideoPlayback: false
}

export default function Picture ({ path, offsetMs, speed }) {
  const playerRef = useRef()
  const [source, setSource] = useState(null)
  const [isReady, setReady] = useState(false)
  const [hasFailed, setFailed] = useState(false)
  const [startPosition] = useState(offsetMs)
  useFollowSound(playerRef, isReady && !hasFailed ? offsetMs : null, speed)

  useEffect(() => {
    const opening = openMediaUri(path)
    opening.then(({ uri }) => setSource({ uri, startPosition }), () => setFailed(true))
    return () => { opening.then(({ release }) => release(), () => {}) }
  }, [path, startPosition])

  if (hasFailed) return <Placeholder icon='video-off-outline' title='Can’t show this picture' detail='The sound plays on.' />
  return source && (
    <View style={styles.picture}>
      <Video
        {...PICTURE_ONLY}
        ref={playerRef}
        source={source}
        paused={!isReady}
        rate={speed}
        // A player that has reached its end stays still after a seek.
        repeat
        resizeMode='contain'
        shutterColor='transparent'
        onReadyForDisplay={() => setReady(true)}
        // With a codec that it lacks, a player opens the sound alone.
        onLoad={({ naturalSize }) => setFailed(!naturalSize.width)}
        onError={() => setFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  picture: { flex: 1, pointerEvents: 'none' }
})

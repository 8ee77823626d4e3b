import { StyleSheet, View } from 'react-native'

import HeldStore from '@components/held-store'
import JobStatus from '@components/job-status'
import MasterBar from '@components/master-bar'
import SoloBanner from '@components/solo-banner'
import TrackList from '@components/track-list'
import { BAR_HEIGHT } from '@styles'

// The rows over the master bar. What comes and goes does so below the rows, so that none moves under a finger.
export default function Mixer ({ isListHidden, onOpen }) {
  return (
    <>
      <View style={styles.list}>
        <HeldStore isHeld={isListHidden}><TrackList onOpen={onOpen} /></HeldStore>
      </View>
      <JobStatus />
      <SoloBanner />
      <MasterBar onOpen={onOpen} />
    </>
  )
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, flexBasis: BAR_HEIGHT.row, overflow: 'hidden' }
})

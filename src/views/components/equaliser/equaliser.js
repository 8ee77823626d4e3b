import { View } from 'react-native'

import { BUILT_IN_PRESETS, isFlat, sameBands } from '@core/equaliser'

import Graph from './graph'
import OwnPresets from './own-presets'
import Presets from './presets'
import Reuse from './reuse'
import Toolbar from './toolbar'

export default function Equaliser ({ trackId, bands, colour, isBypassed, isLive, isMixLive, canUndo, ownPresets, otherTracks, commands }) {
  const { setBands } = commands
  const isCurrent = preset => !isBypassed && sameBands(preset.eq, bands)
  return (
    <View testID='equaliser'>
      <Toolbar isBypassed={isBypassed} isMixLive={isMixLive} canReset={!isFlat(bands)} canUndo={canUndo} commands={commands} />
      <Graph trackId={trackId} bands={bands} colour={colour} isBypassed={isBypassed} isLive={isLive} onChange={setBands} />
      <Presets currentId={BUILT_IN_PRESETS.find(isCurrent)?.id} onChoose={setBands} />
      <OwnPresets ownPresets={ownPresets} isCurrent={isCurrent} commands={commands} />
      <Reuse ownPresets={ownPresets} otherTracks={otherTracks} canSave={!isFlat(bands)} commands={commands} />
    </View>
  )
}

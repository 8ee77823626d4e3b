import SceneHeader from '@components/scene-header'
import SelectedBar from '@components/selected-bar'

import Mixer from './mixer'
import PadWell from './pad-well'

// The phone's layout: the pad above the list. When the screen is shortened, the list gives way first, down to one row.
export default function Stacked ({ padBox, isFolded, foldButton, isListHidden, onOpen }) {
  return (
    <>
      <SceneHeader onOpen={onOpen} />
      {!isFolded && <PadWell initialBox={padBox} style={{ height: padBox.height, flexShrink: 1 }} />}
      <SelectedBar>{foldButton}</SelectedBar>
      <Mixer isListHidden={isListHidden} onOpen={onOpen} />
    </>
  )
}

import { memo } from 'react'

import SectionLabel from '@components/section-label'
import SwitchRow from '@components/switch-row'

function PlaybackSection ({ repeat, swapLR, hidePicture, isMono, hasVideo, onEdit }) {
  return (
    <>
      <SectionLabel>Playback</SectionLabel>
      <SwitchRow icon='repeat' title='Repeat' value={repeat} onChange={repeat => onEdit({ repeat })} />
      <SwitchRow
        icon='swap-horizontal'
        title='Swap L/R'
        detail={isMono ? 'A mono sound has no sides to swap.' : undefined}
        value={swapLR && !isMono}
        isDisabled={isMono}
        onChange={swapLR => onEdit({ swapLR })}
      />
      {hasVideo && (
        <SwitchRow icon='video-off-outline' title='Hide picture' value={hidePicture} onChange={hidePicture => onEdit({ hidePicture })} />
      )}
    </>
  )
}

export default memo(PlaybackSection)

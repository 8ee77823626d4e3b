import { memo } from 'react'

import SwitchRow from '@components/switch-row'

function TrackSwitches ({ swapLR, hidePicture, isMono, hasVideo, onEdit }) {
  return (
    <>
      <SwitchRow
        icon='swap-horizontal'
        title='Swap L/R'
        detail={isMono ? 'A mono sound has no sides to swap.' : undefined}
        value={swapLR && !isMono}
        isDisabled={isMono}
        onChange={swapLR => onEdit({ swapLR })}
      />
      {hasVideo && (
        <SwitchRow
          icon='video-off-outline'
          title='Hide picture'
          value={hidePicture}
          onChange={hidePicture => onEdit({ hidePicture })}
        />
      )}
    </>
  )
}

export default memo(TrackSwitches)

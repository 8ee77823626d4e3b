import { View } from 'react-native'

import ChoiceMark from '@components/choice-mark'
import Inset from '@components/inset'
import ListRow from '@components/list-row'
import Text from '@components/text'
import TextField from '@components/text-field'
import { EXPORT_MINUTES_RANGE, exportDurationMs, exportSizeBytes } from '@core/export'
import { FAULTS } from '@platform/system/fault'
import { formatDuration } from '@views/format'

const { min, max } = EXPORT_MINUTES_RANGE

const formatMegabytes = durationMs => `${Math.max(1, Math.round(exportSizeBytes(durationMs) / 1e6))}\u00a0MB`

function describeLongest (longestMs) {
  const isCut = exportDurationMs(null, longestMs) < longestMs
  return isCut ? `${formatDuration(longestMs)}, cut to the limit of ${max} minutes` : formatDuration(longestMs)
}

const describeFailure = ({ failure, durationMs }) => failure === FAULTS.NO_SPACE
  ? `The export needs about ${formatMegabytes(durationMs)}. Free some space, or choose a shorter length.`
  : 'The export did not finish, and no file was kept.'

function Choice ({ title, isChosen, ...props }) {
  const mark = <ChoiceMark isChosen={isChosen} />
  return <ListRow role='radio' aria-checked={isChosen} title={title} leading={mark} {...props} />
}

export default function LengthForm ({ job, length, longestMs, onSubmit }) {
  const { isCustom, minutesText, durationMs, setWantsCustom, setMinutesText } = length
  return (
    <>
      {job.state === 'failed' && <Inset><Text variant='caption' tone='danger'>{describeFailure(job)}</Text></Inset>}
      <View role='radiogroup' aria-label='Length'>
        <Choice
          title='Longest non-repeating track'
          detail={longestMs === null ? undefined : describeLongest(longestMs)}
          isChosen={!isCustom}
          isDisabled={longestMs === null}
          onPress={() => setWantsCustom(false)}
        />
        <Choice
          title='Custom length'
          detail={`${min} to ${max} minutes`}
          isChosen={isCustom}
          onPress={() => setWantsCustom(true)}
        />
      </View>
      <Inset>
        {isCustom && (
          <TextField
            label='Length in minutes'
            unit='min'
            inputMode='numeric'
            selectTextOnFocus
            value={minutesText}
            error={durationMs === null ? `Enter a whole number from ${min} to ${max}` : undefined}
            onChangeText={setMinutesText}
            onSubmitEditing={onSubmit}
          />
        )}
        <Text variant='caption' tone='muted'>
          {longestMs === null && 'Every track repeats, so choose a length. '}
          Tracks play from their start.
          {durationMs !== null && ` The m4a takes about ${formatMegabytes(durationMs)}.`}
        </Text>
      </Inset>
    </>
  )
}

import Button from '@components/button'
import Placeholder from '@components/placeholder'
import { fileNameOf } from '@core/transfer'
import Sheet from '@layouts/sheet'
import { SHARE_VERB } from '@platform/system/share'
import { formatDuration } from '@views/format'
import useGoBack from '@views/use-go-back'

import ExportProgress from './export-progress'
import LengthForm from './length-form'
import useLength from './use-length'

export default function ExportSheet ({ job, longestMs, canExport, skipsFiles, onStart, onCancel, onShare, onClear }) {
  const leave = useGoBack()
  const length = useLength(longestMs)
  const start = () => onStart(length.minutes)

  // An export that is under way goes on.
  function close () {
    onClear()
    leave()
  }
  const sheet = (content, footer) => <Sheet title='Export mix' footer={footer} onClose={close}>{content}</Sheet>

  if (job.state === 'rendering') return sheet(<ExportProgress job={job} />, <Button title='Cancel' onPress={() => onCancel()} />)
  if (job.state === 'done') {
    return sheet(
      <Placeholder icon='check-circle-outline' title='Your mix is ready' detail={`${fileNameOf(job.outputPath)} · ${formatDuration(job.durationMs)}`} />,
      <>
        <Button kind='primary' title={`${SHARE_VERB} again`} onPress={() => onShare()} />
        <Button title='New export' onPress={() => onClear()} />
      </>
    )
  }
  if (!canExport) return sheet(<Placeholder icon='volume-off' title='Nothing to export' detail='This scene has no sound that can be played. Add one first.' />)
  return sheet(
    <LengthForm job={job} length={length} longestMs={longestMs} skipsFiles={skipsFiles} onSubmit={start} />,
    <Button kind='primary' title='Export' isDisabled={length.durationMs === null} onPress={start} />
  )
}

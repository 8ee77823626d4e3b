import Button from '@components/button'
import Placeholder from '@components/placeholder'
import { fileNameOf } from '@core/transfer'
import Sheet from '@layouts/sheet'
import { SHARE_VERB } from '@platform/system/share'
import { formatDuration } from '@views/format'
import useGoBack from '@views/use-go-back'

import ExportProgress from './export-progress'
import LeftOut from './left-out'
import LengthForm from './length-form'
import useLength from './use-length'

const SILENCE_WORDS = {
  'no-tracks': { title: 'Nothing to export', detail: 'This scene has no sound that can be played. Add one first.' },
  'master-volume': { title: 'The export would be silent', detail: 'The master volume is at 0%. Turn it up first.' },
  'track-volumes': { title: 'The export would be silent', detail: 'Every track in the mix is at 0%. Turn one up first.' }
}

export default function ExportSheet ({
  job, longestMs, silenceCause, pausedNames, skipsFiles, onStart, onCancel, onShare, onClear
}) {
  const leave = useGoBack()
  const length = useLength(longestMs)
  const start = () => onStart(length.minutes)

  // An export that is under way goes on.
  function close () {
    onClear()
    leave()
  }
  const sheet = (content, footer) => <Sheet title='Export mix' footer={footer} onClose={close}>{content}</Sheet>

  if (job.state === 'rendering') {
    return sheet(<ExportProgress job={job} />, <Button title='Cancel' onPress={() => onCancel()} />)
  }
  if (job.state === 'done') {
    const detail = `${fileNameOf(job.outputPath)} · ${formatDuration(job.durationMs)}`
    return sheet(
      <Placeholder icon='check-circle-outline' title='Your mix is ready' detail={detail} />,
      <>
        <Button kind='primary' title={`${SHARE_VERB} again`} onPress={() => onShare()} />
        <Button title='New export' onPress={() => onClear()} />
      </>
    )
  }
  if (silenceCause) return sheet(<Placeholder icon='volume-off' {...SILENCE_WORDS[silenceCause]} />)
  return sheet(
    <>
      <LengthForm job={job} length={length} longestMs={longestMs} onSubmit={start} />
      <LeftOut pausedNames={pausedNames} skipsFiles={skipsFiles} />
    </>,
    <Button kind='primary' title='Export' isDisabled={length.durationMs === null} onPress={start} />
  )
}

import { useState } from 'react'

import Button from '@components/button'
import Inset from '@components/inset'
import Segmented from '@components/segmented'
import SliderRow from '@components/slider-row'
import Text from '@components/text'
import TextField from '@components/text-field'
import {
  SLEEP_FADE_SEC_RANGE, SLEEP_MINUTES_RANGE, SLEEP_PRESETS_MINUTES, SLEEP_RULES, SleepTimer
} from '@core/sleep-timer'
import { cleanFields } from '@core/utils'
import Sheet from '@layouts/sheet'
import { formatCount } from '@views/format'
import useGoBack from '@views/use-go-back'

import Countdown from './countdown'

const CUSTOM = 'custom'
const DEFAULT_MINUTES = 30
const CHOICES = [
  ...SLEEP_PRESETS_MINUTES.map(minutes =>
    ({ value: minutes, title: String(minutes), label: formatCount(minutes, 'minute') })),
  { value: CUSTOM, title: 'Custom' }
]
const MINUTES_RULE = `a whole number from ${SLEEP_MINUTES_RANGE.min} to ${SLEEP_MINUTES_RANGE.max}`

export default function TimerSheet ({ timer, lastMinutes, onStart, onCancel }) {
  const leave = useGoBack()
  const offered = lastMinutes ?? DEFAULT_MINUTES
  const [choice, setChoice] = useState(SLEEP_PRESETS_MINUTES.includes(offered) ? offered : CUSTOM)
  const [minutesText, setMinutesText] = useState(String(offered))
  const [fadeSec, setFadeSec] = useState(timer.fadeSec)
  const minutes = choice === CUSTOM ? Number(minutesText) : choice
  const isValid = cleanFields(SLEEP_RULES, { minutes }).minutes === minutes
  const isRunning = timer.state !== 'idle'

  function start () {
    if (!isValid) return
    onStart(minutes, fadeSec)
    leave()
  }
  function cancel () {
    onCancel()
    leave()
  }
  const footer = (
    <Button kind='primary' title={isRunning ? 'Restart timer' : 'Start timer'} isDisabled={!isValid} onPress={start} />
  )

  return (
    <Sheet title='Sleep timer' footer={footer}>
      {isRunning && <Countdown timer={timer} onCancel={cancel} />}
      <Inset>
        <Text aria-hidden>Minutes</Text>
        <Segmented label='Length' options={CHOICES} value={choice} onChange={setChoice} />
        {choice === CUSTOM && (
          <TextField
            selectTextOnFocus
            label='Custom length'
            unit='min'
            inputMode='numeric'
            hint={`Use ${MINUTES_RULE}.`}
            value={minutesText}
            error={isValid ? undefined : `Enter ${MINUTES_RULE}.`}
            onChangeText={setMinutesText}
            onSubmitEditing={start}
          />
        )}
      </Inset>
      <SliderRow
        title='Fade length'
        {...SLEEP_FADE_SEC_RANGE}
        keyStep={5}
        detent={SleepTimer().fadeSec}
        value={fadeSec}
        shownValue={`${fadeSec} s`}
        valueText={formatCount(fadeSec, 'second')}
        onChange={setFadeSec}
      />
      <Inset>
        <Text variant='caption' tone='muted'>
          {isValid && fadeSec > minutes * 60
            ? 'That is longer than the timer, so the mix fades all the way through.'
            : 'The mix fades out and pauses. Your volumes stay as they are.'}
        </Text>
      </Inset>
    </Sheet>
  )
}

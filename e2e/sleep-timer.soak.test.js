/* eslint-env jest */
import { tone, useWavs } from '@test/support/signals'

import { useApp } from './support'
import { expectMinuteTimer } from './support/sleep-timer'

const openApp = useApp()
const writeWav = useWavs()

test('a 1 minute timer keeps time over its whole minute', async () => {
  await expectMinuteTimer(await openApp({ tracks: [{ name: 'Hum', files: [writeWav(tone(400, 180))] }] }), 0)
})

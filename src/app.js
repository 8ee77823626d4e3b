import { createAppStore } from '@core/store'
import { AudioEngine } from '@engine'
import Root from '@views/root'

// Outside any component: on Android the sound goes on after the screen has been closed.
const engine = new AudioEngine()
const store = createAppStore({ engine })

export default function App () {
  return <Root store={store} meters={engine.meters} />
}

import birds from '@assets/samples/birds.m4a'
import campfire from '@assets/samples/campfire.m4a'
import rain from '@assets/samples/rain.m4a'
import stream from '@assets/samples/stream.m4a'

const URLS = { birds, campfire, rain, stream }

// For `copyIntoStorage`.
export const sampleSource = id => ({ name: `${id}.m4a`, open: async () => (await fetch(URLS[id])).blob() })

// A page has no folder that the picker can open.
export async function copySamplesForPicker () {}

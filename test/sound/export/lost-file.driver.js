import { SAMPLE_RATE_HZ } from '@engine/constants'
import { renderMix } from '@engine/export/render-mix'
import { probeFile } from '@engine/reader'
import { SOUND_DEFAULTS } from '@engine/track-fields'
import { removeFile } from '@platform/storage/files'

const trackOf = async path => ({ ...SOUND_DEFAULTS, id: path, repeat: true, files: [{ id: path, path, ...await probeFile(path) }] })

// Deletes the last file once the first block is out, and gives the failure.
export async function renderLosingLast (paths) {
  const scene = { masterVolume: 1, tracks: await Promise.all(paths.map(trackOf)) }
  return renderMix(scene, 120 * SAMPLE_RATE_HZ, { onBlock: () => removeFile(paths.at(-1)) })
    .catch(({ code, path }) => ({ code, path }))
}

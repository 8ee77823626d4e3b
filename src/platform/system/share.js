import { fileHandle } from '../storage/files'

export const SHARE_VERB = 'Download'

// Starts a download under the file's own name. The browser goes on reading the file after this resolves.
export async function shareFile (path, type) {
  const file = await (await fileHandle(path)).getFile()
  const href = URL.createObjectURL(new Blob([file], { type }))
  Object.assign(document.createElement('a'), { href, download: file.name }).click()
  URL.revokeObjectURL(href)
}

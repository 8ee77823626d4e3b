import { fault, FAULTS } from './fault'

// Resolves with `sources` for `copyIntoStorage`, or rejects with CANCELLED. The browser itself remembers the folder.
// No file is greyed out, since formats are judged by content.
export const pickFiles = () => new Promise((resolve, reject) => {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true, hidden: true })

  input.addEventListener('change', () => {
    input.remove()
    // Asks the browser not to evict the listener's files when the disk runs low.
    navigator.storage.persist()
    const sources = [...input.files].map(file => ({ name: file.name, sizeBytes: file.size, open: async () => file }))
    resolve({ sources, folder: null })
  })
  input.addEventListener('cancel', () => {
    input.remove()
    reject(fault(FAULTS.CANCELLED, 'No file was picked'))
  })
  // Safari sends no events to an input outside the document.
  document.body.append(input)
  input.click()
})

export function releaseFiles () {}

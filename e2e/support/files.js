import fs from 'fs'
import path from 'path'

// Gives a temporary file the name that the picker is to show. By path, a large file reaches the page far sooner than as bytes.
export function renamed (name, file) {
  const target = path.join(fs.mkdtempSync(`${file}-`), name)
  fs.renameSync(file, target)
  return target
}

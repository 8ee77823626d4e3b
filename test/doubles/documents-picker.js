// @react-native-documents/picker. Tests say through `picker` what the listener chooses next; otherwise they cancel.
const fs = require('fs')
const path = require('path')
const { pathToFileURL } = require('url')

const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' }
const answers = []

const picker = {
  // The options of each call, and the addresses that have not been given back.
  requests: [],
  lentUris: new Set(),
  // Each is a path, or what the library resolves with for a file.
  choose (files) { answers.push(files) },
  fail (error) { answers.push(error) },
  reset () {
    answers.length = picker.requests.length = 0
    picker.lentUris.clear()
  }
}

const describe = file =>
  typeof file === 'string' ? { uri: pathToFileURL(file).href, name: path.basename(file), size: fs.statSync(file).size } : file

module.exports = {
  picker,
  errorCodes,

  async pick (options) {
    picker.requests.push(options)
    const answer = answers.shift() ?? Object.assign(new Error('user canceled the document picker'), { code: errorCodes.OPERATION_CANCELED })
    if (!Array.isArray(answer)) throw answer
    const files = answer.map(describe)
    files.forEach(({ uri }) => picker.lentUris.add(uri))
    return files
  },

  async releaseSecureAccess (uris) {
    uris.forEach(uri => picker.lentUris.delete(uri))
    return null
  }
}

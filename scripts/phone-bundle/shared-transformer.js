// Metro compiles each file once for each platform, though only those that name `Platform` come out differently.
// The check's second bundle takes the others from its first, by way of the folder in COMPILED_FOLDER.
const { createHash } = require('crypto')
const fs = require('fs')
const path = require('path')
const worker = require('metro-transform-worker')

async function transform (config, root, file, source, options) {
  const compile = () => worker.transform(config, root, file, source, options)
  if (options.type === 'asset' || /\bPlatform\b/.test(source)) return compile()

  const kept = path.join(process.env.COMPILED_FOLDER, createHash('sha1').update(file + options.type).digest('hex'))
  if (!fs.existsSync(kept)) fs.writeFileSync(kept, JSON.stringify(await compile()))
  return JSON.parse(fs.readFileSync(kept, 'utf8'))
}

module.exports = { ...worker, transform }

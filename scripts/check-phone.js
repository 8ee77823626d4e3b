// As much of a release build as needs no phone SDK: autolinking, both bundles, and their compilation for Hermes.
const { execFileSync } = require('child_process')
const fs = require('fs')
const os = require('os')
const path = require('path')
const { inspectBundle } = require('./phone-bundle/inspect')

const ROOT = path.resolve(__dirname, '..')
const HERMESC = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' }[process.platform]

const run = (program, args) => execFileSync(program, args, { cwd: ROOT, encoding: 'utf8', maxBuffer: 2 ** 26, stdio: 'pipe' })
const reactNative = (...args) => run(process.execPath, ['node_modules/react-native/cli.js', ...args])

function checkPlatform (platform, folder, { project, dependencies }) {
  const bundle = path.join(folder, `${platform}.js`)
  reactNative('bundle', '--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js',
    '--config', require.resolve('./phone-bundle/metro.config'), '--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`)
  // Optimising takes a minute, and it is the parser that refuses code.
  run(path.join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC), ['-O0', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle])

  const faults = inspectBundle(JSON.parse(fs.readFileSync(`${bundle}.map`, 'utf8')))
  if (!project[platform]) faults.push(`React Native finds no project in ${platform}/`)
  const linkedCount = Object.values(dependencies).filter(({ platforms }) => platforms[platform]).length
  console.log(`${platform}: ${(fs.statSync(`${bundle}.hbc`).size / 1e6).toFixed(1)} MB of unoptimised bytecode, ${linkedCount} native libraries`)
  faults.forEach(fault => console.error(`  ${fault}`))
  if (faults.length) process.exitCode = 1
}

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'mixer-bundles-'))
process.env.COMPILED_FOLDER = folder
try {
  const config = JSON.parse(reactNative('config'))
  for (const platform of ['ios', 'android']) checkPlatform(platform, folder, config)
} catch (error) {
  console.error(error.stdout ?? '', error.message)
  process.exitCode = 1
} finally {
  fs.rmSync(folder, { recursive: true })
}

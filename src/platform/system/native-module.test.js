/* eslint-env jest */
// No compiler here sees both sides of the native module, so its names are held equal by reading the sources.
import fs from 'fs'
import path from 'path'

const ROOT = path.resolve(__dirname, '../../..')
const KOTLIN = 'android/app/src/main/java/org/example/mixer/system'

// What JavaScript uses on one system only.
const ONLY = {
  ios: ['startHeadYaw', 'stopHeadYaw', 'headYaw', 'earphonesChanged'],
  android: ['becomingNoisy', 'windowClosed']
}

const read = file => fs.readFileSync(path.resolve(ROOT, file), 'utf8')
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, ...groups]) => groups)
const names = (text, pattern) => [...new Set(matches(text, pattern).flat())].sort()
const count = (text, pattern) => text.match(pattern)?.length ?? 0
const usedOn = (os, all) => all.filter(name => !ONLY[os === 'ios' ? 'android' : 'ios'].includes(name))

const PLATFORM = path.join(ROOT, 'src/platform')
const javaScript = fs.readdirSync(PLATFORM, { recursive: true })
  .filter(name => name.endsWith('.native.js'))
  .map(name => read(path.join(PLATFORM, name)))
  .join('')
const objectiveC = read('ios/Mixer/MixerSystem.m')
const kotlin = read(`${KOTLIN}/MixerSystemModule.kt`)

const calledMethods = names(javaScript, /(?:nativeModule\(\)\??|\bsystem)\.(\w+)\(/g)
const watchedEvents = names(javaScript, /watchNativeEvent\('(\w+)'/g)

const standIn = Object.fromEntries(matches(read('test/doubles/mixer-system.js'), /^ {4}(async )?(\w+) \((.*?)\) \{/gm)
  .map(([isAsync, name, rest]) => [name, { argumentCount: count(rest, /\w+/g), isAsync: Boolean(isAsync) }]))

const NATIVE = {
  ios: {
    name: objectiveC.match(/RCT_EXPORT_MODULE\((\w+)\)/)[1],
    events: names(objectiveC, /emit:@"(\w+)"/g),
    methods: matches(objectiveC, /RCT_EXPORT_METHOD\((\w+)([^{]*)/g).map(([name, rest]) =>
      [name, { argumentCount: count(rest, /:\((?!RCTPromise)/g), isAsync: rest.includes('RCTPromiseResolveBlock') }])
  },
  android: {
    name: kotlin.match(/NAME = "(\w+)"/)[1],
    events: names(kotlin, /emit\("(\w+)"\)/g),
    methods: matches(kotlin, /@ReactMethod\s+fun (?!\w+Listener)(\w+)\((.*)\)/g).map(([name, rest]) =>
      [name, { argumentCount: count(rest, /: (?!Promise)/g), isAsync: rest.includes(': Promise') }])
  }
}

describe.each(Object.entries(NATIVE))('on %s', (os, native) => {
  test('the module has the name that JavaScript asks for', () => {
    expect(names(javaScript, /NativeModules\.(\w+)/g)).toEqual([native.name])
  })

  test('it has exactly the methods that JavaScript calls, shaped as in the stand-in', () => {
    expect(Object.fromEntries(native.methods)).toEqual(
      Object.fromEntries(usedOn(os, calledMethods).map(name => [name, standIn[name]]))
    )
  })

  test('it sends exactly the events that JavaScript watches', () => {
    expect(native.events).toEqual(usedOn(os, watchedEvents))
  })
})

test('iOS declares each event that it sends', () => {
  expect(names(objectiveC.match(/supportedEvents\s*\{([^}]*)/)[1], /"(\w+)"/g)).toEqual(NATIVE.ios.events)
})

test('iOS asks whether the connection-status methods exist wherever it calls one', () => {
  const [guard] = objectiveC.match(/- \(BOOL\)canWatchConnection[^}]*/)
  const rest = objectiveC.replace(guard, '')
  const callers = rest.split(/^\}$/m).filter(method => /ConnectionStatus/.test(method))

  expect(names(guard, /@selector\((\w+)\)/g)).toEqual(names(rest, /(\w+ConnectionStatus\w+)/g))
  for (const method of callers) expect(method.split('ConnectionStatus')[0]).toContain('[self canWatchConnection]')
})

test('Android starts the headless task that JavaScript registers', () => {
  expect(names(read(`${KOTLIN}/KeepAlive.kt`), /taskKey = "(\w+)"/g)).toEqual([
    javaScript.match(/registerHeadlessTask\('(\w+)'/)[1]
  ])
})

test('both projects name the app as JavaScript registers it', () => {
  const { name } = JSON.parse(read('app.json'))
  expect(read('ios/Mixer/AppDelegate.swift')).toContain(`withModuleName: "${name}"`)
  expect(read(`${KOTLIN}/../MainActivity.kt`)).toContain(`getMainComponentName(): String = "${name}"`)
})

test('both projects refer to fonts and samples that exist', () => {
  const inXcode = names(read('ios/Mixer.xcodeproj/project.pbxproj'), /path = "?\.\.\/([^";]+)/g)
  const inGradle = names(read('android/app/build.gradle'), /from\("\$packages\/([^"]+)/g).map(
    file => `node_modules/@expo-google-fonts/${file}`
  )
  const samples = fs.readdirSync(path.join(ROOT, 'assets/samples')).filter(name => name.endsWith('.m4a'))

  expect(inXcode).toEqual([...samples.map(name => `assets/samples/${name}`), ...inGradle].sort())
  expect(inGradle.filter(file => fs.existsSync(path.join(ROOT, file)))).toHaveLength(3)
  expect(names(read('ios/Mixer/Info.plist'), /(\w+\.ttf)/g)).toEqual(
    ['MaterialDesignIcons.ttf', ...inGradle.map(file => path.basename(file))].sort()
  )
})

// What ships inside the npm packages, or comes with their native builds, and has no package of its own.
// Each is [name, SPDX id of its licence, copyright holders].
const META = 'Meta Platforms, Inc. and affiliates'

const BY_LICENCE_ID = [
  // With react-native-audio-api, and the browser's AAC encoder and Vorbis decoder
  ['FFmpeg', 'LGPL-2.1-or-later', 'the FFmpeg developers'],
  ['libogg, libvorbis, opusfile', 'BSD-3-Clause', 'Xiph.Org Foundation and contributors'],
  ['libopus', 'BSD-3-Clause', 'Xiph.Org Foundation, Skype Limited and contributors'],
  ['miniaudio', 'MIT-0', 'David Reid'],
  ['r8brain-free-src', 'MIT', 'Aleksey Vaneev; its FFT, Takuya Ooura'],
  ['cpp-base64', 'Zlib', 'René Nyffenegger'],
  ['concurrentqueue', 'BSD-2-Clause', 'Cameron Desrochers'],
  ['Oboe', 'Apache-2.0', 'The Android Open Source Project'],
  ['OpenSSL', 'Apache-2.0', 'The OpenSSL Project Authors'],

  // With Skia and CanvasKit
  ['Skia', 'BSD-3-Clause', 'Google Inc.'],
  ['FreeType', 'FTL', 'The FreeType Project'],
  ['HarfBuzz', 'MIT-Modern-Variant', 'Google, Inc., Behdad Esfahbod and others'],
  ['ICU', 'Unicode-3.0', 'Unicode, Inc.'],
  ['libgrapheme', 'ISC', 'Laslo Hunhold'],
  ['libjpeg-turbo', 'IJG', 'the Independent JPEG Group, D. R. Commander and others'],
  ['libpng', 'libpng-2.0', 'The PNG Reference Library Authors'],
  ['libwebp', 'BSD-3-Clause', 'Google Inc.'],
  ['Brotli', 'MIT', 'the Brotli Authors'],
  ['Expat', 'MIT', 'Thai Open Source Software Center Ltd, Clark Cooper and the Expat maintainers'],
  ['Wuffs', 'Apache-2.0', 'The Wuffs Authors'],
  ['zlib', 'Zlib', 'Jean-loup Gailly and Mark Adler'],

  // With React Native
  ['Hermes, Yoga, Fresco', 'MIT', META],
  ['Folly, fbjni, SoLoader', 'Apache-2.0', META],
  ['SocketRocket', 'BSD-3-Clause', 'Facebook, Inc.'],
  ['Boost', 'BSL-1.0', 'the Boost authors'],
  ['double-conversion', 'BSD-3-Clause', 'the V8 project authors'],
  ['fast_float', 'MIT', 'The fast_float authors'],
  ['fmt', 'MIT', 'Victor Zverovich and contributors'],
  ['glog', 'BSD-3-Clause', 'Google Inc.'],
  ['AndroidX, Media3', 'Apache-2.0', 'The Android Open Source Project'],
  ['Kotlin', 'Apache-2.0', 'JetBrains s.r.o. and contributors'],
  ['OkHttp, Okio', 'Apache-2.0', 'Square, Inc.'],

  // With react-native-zip-archive
  ['Zip4j', 'Apache-2.0', 'Srikanth Reddy Lingala'],
  ['SSZipArchive', 'MIT', 'Sam Soffes and ZipArchive'],
  ['minizip', 'Zlib', 'Nathan Moinvaziri and Gilles Vollant'],

  ['Material Design Icons', 'Apache-2.0', 'Pictogrammers']
]

const AUDIO_CORE = 'react-native-audio-api/common/cpp/audioapi'

// Each is [name, the file in node_modules that holds its licence]. In source code, that is the first comment.
const BY_FILE = [
  ['Roboto', '@expo-google-fonts/roboto/LICENSE_FONT'],
  ['Roboto Mono', '@expo-google-fonts/roboto-mono/LICENSE_FONT'],
  ['PFFFT', `${AUDIO_CORE}/libs/pffft/pffft.h`],
  ['Web Audio vector maths', `${AUDIO_CORE}/dsp/VectorMath.cpp`],
  ['Web Audio biquad filter', `${AUDIO_CORE}/core/effects/BiquadFilterNode.cpp`],
  ['Web Audio IIR filter', `${AUDIO_CORE}/core/effects/IIRFilterNode.cpp`],
  ['Web Audio periodic wave', `${AUDIO_CORE}/core/effects/PeriodicWave.cpp`]
]

module.exports = { BY_FILE, BY_LICENCE_ID }

const crypto = require('crypto')
const path = require('path')
const HtmlWebpackPlugin = require('html-webpack-plugin')
const TerserPlugin = require('terser-webpack-plugin')
const webpack = require('webpack')

const babel = require('../babel.config')

const ROOT = path.resolve(__dirname, '..')
const OUTPUT_FOLDER = path.resolve(ROOT, process.env.BUILD_DIR ?? 'dist')
// Inside node_modules, so that a reinstall clears it: webpack does not notice a patch to a library.
const CACHE_FOLDER = path.join(ROOT, 'node_modules/.cache')
const IS_MINIFIED = !process.env.FAST_BUILD
const WORKLET = 'queue-worklet'

// These are published with JSX or with worklets still to be compiled.
const UNCOMPILED_LIBRARIES = /node_modules[\\/](react-native-(reanimated|worklets|gesture-handler|ui-lib|draggable-flatlist|circular-progress|redash)|uilib-native|@shopify[\\/]react-native-skia)[\\/]/

module.exports = (env, { mode }) => ({
  context: ROOT,
  entry: {
    main: './web/index.js',
    // An AudioWorklet can load no further chunks, and has no document to work out a public path from.
    [WORKLET]: { import: './src/platform/audio/queue-worklet.js', filename: '[name].js', chunkLoading: false, publicPath: '' }
  },
  output: { path: OUTPUT_FOLDER, filename: '[name].[contenthash:8].js', publicPath: '', clean: true },
  devtool: false,
  performance: false,
  stats: 'errors-warnings',
  // Webpack's cache has no lock, so builds into different folders keep one each.
  cache: {
    type: 'filesystem',
    cacheDirectory: path.join(CACHE_FOLDER, 'webpack'),
    name: `${mode}-${crypto.createHash('sha256').update(OUTPUT_FOLDER).digest('hex').slice(0, 8)}`,
    buildDependencies: { config: [__filename] }
  },
  // Webpack's own minifier miscompiles react-router, and Terser's is slow.
  optimization: {
    minimize: IS_MINIFIED && mode === 'production',
    minimizer: [new TerserPlugin({ minify: TerserPlugin.esbuildMinify })]
  },
  // Both ask for optional native packages that are not installed.
  ignoreWarnings: [{ module: /node_modules[\\/]react-native-(ui-lib|svg)[\\/]/ }],
  // No live reload: its client would be added to the worklet too, and a reload would stop the sound.
  devServer: {
    host: '127.0.0.1',
    port: process.env.PORT ?? 'auto',
    client: false,
    hot: false,
    liveReload: false,
    webSocketServer: false,
    static: false,
    onListening: ({ server, middleware }) => middleware.waitUntilValid(() => {
      console.log(`Open http://127.0.0.1:${server.address().port}/`)
    })
  },
  resolve: {
    extensions: ['.web.js', '.js', '.json'],
    alias: { 'react-native$': path.join(ROOT, 'web/react-native.js') },
    fallback: { fs: false, path: false }
  },
  module: {
    rules: [
      { test: /\.js$/, resolve: { fullySpecified: false } },
      {
        test: /\.js$/,
        include: [path.join(ROOT, 'src'), path.join(ROOT, 'web'), UNCOMPILED_LIBRARIES],
        loader: 'babel-loader',
        options: {
          configFile: false,
          babelrc: false,
          cacheDirectory: path.join(CACHE_FOLDER, 'babel'),
          cacheCompression: false,
          envName: mode,
          sourceType: 'unambiguous',
          // The Hermes profile keeps classes native, as an AudioWorkletProcessor must be.
          presets: [[babel.presets[0], { disableImportExportTransform: true, unstable_transformProfile: 'hermes-stable' }]],
          plugins: babel.plugins
        }
      },
      { test: /\.(m4a|png|ttf|wasm)$/, type: 'asset/resource' }
    ]
  },
  plugins: [
    new HtmlWebpackPlugin({ template: 'web/index.html', chunks: ['main'] }),
    // Left alone, zip.js's `import.meta.url` would become the path of the folder that it was built in.
    new webpack.DefinePlugin({ __DEV__: mode !== 'production', 'import.meta.url': 'self.location.href' })
  ]
})

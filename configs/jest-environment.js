// Jest loads every module afresh for each test file. These two take seconds, so each worker loads them once.
const { TestEnvironment } = require('jest-environment-node')

let canvasKit

module.exports = class extends TestEnvironment {
  constructor (config, context) {
    super(config, context)
    this.drawsViews = config.projectConfig.testEnvironmentOptions.drawsViews
  }

  async setup () {
    await super.setup()
    this.global.loadPlaywright = () => require('playwright-core')
    if (this.drawsViews) this.global.CanvasKit = await (canvasKit ??= require('canvaskit-wasm/bin/full/canvaskit')())
  }
}

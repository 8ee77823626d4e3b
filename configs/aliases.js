const path = require('path')

const folders = {
  '@assets': 'assets',
  '@components': 'src/views/components',
  '@core': 'src/core',
  '@engine': 'src/engine',
  '@layouts': 'src/views/layouts',
  '@pages': 'src/views/pages',
  '@platform': 'src/platform',
  '@styles': 'src/styles',
  '@test': 'test',
  '@views': 'src/views'
}

module.exports = Object.fromEntries(
  Object.entries(folders).map(([alias, folder]) => [alias, path.resolve(__dirname, '..', folder)])
)

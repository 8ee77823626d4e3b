import fs from 'fs'
import http from 'http'
import path from 'path'

const BUILD_FOLDER = path.resolve(__dirname, '../..', process.env.BUILD_DIR ?? 'dist')
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.wasm': 'application/wasm' }
// A page of the app's origin without the app, from which a test can fill the storage.
const SEED_PAGE = '<link rel="icon" href="data:,"><input type="file" multiple>'

// Serves the production build on a free loopback port.
export async function serveBuild () {
  if (!fs.existsSync(path.join(BUILD_FOLDER, 'index.html'))) throw new Error('There is no build: run `npm run build` first')

  const server = http.createServer((request, response) => {
    const name = path.basename(new URL(request.url, 'http://localhost').pathname) || 'index.html'
    if (name === 'seed') return response.writeHead(200, { 'content-type': 'text/html' }).end(SEED_PAGE)
    fs.readFile(path.join(BUILD_FOLDER, name), (error, body) => {
      response.writeHead(error ? 404 : 200, { 'content-type': CONTENT_TYPES[path.extname(name)] ?? 'application/octet-stream' })
      response.end(body)
    })
  })
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve))

  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close: () => new Promise(resolve => server.close(resolve).closeAllConnections())
  }
}

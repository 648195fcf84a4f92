import fs from 'node:fs'
import path from 'node:path'
import { http, HttpResponse } from 'msw'
import { setupServer } from 'msw/native'

import {
  buildUpstreamFiles,
  TEST_SOURCES,
  writeUpstreamFiles
} from '../../dev/testing/referenceFixtures'
import { createTemporaryDirectory } from '../createTemporaryDirectory'
import { buildReference } from './buildReference'

const server = setupServer()
let directory
let outputDirectory

function runBuild(options) {
  const cacheDirectory = path.join(directory, 'cache')
  return buildReference({ outputDirectory, cacheDirectory, sources: TEST_SOURCES, ...options })
}

function serveFiles(getResponse = (bytes) => new HttpResponse(bytes)) {
  const files = buildUpstreamFiles()
  const resolver = jest.fn(({ params }) => getResponse(files[params.fileName], params.fileName))
  server.use(http.get('https://upstream.invalid/:fileName', resolver))
  return resolver
}

function readManifest() {
  return JSON.parse(fs.readFileSync(path.join(outputDirectory, 'version.json')))
}

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }))
afterAll(() => server.close())

beforeEach(() => {
  directory = createTemporaryDirectory()
  outputDirectory = path.join(directory, 'output')
})

afterEach(() => {
  server.resetHandlers()
  fs.rmSync(directory, { recursive: true })
})

describe('without options', () => {
  it('writes only the database and its version', async () => {
    await runBuild()
    expect(fs.readdirSync(outputDirectory)).toEqual(['reference.sqlite', 'version.json'])
  })

  it('builds the offline stage without a request', async () => {
    const resolver = serveFiles()
    await runBuild()
    expect([readManifest().stage, resolver.mock.calls.length]).toEqual(['offline', 0])
  })

  it('keeps an up-to-date full file', async () => {
    writeUpstreamFiles(directory)
    await runBuild({ sourceDirectory: directory })
    expect((await runBuild()).stage).toBe('full')
  })

  it('rebuilds a file of other inputs, with a version that depends only on content', async () => {
    const { version } = await runBuild()
    fs.writeFileSync(path.join(outputDirectory, 'version.json'), '{ "inputHash": "outdated" }')
    expect((await runBuild()).version).toBe(version)
  })
})

describe('with sourceDirectory', () => {
  it('names a missing file', async () => {
    await expect(runBuild({ sourceDirectory: directory })).rejects.toThrow(
      /Cannot read .*indexedDB\.zip: ENOENT/
    )
  })

  it('rejects a zip with another checksum than the pinned one', async () => {
    writeUpstreamFiles(directory)
    await expect(buildReference({ outputDirectory, sourceDirectory: directory })).rejects.toThrow(
      /SHA-256 is \w{64}, expected d7382ef0/
    )
  })
})

describe('with download', () => {
  it('replaces an offline file with the full stage', async () => {
    serveFiles()
    await runBuild()
    await runBuild({ download: true })
    expect(readManifest().stage).toBe('full')
  })

  it('downloads each source once', async () => {
    const resolver = serveFiles()
    await runBuild({ download: true })
    fs.rmSync(outputDirectory, { recursive: true })
    await runBuild({ download: true })
    expect(resolver).toHaveBeenCalledTimes(2)
  })

  it('names the URL and the HTTP status of a refused download', async () => {
    serveFiles(() => new HttpResponse(null, { status: 404 }))
    await expect(runBuild({ download: true })).rejects.toThrow(
      'Cannot download https://upstream.invalid/indexedDB.zip: HTTP status 404'
    )
  })

  it('suggests --source-directory after a network error', async () => {
    serveFiles(() => HttpResponse.error())
    await expect(runBuild({ download: true })).rejects.toThrow('--source-directory DIR')
  })

  it('keeps the previous file after a failure', async () => {
    serveFiles(() => HttpResponse.error())
    const { version } = await runBuild()
    await expect(runBuild({ download: true })).rejects.toThrow()
    expect(readManifest()).toMatchObject({ stage: 'offline', version })
  })

  it('does not cache a truncated archive', async () => {
    serveFiles((bytes, name) => new HttpResponse(name.endsWith('.gz') ? bytes.slice(0, 99) : bytes))
    await expect(runBuild({ download: true })).rejects.toThrow('standing-data.tar.gz')
    serveFiles()
    expect((await runBuild({ download: true })).stage).toBe('full')
  })
})

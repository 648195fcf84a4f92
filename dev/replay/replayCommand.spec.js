import { spawnSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'

import { createTemporaryDirectory } from '../../scripts/createTemporaryDirectory'
import { buildRow, getPosition } from '../testing/trafficFixtures'

const COMMAND_PATH = path.join(__dirname, 'replayCommand.js')
let directory

beforeEach(() => (directory = createTemporaryDirectory()))
afterEach(() => fs.rmSync(directory, { recursive: true }))

function runReplay(fileName, ...options) {
  const nodeArguments = [
    '--import',
    'tsx',
    COMMAND_PATH,
    path.join(directory, fileName),
    ...options
  ]
  return spawnSync(process.execPath, nodeArguments, { encoding: 'utf8' })
}

describe('the replay command', () => {
  it('prints the live aircraft, flights and sightings of a recording', () => {
    const row = buildRow({ ...getPosition(3), alt_baro: 1500 })
    const lines = [100, 106].map((now) => JSON.stringify({ now, aircraft: [row] }))
    fs.writeFileSync(path.join(directory, 'pass.jsonl'), ['<html>', ...lines].join('\n'))

    expect(JSON.parse(runReplay('pass.jsonl', '--home=52,4,100').stdout)).toMatchObject({
      documentCount: 3,
      failedDocumentCount: 1,
      liveAircraft: [{ hex: '4840d6', squawk: null, seenAt: '2027-01-11T12:00:07.000Z' }],
      flights: [
        {
          registration: 'PH-KZD',
          firstSeenAt: '2027-01-11T12:00:01.000Z',
          state: 'closed',
          trackPointCount: 2
        }
      ],
      sightings: expect.arrayContaining([{ kind: 'lowPass', hex: '4840d6', value: 1400 }])
    })
  })

  it('fails with a message for a missing file', () => {
    expect(runReplay('absent.jsonl')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('absent.jsonl: the file does not exist')
    })
  })
})

import fs from 'node:fs'
import path from 'node:path'
import { gzipSync } from 'node:zlib'
import { strToU8, zipSync } from 'fflate'
import { createTar } from 'nanotar'

import { createTemporaryDirectory } from '../../scripts/createTemporaryDirectory'
import { buildReference } from '../../scripts/reference'
import { UPSTREAM_SOURCES } from '../../scripts/reference/upstreamSources'
import { openReference } from '../../src/reference'
import { createNodeDatabase } from '../node/createNodeDatabase'

const AIRCRAFT_DATABASE_FILES = {
  'aircrafts.json': {
    '3C6444': ['D-AIBD', 'A319', '00'],
    '485F82': ['PH-NEW', 'B789', '00'],
    '4CA123': ['252', 'CN35', '10'],
    '4CA124': ['EI-LAD', 'ZZZZ', '01']
  },
  'types.json': {
    A20N: ['AIRBUS A-320neo', 'L2J', 'M'],
    EN28: ['ENSTROM F-28', 'H1P', 'L']
  },
  'operators.json': {
    XAA: ['Only In Operators Ltd', 'Ireland', ''],
    XAB: ['Legal Name', 'Ireland', '']
  }
}

const STANDING_DATA_FILES = {
  'airlines/schema-01/airlines.csv': 'Code,Name,ICAO\nXAB,Trading Name,XAB',
  'airports/schema-01/E/EH.csv': [
    'Code,Name,IATA,Location,Latitude,Longitude',
    'EHAM,Schiphol,AMS,Amsterdam,52.3,4.76',
    'EHRD,Rotterdam Airport,RTM,"Rotterdam, Zuid-Holland",51.96,4.44',
    'EHLE,Lelystad Airport,,,52.46,5.53'
  ].join('\n'),
  'routes/schema-01/K/KLM-all.csv': [
    'Callsign,AirportCodes',
    'KLM12,EHRD-EHAM-EHLE',
    'KLM13,EHAM-XXXX'
  ].join('\n'),
  'code-blocks/schema-01/code-blocks.csv': [
    'Start,Finish,IsMilitary,CountryISO2',
    '000000,7FFFFF,0,ZZ',
    '400000,4001BF,0,BM',
    '3C0000,3CFFFF,1,BM'
  ].join('\n'),
  'countries/schema-01/countries.csv': 'ISO,Name\nBM,Bermuda\nZZ,Unknown'
}

/** Small files in the formats of the two upstream sources, by file name. */
export function buildUpstreamFiles() {
  const zipEntries = Object.entries(AIRCRAFT_DATABASE_FILES).map(([name, json]) => {
    return [name, strToU8(JSON.stringify(json))]
  })
  const tarEntries = Object.entries(STANDING_DATA_FILES).map(([name, csv]) => {
    return { name: `standing-data-0123/${name}`, data: `\ufeff${csv}\n` }
  })
  return {
    'indexedDB.zip': zipSync(Object.fromEntries(zipEntries)),
    'standing-data.tar.gz': gzipSync(createTar(tarEntries))
  }
}

/** The upstream sources without checksums, at URLs that cannot resolve. */
export const TEST_SOURCES = UPSTREAM_SOURCES.map((source) => ({
  ...source,
  url: `https://upstream.invalid/${source.fileName}`,
  sha256: null
}))

export function writeUpstreamFiles(directory) {
  for (const [fileName, bytes] of Object.entries(buildUpstreamFiles())) {
    fs.writeFileSync(path.join(directory, fileName), bytes)
  }
}

/** Gives the tests of a spec file a `reference` of `stage`. `full` adds `buildUpstreamFiles`. */
export function setUpReference(stage = 'offline') {
  const context = {}
  let directory
  let connection
  beforeAll(async () => {
    directory = createTemporaryDirectory()
    writeUpstreamFiles(directory)
    const { databasePath } = await buildReference({
      outputDirectory: directory,
      sourceDirectory: stage === 'full' ? directory : null,
      sources: TEST_SOURCES
    })
    connection = await createNodeDatabase({
      directory,
      referencePath: databasePath
    }).openReference()
    context.reference = await openReference(connection)
  })
  afterAll(async () => {
    await connection.close()
    fs.rmSync(directory, { recursive: true })
  })
  return context
}

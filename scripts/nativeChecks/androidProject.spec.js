import { readdirSync } from 'node:fs'
import path from 'node:path'

import { XMLParser } from 'fast-xml-parser'

import { name as appName } from '../../app.json'
import { version } from '../../package.json'
import { COLORS } from '../../src/styles/tokens'
import { readProjectFile, resolveProjectPath } from '../projectFiles'

const MAIN_DIRECTORY = 'android/app/src/main'
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`

function parseXml(filePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true
  })
  return parser.parse(readProjectFile(MAIN_DIRECTORY, filePath), true)
}

const { manifest } = parseXml('AndroidManifest.xml')
const { application } = manifest

function listPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ node }) => (node === 'remove') === isRemoved)
    .map(({ name }) => name.replace('android.permission.', ''))
}

function listResourcePaths() {
  const paths = readdirSync(resolveProjectPath(RESOURCE_DIRECTORY), { recursive: true })
  return paths.filter((resourcePath) => path.extname(resourcePath) !== '')
}

/** Returns the references that the project defines, such as `@mipmap/ic_launcher`. */
function listDefinedResources() {
  return listResourcePaths().flatMap((resourcePath) => {
    const { dir, name } = path.parse(resourcePath)
    if (dir !== 'values') return `@${dir.split('-')[0]}/${name}`
    return Object.entries(parseXml(`res/${resourcePath}`).resources).flatMap(([type, entries]) =>
      [entries].flat().map((entry) => `@${type}/${entry.name}`)
    )
  })
}

describe('the manifest', () => {
  it('requests only the permissions that the app uses', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'POST_NOTIFICATIONS'
    ])
  })

  it('removes the unused permissions of libraries', () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'FOREGROUND_SERVICE',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'WRITE_EXTERNAL_STORAGE'
    ])
  })

  it('allows plain HTTP in every build type', () => {
    expect(application.usesCleartextTraffic).toBe('true')
  })

  it('disables cloud backup', () => {
    expect(application.allowBackup).toBe('false')
  })

  it("turns off the WebView's requests to Google", () => {
    expect(application['meta-data']).toEqual([
      { name: 'android.webkit.WebView.EnableSafeBrowsing', value: 'false' },
      { name: 'android.webkit.WebView.MetricsOptOut', value: 'true' }
    ])
  })

  it('keeps the activity across rotation, resizing and folding', () => {
    expect(application.activity.configChanges.split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenLayout', 'screenSize', 'smallestScreenSize'])
    )
  })
})

describe('the resources', () => {
  it('define everything that the manifest, the themes and the adaptive icon refer to', () => {
    const references = [
      'AndroidManifest.xml',
      'res/values/styles.xml',
      'res/mipmap-anydpi-v26/ic_launcher.xml'
    ].flatMap((filePath) => readProjectFile(MAIN_DIRECTORY, filePath).match(/@\w+\/\w+/g))

    expect(listDefinedResources()).toEqual(expect.arrayContaining(references))
  })

  it('include the notification icon', () => {
    expect(listDefinedResources()).toContain('@drawable/ic_notification')
  })

  it('repeat the colours of the theme', () => {
    const colors = parseXml('res/values/colors.xml').resources.color

    expect(COLORS).toMatchObject(
      Object.fromEntries(colors.map((color) => [color.name, color['#text']]))
    )
  })
})

it('starts the component that index.js registers', () => {
  const source = readProjectFile(MAIN_DIRECTORY, 'java/com/rooftopradar/app/MainActivity.kt')

  expect(source).toContain(`getMainComponentName(): String = "${appName}"`)
})

it('has a package version from which Gradle can derive versionCode', () => {
  expect(version).toMatch(/^\d+\.\d{1,2}\.\d{1,2}$/)
})

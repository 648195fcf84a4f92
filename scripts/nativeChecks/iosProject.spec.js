import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { parse as parseXcodeProject } from '@bacons/xcode/json'
import plist from 'plist'
import sharp from 'sharp'

import { displayName, name as appName } from '../../app.json'
import { version } from '../../package.json'
import { COLORS, FONTS } from '../../src/styles/tokens'
import { buildAssets } from '../assets'
import { readProjectFile, resolveProjectPath } from '../projectFiles'

const APP_DIRECTORY = 'ios/RooftopRadar'
const CATALOG_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`
const FONT_FILE_NAMES = Object.values(FONTS).map((fontName) => `${fontName}.ttf`)

const { objects } = parseXcodeProject(readProjectFile('ios/RooftopRadar.xcodeproj/project.pbxproj'))
const info = plist.parse(readProjectFile(APP_DIRECTORY, 'Info.plist'))

const listObjects = (isa) => Object.values(objects).filter((object) => object.isa === isa)

function listBuildPhaseFiles(isa) {
  const [{ files }] = listObjects(isa)
  return files.map((buildFileId) => objects[objects[buildFileId].fileRef].name).sort()
}

const readCatalogEntry = (name) =>
  JSON.parse(readProjectFile(CATALOG_DIRECTORY, name, 'Contents.json'))

describe('the Xcode project', () => {
  beforeAll(() => buildAssets(), 300_000)

  it('defines every object that it refers to', () => {
    const referencedIds = JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g)

    expect(referencedIds.filter((id) => !objects[id])).toEqual([])
  })

  it('names only files that exist after the asset build', () => {
    const missingPaths = listObjects('PBXFileReference')
      .filter((file) => file.sourceTree === '<group>' && !file.name.startsWith('Pods-'))
      .map((file) => file.path)
      .filter((filePath) => !existsSync(resolveProjectPath('ios', filePath)))

    expect(missingPaths).toEqual([])
  })

  it('compiles both delegates', () => {
    expect(listBuildPhaseFiles('PBXSourcesBuildPhase')).toEqual([
      'AppDelegate.swift',
      'SceneDelegate.swift'
    ])
  })

  it('bundles the fonts, the map page, the reference database and the privacy manifest', () => {
    const otherNames = ['Images.xcassets', 'PrivacyInfo.xcprivacy', 'map', 'reference.sqlite']

    expect(listBuildPhaseFiles('PBXResourcesBuildPhase')).toEqual(
      [...FONT_FILE_NAMES, ...otherNames].sort()
    )
  })

  it('bundles a reference database that opens in a read-only directory', () => {
    const header = readFileSync(resolveProjectPath('assets/generated/reference/reference.sqlite'))
    const [writeVersion, readVersion] = header.subarray(18, 20)

    // The value 2 means WAL mode, which needs to create files beside the database.
    expect([writeVersion, readVersion]).toEqual([1, 1])
  })

  it('has the bundle identifier and the version of package.json in both configurations', () => {
    const [{ buildConfigurationList }] = listObjects('PBXNativeTarget')
    const settings = objects[buildConfigurationList].buildConfigurations.map(
      (id) => objects[id].buildSettings
    )
    const expected = {
      PRODUCT_BUNDLE_IDENTIFIER: 'com.rooftopradar.app',
      MARKETING_VERSION: version
    }

    expect(settings).toMatchObject([expected, expected])
  })
})

describe('Info.plist', () => {
  it('has the display name of app.json', () => {
    expect(info.CFBundleDisplayName).toBe(displayName)
  })

  it('allows plain HTTP to any host name', () => {
    expect(info.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true })
  })

  it('registers the fonts of the theme and the icon font', () => {
    expect([...info.UIAppFonts].sort()).toEqual(
      ['MaterialDesignIcons.ttf', ...FONT_FILE_NAMES].sort()
    )
  })

  it.each(['LocalNetwork', 'LocationWhenInUse', 'PhotoLibrary'])('explains %s access', (name) => {
    expect(info[`NS${name}UsageDescription`]).toContain(displayName)
  })

  it('adopts the scene life cycle', () => {
    const { UISceneConfigurations } = info.UIApplicationSceneManifest

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' }
    ])
  })

  it('allows landscape on phones', () => {
    expect(info.UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft')
  })
})

describe('the asset catalog', () => {
  it.each(['AppIcon.appiconset', `${info.UILaunchScreen.UIImageName}.imageset`])(
    'has the images that %s lists',
    (name) => {
      const fileNames = readCatalogEntry(name).images.map((image) => image.filename)

      expect(readdirSync(resolveProjectPath(CATALOG_DIRECTORY, name))).toEqual(
        expect.arrayContaining(fileNames)
      )
    }
  )

  it('has an App Store icon without an alpha channel', async () => {
    const iconPath = resolveProjectPath(CATALOG_DIRECTORY, 'AppIcon.appiconset/AppIcon.png')

    expect(await sharp(iconPath).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false
    })
  })

  it('gives the launch screen the background colour of the theme', () => {
    const [{ color }] = readCatalogEntry(`${info.UILaunchScreen.UIColorName}.colorset`).colors
    const { red, green, blue } = color.components

    expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(COLORS.background)
  })
})

it('declares no tracking and no collected data in the privacy manifest', () => {
  expect(plist.parse(readProjectFile(APP_DIRECTORY, 'PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: []
  })
})

it('starts the component that index.js registers', () => {
  expect(readProjectFile(APP_DIRECTORY, 'SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`
  )
})

it('has a file in assets/fonts for exactly the fonts of the theme', () => {
  const fileNames = readdirSync(resolveProjectPath('assets/fonts')).filter(
    (fileName) => path.extname(fileName) === '.ttf'
  )

  expect(fileNames.sort()).toEqual([...FONT_FILE_NAMES].sort())
})

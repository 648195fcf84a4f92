// Usage: npm run build:icons
// Renders the launcher, launch screen and notification images from assets/images/logo.svg.

import { mkdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import sharp from 'sharp'

import { COLORS } from '../src/styles/tokens'
import { resolveProjectPath } from './projectFiles'

const ANDROID_DIRECTORY = resolveProjectPath('android/app/src/main/res')
const IOS_DIRECTORY = resolveProjectPath('ios/RooftopRadar/Images.xcassets')

const LOGO_SIZE = 96
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }

// The first element of the logo is its background tile. The others form the glyph.
const LOGO = readFileSync(resolveProjectPath('assets/images/logo.svg'), 'utf8').replace(
  /<\/?svg[^>]*>/g,
  ''
)
const GLYPH = LOGO.replace(/<rect[^>]*>/, '')

// Shapes in the tile's colour become transparent, and all others white.
const GLYPH_MASK = GLYPH.replace(/#\w{6}/g, (color) =>
  color === COLORS.surface ? 'black' : 'white'
)
const MONOCHROME_GLYPH = `<mask id="glyph">${GLYPH_MASK}</mask>
  <rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" fill="white" mask="url(#glyph)"/>`

// `viewBoxSize` is the side of the square, centred on the logo, that an image shows. At 144 the
// glyph fits the 66 dp safe zone of a 108 dp adaptive icon.
const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher', markup: LOGO, viewBoxSize: 104, sizeDp: 48 },
  { type: 'mipmap', name: 'ic_launcher_foreground', markup: GLYPH, viewBoxSize: 144, sizeDp: 108 },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    markup: MONOCHROME_GLYPH,
    viewBoxSize: 144,
    sizeDp: 108
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    markup: MONOCHROME_GLYPH,
    viewBoxSize: 82,
    sizeDp: 24
  },
  { type: 'drawable', name: 'launch_logo', markup: GLYPH, viewBoxSize: 192, sizeDp: 288 }
]

function renderImage({ markup, viewBoxSize, sizePx }) {
  const origin = (LOGO_SIZE - viewBoxSize) / 2
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}">${markup}</svg>`
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 })
}

async function writeAndroidImages() {
  for (const { type, name, sizeDp, ...artwork } of ANDROID_IMAGES) {
    for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
      const outputDirectory = path.join(ANDROID_DIRECTORY, `${type}-${density}`)
      mkdirSync(outputDirectory, { recursive: true })
      const image = renderImage({ ...artwork, sizePx: sizeDp * scale })
      await image.toFile(path.join(outputDirectory, `${name}.png`))
    }
  }
}

async function writeIosImages() {
  const renderIcon = (markup) => renderImage({ markup, viewBoxSize: 100, sizePx: 1024 })
  const renderLaunchLogo = (scale) =>
    renderImage({ markup: GLYPH, viewBoxSize: LOGO_SIZE, sizePx: 144 * scale })

  const imagesByPath = {
    // App Store Connect rejects a default icon that has an alpha channel.
    'AppIcon.appiconset/AppIcon.png': renderIcon(GLYPH).flatten({ background: COLORS.surface }),
    'AppIcon.appiconset/AppIcon-dark.png': renderIcon(GLYPH),
    'AppIcon.appiconset/AppIcon-tinted.png': renderIcon(MONOCHROME_GLYPH).flatten(),
    'LaunchLogo.imageset/LaunchLogo@2x.png': renderLaunchLogo(2),
    'LaunchLogo.imageset/LaunchLogo@3x.png': renderLaunchLogo(3)
  }
  for (const [imagePath, image] of Object.entries(imagesByPath)) {
    await image.toFile(path.join(IOS_DIRECTORY, imagePath))
  }
}

Promise.all([writeAndroidImages(), writeIosImages()]).catch((error) => {
  console.error(`Icon build failed: ${error.message}`)
  process.exitCode = 1
})

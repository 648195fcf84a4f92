import { copyFile, mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { build } from 'esbuild'

import { COLORS, FONTS, MAP_COLORS } from '../src/styles/tokens'
import { resolveProjectPath } from './projectFiles'

const SOURCE_DIRECTORY = resolveProjectPath('src/mapPage')
const TILE_DIRECTORY = resolveProjectPath('assets/map/tiles')
const PAGE_FONTS = [FONTS.regular, FONTS.medium, FONTS.condensed, FONTS.monoBold]

export const MAP_PAGE_DIRECTORY = resolveProjectPath('assets/generated/map')

/** Builds the map page into `MAP_PAGE_DIRECTORY`, writing only the files that have changed. */
export async function buildMapPage() {
  const { outputFiles } = await build({
    entryPoints: [join(SOURCE_DIRECTORY, 'index.js')],
    outdir: MAP_PAGE_DIRECTORY,
    bundle: true,
    minify: true,
    write: false,
    // The oldest WebViews of the supported systems: iOS 15 and an updated Android 7.
    target: ['safari15', 'chrome100'],
    // Leaflet's images belong to controls and markers that the page does not use.
    loader: { '.png': 'empty' },
    banner: { css: createTokenCss() }
  })
  const tileNames = await readdir(TILE_DIRECTORY)
  await Promise.all([
    ...outputFiles.map(({ path, contents }) => writeIfChanged(path, contents)),
    copyIfChanged(join(SOURCE_DIRECTORY, 'index.html'), 'index.html'),
    ...PAGE_FONTS.map((font) =>
      copyIfChanged(resolveProjectPath(`assets/fonts/${font}.ttf`), `fonts/${font}.ttf`)
    ),
    ...tileNames.map((name) => copyIfChanged(join(TILE_DIRECTORY, name), `tiles/${name}`))
  ])
  await removeObsoleteTiles(tileNames)
}

function createTokenCss() {
  const fontFaces = PAGE_FONTS.map(
    (font) => `@font-face{font-family:${font};src:url(fonts/${font}.ttf)}`
  )
  const properties = `--water:${MAP_COLORS.water};--attribution:${COLORS.textMuted};--font:${FONTS.regular}`
  return `${fontFaces.join('')}:root{${properties}}`
}

async function writeIfChanged(path, contents) {
  const previousContents = await readFile(path).catch(() => null)
  if (previousContents?.equals(contents)) return
  await mkdir(dirname(path), { recursive: true })
  await writeFile(path, contents)
}

async function copyIfChanged(sourcePath, relativePath) {
  const outputPath = join(MAP_PAGE_DIRECTORY, relativePath)
  const source = await stat(sourcePath)
  const output = await stat(outputPath).catch(() => null)
  if (output?.size === source.size && output.mtimeMs >= source.mtimeMs) return
  await mkdir(dirname(outputPath), { recursive: true })
  await copyFile(sourcePath, outputPath)
}

async function removeObsoleteTiles(tileNames) {
  const directory = join(MAP_PAGE_DIRECTORY, 'tiles')
  const obsoleteNames = (await readdir(directory)).filter((name) => !tileNames.includes(name))
  await Promise.all(obsoleteNames.map((name) => rm(join(directory, name))))
}

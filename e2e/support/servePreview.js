import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { startPreviewReceivers } from '../../dev/mockReceiver/startPreviewReceivers'
import { createViteConfig } from '../../dev/preview/server/createViteConfig'
import { buildAssets } from '../../scripts/assets'

/**
 * Builds the preview for production in a temporary directory and serves it on an ephemeral port.
 * When `PREVIEW_URL` names a running preview, returns that one instead.
 */
export async function servePreview() {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: async () => {} }

  await buildAssets()
  const mockReceivers = await startPreviewReceivers()
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'rooftop-radar-preview-'))

  const { build, mergeConfig, preview } = await import('vite')
  const config = mergeConfig(createViteConfig({ mode: 'production', mockReceivers }), {
    build: { outDir: outputDirectory }
  })
  await build(config)
  const server = await preview(config)

  return {
    url: server.resolvedUrls.local[0],
    async close() {
      await Promise.all([server, ...mockReceivers].map((resource) => resource.close()))
      await rm(outputDirectory, { recursive: true })
    }
  }
}

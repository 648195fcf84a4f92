import { rm } from 'node:fs/promises'

import { startPreviewReceivers } from '../../dev/mockReceiver/startPreviewReceivers'
import { createViteConfig } from '../../dev/preview/server/createViteConfig'
import { buildAssets } from '../../scripts/assets'
import { createTemporaryDirectory } from '../../scripts/createTemporaryDirectory'

/**
 * Builds the preview for production in a temporary directory and serves it on an ephemeral port.
 * When `PREVIEW_URL` names a running preview, returns that one instead.
 */
export async function servePreview() {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: async () => {} }

  await buildAssets()
  const mockReceivers = await startPreviewReceivers()
  const outputDirectory = createTemporaryDirectory()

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

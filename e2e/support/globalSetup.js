import { servePreview } from './servePreview'

/** Serves the preview for the whole run and returns the teardown. Workers inherit the URL. */
export default async function setUpPreview() {
  const { url, close } = await servePreview()
  process.env.PREVIEW_URL = url
  return close
}

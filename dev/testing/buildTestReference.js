import { buildReference } from '../../scripts/reference'

/** Jest's global setup: the test platform opens the generated lookup. */
export default async function buildTestReference() {
  await buildReference()
}

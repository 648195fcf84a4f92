import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { parseSync, traverse } from '@babel/core'

const SOURCE_DIRECTORY = path.join(__dirname, '../../src')
const PARSE_OPTIONS = { configFile: false, babelrc: false, parserOpts: { plugins: ['jsx'] } }

/** Runs the Babel `visitor` over every module in src/ that is not a spec. */
export function traverseSource(visitor) {
  for (const fileName of readdirSync(SOURCE_DIRECTORY, { recursive: true })) {
    if (!/(?<!\.spec)\.jsx?$/.test(fileName)) continue
    const code = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8')
    traverse(parseSync(code, PARSE_OPTIONS), visitor)
  }
}

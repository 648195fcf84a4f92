import { readFileSync } from 'node:fs'
import path from 'node:path'

export const ROOT_DIRECTORY = path.join(__dirname, '..')

export const resolveProjectPath = (...segments) => path.resolve(ROOT_DIRECTORY, ...segments)

export const readProjectFile = (...segments) =>
  readFileSync(resolveProjectPath(...segments), 'utf8')

import { traverseSource } from '../../dev/testing/traverseSource'
import { ALERT_RULE_KINDS, SIGHTING_KINDS } from '../tracking'
import { createI18n } from './createI18n'

const PLURAL_SUFFIX_PATTERN = /(_ordinal)?_(zero|one|two|few|other)$/
const resources = createI18n('en-GB').getResourceBundle('en', 'translation')

/** The dotted keys of `resource`, without plural suffixes. */
function listKeys(resource, prefix = '') {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string'
      ? prefix + name.replace(PLURAL_SUFFIX_PATTERN, '')
      : listKeys(value, `${prefix}${name}.`)
  )
}

/** `keyTemplates` are the key literals of the source, with `*` for each template expression. */
function scanSource() {
  const keyTemplates = new Set()
  const tokens = new Set()
  function addLiteral(text) {
    const [area, ...segments] = text.split('.')
    if (Object.hasOwn(resources, area) && segments.length > 0) keyTemplates.add(text)
    tokens.add(text)
  }
  traverseSource({
    Identifier: ({ node }) => void tokens.add(node.name),
    StringLiteral: ({ node }) => addLiteral(node.value),
    TemplateLiteral: ({ node }) => addLiteral(node.quasis.map(({ value }) => value.raw).join('*'))
  })
  return { keyTemplates: [...keyTemplates], tokens }
}

const keys = listKeys(resources)
const { keyTemplates, tokens } = scanSource()

/** Whether `template` can produce `key`. Each `*` must be a name or a string of the source. */
function matchesKey(template, key) {
  const pattern = template.replaceAll('.', '\\.').replaceAll('*', '([^.]+)')
  return key
    .match(`^${pattern}$`)
    ?.slice(1)
    .every((segment) => tokens.has(segment))
}

test('every key in the source has a text', () => {
  expect(keyTemplates.filter((template) => !keys.some((key) => matchesKey(template, key)))).toEqual(
    []
  )
})

test('every text has a key in the source', () => {
  expect(keys.filter((key) => !keyTemplates.some((template) => matchesKey(template, key)))).toEqual(
    []
  )
})

test.each([
  ...['name', 'title', 'detail', 'sentence', 'reason'].map((part) => [
    `alerts.kinds.*.${part}`,
    ALERT_RULE_KINDS
  ]),
  ['history.kinds.*', SIGHTING_KINDS],
  ['history.sightings.empty.*', SIGHTING_KINDS]
])('%s has a text for every kind', (template, kinds) => {
  expect(kinds.filter((kind) => !keys.includes(template.replace('*', kind)))).toEqual([])
})

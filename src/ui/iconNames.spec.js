import GLYPH_MAP from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json'

import { traverseSource } from '../../dev/testing/traverseSource'

/** The strings that the expression `node` can evaluate to. */
function listStrings(node) {
  switch (node?.type) {
    case 'StringLiteral':
      return [node.value]
    case 'JSXExpressionContainer':
      return listStrings(node.expression)
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(listStrings)
    case 'LogicalExpression':
      return [node.left, node.right].flatMap(listStrings)
    default:
      return []
  }
}

/** The values of `<Icon name>`, `icon` props and properties, `*Icon` and `*_ICONS` constants. */
function listIconNames() {
  const valueNodes = []
  traverseSource({
    JSXAttribute({
      node: {
        name: { name },
        value
      },
      parent
    }) {
      if (name === 'icon' || (name === 'name' && parent.name.name === 'Icon'))
        valueNodes.push(value)
    },
    ObjectProperty({ node: { key, value } }) {
      if (key.name === 'icon') valueNodes.push(value)
    },
    VariableDeclarator({ node: { id, init } }) {
      if (id.name?.endsWith('Icon')) valueNodes.push(init)
      if (id.name?.endsWith('_ICONS')) valueNodes.push(...init.properties.map(({ value }) => value))
    }
  })
  return valueNodes.flatMap(listStrings)
}

const iconNames = listIconNames()

test('the scan finds icon names in props, conditions and tables', () => {
  expect(iconNames).toEqual(
    expect.arrayContaining(['magnify', 'arrow-left', 'chevron-up', 'shield-star', 'weather-night'])
  )
})

test('every icon name is in the glyph map', () => {
  expect(iconNames.filter((name) => !Object.hasOwn(GLYPH_MAP, name))).toEqual([])
})

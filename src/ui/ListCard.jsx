import { Children, Fragment } from 'react'
import { StyleSheet, View } from 'react-native'

import { commonStyles } from '../styles/commonStyles'
import { SIZES } from '../styles/tokens'
import { Card } from './Card'

/** A card of rows with a divider between each two. */
export function ListCard({ dividerInset = 56, style, children, ...cardProps }) {
  const dividerStyle = [commonStyles.divider, styles.divider, { marginLeft: dividerInset }]
  return (
    <Card style={[styles.card, style]} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={dividerStyle} />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  divider: { marginRight: SIZES.margin }
})

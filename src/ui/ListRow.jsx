import { StyleSheet, View } from 'react-native'

import { commonStyles } from '../styles/commonStyles'
import { SIZES } from '../styles/tokens'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

/** `left` replaces `icon`. With `onPress`, `right` defaults to a chevron. */
export function ListRow({ icon, left, title, description, right, style, children, ...props }) {
  const Container = props.onPress ? Touchable : View
  return (
    <Container style={[styles.row, props.disabled && styles.disabled, style]} {...props}>
      {icon ? <Icon name={icon} /> : left}
      <View style={commonStyles.fill}>
        <AppText variant="bodyLarge">{title}</AppText>
        {description ? <AppText variant="caption">{description}</AppText> : null}
        {children}
      </View>
      {right === undefined && props.onPress ? <Icon name="chevron-right" /> : right}
    </Container>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: SIZES.margin,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SIZES.margin
  },
  disabled: { opacity: 0.5 }
})

import { StyleSheet, View } from 'react-native'

import { commonStyles } from '../styles/commonStyles'
import { SIZES } from '../styles/tokens'
import { AppText } from './AppText'
import { GlobalActions } from './GlobalActions'

/** `children` are actions of the tab itself, shown before the bell and the gear. */
export function TabHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <AppText
        variant="tabTitle"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={commonStyles.fill}
      >
        {title}
      </AppText>
      {children}
      <GlobalActions />
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.header,
    paddingLeft: SIZES.margin,
    paddingRight: 4,
    flexDirection: 'row',
    alignItems: 'center'
  }
})

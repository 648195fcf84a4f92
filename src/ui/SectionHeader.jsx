import { StyleSheet, View } from 'react-native'

import { AppText } from './AppText'

export function SectionHeader({ title, detail, style }) {
  return (
    <View style={[styles.header, style]}>
      <AppText variant="overline" role="heading">
        {title}
      </AppText>
      {detail ? <AppText variant="caption">{detail}</AppText> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    paddingTop: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8
  }
})

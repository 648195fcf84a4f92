import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Gives Android's back button to `onBack` while `isEnabled` and the screen is focused. */
export function useBackHandler(isEnabled, onBack) {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || Platform.OS !== 'android') return undefined
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack()
        return true
      })
      return () => subscription.remove()
    }, [isEnabled, onBack])
  )
}

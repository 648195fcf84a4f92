const PHONE_INSETS = { top: 44, right: 0, bottom: 24, left: 0 }

/** Window sizes and safe-area insets in dp. */
export const DEVICE_SIZES = {
  small: {
    label: 'Small phone',
    width: 360,
    height: 640,
    insets: { top: 24, right: 0, bottom: 16, left: 0 }
  },
  phone: { label: 'Phone', width: 390, height: 844, insets: PHONE_INSETS },
  landscape: {
    label: 'Phone, landscape',
    width: 844,
    height: 390,
    insets: { top: 0, right: 44, bottom: 20, left: 44 }
  },
  tablet: {
    label: 'Tablet',
    width: 1194,
    height: 834,
    insets: { top: 32, right: 0, bottom: 20, left: 0 },
    isTablet: true
  },
  foldable: { label: 'Folding phone', width: 412, height: 880, insets: PHONE_INSETS }
}

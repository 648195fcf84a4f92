import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url'

const FONT_URLS_BY_PATH = {
  ...import.meta.glob('../../assets/fonts/*.ttf', {
    query: '?url',
    import: 'default',
    eager: true
  }),
  'MaterialDesignIcons.ttf': iconFontUrl
}

/** Registers each font under its file name, as the phones do. */
export function loadFonts() {
  const fontFaces = Object.entries(FONT_URLS_BY_PATH).map(([fontPath, url]) => {
    const family = fontPath.split('/').at(-1).replace('.ttf', '')
    return new FontFace(family, `url(${url})`, { weight: '100 900' })
  })
  fontFaces.forEach((fontFace) => document.fonts.add(fontFace))
  return Promise.all(fontFaces.map((fontFace) => fontFace.load()))
}

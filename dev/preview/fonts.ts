import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

const APP_FONT_URLS = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

/** Registers each font under its file name, as the phones do. */
export async function loadFonts(): Promise<void> {
  const fontUrls = { ...APP_FONT_URLS, 'MaterialDesignIcons.ttf': iconFontUrl };
  await Promise.all(
    Object.entries(fontUrls).map(async ([path, url]) => {
      const family = path.replace(/^.*\/|\.ttf$/g, '');
      document.fonts.add(await new FontFace(family, `url(${url})`).load());
    }),
  );
}

import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

const fontUrlsByPath = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
  query: '?url',
});

/** Declares each font under its PostScript name, which is its file name, and waits until all have loaded. */
export async function loadFonts(): Promise<void> {
  const style = document.createElement('style');
  style.textContent = Object.entries({
    ...fontUrlsByPath,
    'MaterialDesignIcons.ttf': iconFontUrl,
  })
    .map(([fontPath, url]) => {
      const family = fontPath.replace(/^.*\/|\.ttf$/g, '');
      return `@font-face { font-family: '${family}'; src: url('${url}'); }`;
    })
    .join('\n');
  document.head.append(style);
  await Promise.all([...document.fonts].map(font => font.load()));
}

const { SCREEN_SIZE, FONT_SCALE } = process.env;

const sizeMatch = /^(\d+)x(\d+)$/.exec(SCREEN_SIZE ?? '390x844');
if (sizeMatch === null) {
  throw new Error(`SCREEN_SIZE must be like 320x568, received ${SCREEN_SIZE}`);
}
const fontScale = Number(FONT_SCALE ?? 1);
if (!(fontScale > 0)) {
  throw new Error(
    `FONT_SCALE must be a positive number, received ${FONT_SCALE}`,
  );
}

export const screenshotVariant = {
  viewport: { width: Number(sizeMatch[1]), height: Number(sizeMatch[2]) },
  fontScale,
  /** Follows the theme in the output directory's name, as in "dark-320x568-text-200". */
  nameParts: [SCREEN_SIZE, FONT_SCALE && `text-${fontScale * 100}`].filter(
    Boolean,
  ),
};

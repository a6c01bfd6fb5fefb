import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../imageResizer';

const JPEG_QUALITY = 85;
/** The decoders already apply the EXIF orientation. */
const ROTATION_DEGREES = 0;
/** null selects the cache directory. */
const OUTPUT_DIRECTORY = null;
/** Metadata includes the location. */
const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeToJpeg(uri, maxEdgePixels) {
    const resizedImage = await NativeImageResizer.createResizedImage(
      uri,
      maxEdgePixels,
      maxEdgePixels,
      'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return resizedImage.uri;
  },
};

import type { ImageResizer } from '../../platform/imageResizer';
import { fetchBlob } from './fetchBlob';

const JPEG_QUALITY = 0.85;

export const imageResizer: ImageResizer = {
  async resizeToJpeg(uri, maxEdgePixels) {
    // Decoding applies the EXIF orientation, and the canvas keeps no metadata.
    const image = await createImageBitmap(await fetchBlob(uri));
    const scale = Math.min(
      1,
      maxEdgePixels / Math.max(image.width, image.height),
    );
    const canvas = new OffscreenCanvas(
      Math.round(image.width * scale),
      Math.round(image.height * scale),
    );
    canvas
      .getContext('2d')
      ?.drawImage(image, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: JPEG_QUALITY,
    });
    return URL.createObjectURL(jpeg);
  },
};

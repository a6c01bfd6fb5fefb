import sharp from 'sharp';
import { ApiError } from '../../http/errors.ts';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

const MAX_PIXEL_COUNT = 50_000_000;
const LONG_EDGE_PIXELS: Record<PhotoSize, number> = {
  full: 2048,
  thumbnail: 480,
};

// sharp chooses a decoder by content, so without this it would render an SVG labelled as JPEG.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });

/** Re-encodes a JPEG upright and without metadata, in every size. */
export async function encodePhoto(
  upload: Buffer,
): Promise<Record<PhotoSize, Buffer>> {
  try {
    const { width, height } = await sharp(upload, {
      limitInputPixels: false,
    }).metadata();
    if (width * height > MAX_PIXEL_COUNT) {
      throw new ApiError(
        413,
        'photo_too_large',
        `file must be at most 50 megapixels, received ${width}x${height}`,
      );
    }
    const full = await resizeImage(upload, 'full');
    return { full, thumbnail: await resizeImage(full, 'thumbnail') };
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError(
          415,
          'invalid_photo',
          'file must be a complete JPEG image',
        );
  }
}

function resizeImage(image: Buffer, size: PhotoSize): Promise<Buffer> {
  const edge = LONG_EDGE_PIXELS[size];
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 85 })
    .toBuffer();
}

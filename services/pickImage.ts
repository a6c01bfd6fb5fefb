import type { PlatformAdapters } from '../platform/adapters';
import type { ImagePickerResult, ImageSource } from '../platform/imagePicker';

export const MAX_PHOTO_EDGE_PIXELS = 2048;

/** Asks for the camera if needed, picks an image and resolves it as an upright, resized JPEG. */
export async function pickImage(
  { permissions, imagePicker, imageResizer }: PlatformAdapters,
  source: ImageSource,
  maxEdgePixels: number = MAX_PHOTO_EDGE_PIXELS,
): Promise<ImagePickerResult> {
  try {
    // The iOS picker does not report a denied camera; it shows a black screen.
    const permission =
      source === 'camera' ? await permissions.requestCamera() : 'granted';
    if (permission !== 'granted') {
      return { status: permission };
    }
    const result = await imagePicker.pickImage(source);
    if (result.status !== 'picked') {
      return result;
    }
    const uri = await imageResizer.resizeToJpeg(result.uri, maxEdgePixels);
    return { status: 'picked', uri };
  } catch {
    return { status: 'failed' };
  }
}

import { PixelRatio } from 'react-native';

export const IMAGE_PIXEL_SIZE = { width: 1080, height: 1920 };

// A story is designed in units of two pixels.
export const STORY_WIDTH = 540;
export const STORY_HEIGHT = 960;

/**
 * Converts story units to points so that the view is exactly IMAGE_PIXEL_SIZE on this
 * screen. Android would blur a smaller view by scaling its bitmap, and iOS captures a
 * much larger one blank.
 */
export function toPoints(units: number): number {
  return (units * IMAGE_PIXEL_SIZE.width) / STORY_WIDTH / PixelRatio.get();
}

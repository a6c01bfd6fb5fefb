import type { ViewCapture } from '../../platform/viewCapture';

export const viewCapture: ViewCapture = {
  async capturePng(view, { width, height }) {
    if (!(view instanceof HTMLElement)) {
      throw new Error('view must be a mounted View');
    }
    const { toPng } = await import('html-to-image');
    return toPng(view, {
      canvasWidth: width,
      canvasHeight: height,
      pixelRatio: 1,
      // Yielding between slices lets loading animations delay a large capture.
      cloneTimeSliceMs: 0,
      // A phone captures the view alone, wherever it is, also off the screen.
      style: {
        position: 'relative',
        inset: '0',
        margin: '0',
        transform: 'none',
      },
    });
  },
};

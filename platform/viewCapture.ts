import type { HostInstance } from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCapture {
  /** Resolves a PNG data URI of exactly the given size, at any screen density. */
  capturePng(view: HostInstance, size: PixelSize): Promise<string>;
}

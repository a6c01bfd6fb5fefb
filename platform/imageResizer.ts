export interface ImageResizer {
  /** Resolves the temporary URI of an upright JPEG without metadata. It never enlarges the image. */
  resizeToJpeg(uri: string, maxEdgePixels: number): Promise<string>;
}

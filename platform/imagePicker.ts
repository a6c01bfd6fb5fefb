export type ImageSource = 'camera' | 'library';

export type ImagePickerResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' | 'denied' | 'unavailable' | 'failed' };

export interface ImagePicker {
  /** The URI of a picked image is temporary. */
  pickImage(source: ImageSource): Promise<ImagePickerResult>;
}

/** The photos that a story may print, and the callbacks that report on each. */
export interface StoryPhotos {
  getUri(showId: string): string | undefined;
  reportLoad(showId: string): void;
  reportError(showId: string): void;
}

interface PhotoProps {
  photoUri?: string;
  onPhotoLoad(): void;
  onPhotoError(): void;
}

export function getPhotoProps(photos: StoryPhotos, showId: string): PhotoProps {
  return {
    photoUri: photos.getUri(showId),
    onPhotoLoad: () => photos.reportLoad(showId),
    onPhotoError: () => photos.reportError(showId),
  };
}

export interface StoryViewProps<Story> {
  story: Story;
  handle: string;
  photos: StoryPhotos;
}

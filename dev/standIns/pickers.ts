import type { DocumentPicker } from '../../platform/documentPicker';
import type { ImagePicker } from '../../platform/imagePicker';
import { deviceSettings } from '../preview/device/deviceSettings';

/** Resolves null when the user cancels the browser's file chooser. */
function chooseFile(acceptedTypes = ''): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = acceptedTypes;
  input.hidden = true;
  document.body.append(input);
  return new Promise<File | null>(resolve => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  }).finally(() => input.remove());
}

export const imagePicker: ImagePicker = {
  async pickImage(source) {
    const { cameraPermission, photosPermission } = deviceSettings.get();
    const permission =
      source === 'camera' ? cameraPermission : photosPermission;
    if (permission !== 'granted') {
      return { status: permission };
    }
    const file = await chooseFile('image/*');
    return file
      ? { status: 'picked', uri: URL.createObjectURL(file) }
      : { status: 'cancelled' };
  },
};

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const file = await chooseFile();
    return (
      file && {
        uri: URL.createObjectURL(file),
        name: file.name,
        mimeType: file.type || 'application/octet-stream',
        byteCount: file.size,
      }
    );
  },
};

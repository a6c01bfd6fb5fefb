import type { RecognizedLine } from '../model/recognizedLine';

export interface TextRecognizer {
  recognizeLines(imageUri: string): Promise<RecognizedLine[]>;
}

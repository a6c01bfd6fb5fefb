import type { Line } from 'tesseract.js';
import type { RecognizedLine } from '../../model/recognizedLine';
import type { TextRecognizer } from '../../platform/textRecognizer';
import { OCR_PATHS } from '../preview/constants';

function toRecognizedLine({ text, bbox }: Line): RecognizedLine {
  return {
    text: text.trim(),
    frame: {
      left: bbox.x0,
      top: bbox.y0,
      width: bbox.x1 - bbox.x0,
      height: bbox.y1 - bbox.y0,
    },
  };
}

export const textRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    const { createWorker, OEM, PSM } = await import('tesseract.js');
    const worker = await createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: `${OCR_PATHS.worker}/worker.min.js`,
      corePath: OCR_PATHS.core,
      langPath: OCR_PATHS.language,
      // Without a handler, tesseract.js also throws a failed job's error as an uncaught one.
      errorHandler: console.warn,
    });
    try {
      // A ticket or poster is scattered text of many sizes, not a page of paragraphs.
      await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT });
      const { data } = await worker.recognize(imageUri, {}, { blocks: true });
      return (data.blocks ?? [])
        .flatMap(block => block.paragraphs)
        .flatMap(paragraph => paragraph.lines)
        .map(toRecognizedLine);
    } finally {
      await worker.terminate();
    }
  },
};

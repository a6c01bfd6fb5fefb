export interface LineFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** One line of text that on-device recognition found in an image. */
export interface RecognizedLine {
  text: string;
  frame?: LineFrame;
}

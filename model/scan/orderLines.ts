import type { LineFrame, RecognizedLine } from '../recognizedLine';

type FramedLine = Required<RecognizedLine>;

function isFramed(line: RecognizedLine): line is FramedLine {
  return (
    line.frame !== undefined && line.frame.width > 0 && line.frame.height > 0
  );
}

function isVertical({ text, frame }: FramedLine): boolean {
  return text.length > 3 && frame.height > frame.width;
}

function getHorizontalOverlap(first: LineFrame, second: LineFrame): number {
  return (
    Math.min(first.left + first.width, second.left + second.width) -
    Math.max(first.left, second.left)
  );
}

function isOnSameRow(first: LineFrame, second: LineFrame): boolean {
  return (
    Math.abs(first.top + first.height / 2 - second.top - second.height / 2) <
    Math.max(first.height, second.height) / 2
  );
}

function groupIntoColumns(lines: FramedLine[]): FramedLine[][] {
  const columns: FramedLine[][] = [];
  for (const line of [...lines].sort(
    (first, second) => first.frame.top - second.frame.top,
  )) {
    const overlaps = columns.map(column => {
      const last = column[column.length - 1];
      return last ? getHorizontalOverlap(last.frame, line.frame) : 0;
    });
    const largestOverlap = Math.max(0, ...overlaps);
    const column =
      largestOverlap > 0
        ? columns[overlaps.indexOf(largestOverlap)]
        : undefined;
    if (column) {
      column.push(line);
    } else {
      columns.push([line]);
    }
  }
  return columns;
}

/** Joins a label with the value on its right, so that the two stay together. */
function joinLabelledRows(
  lines: FramedLine[],
  isLabel: (text: string) => boolean,
): FramedLine[] {
  const values = new Set<FramedLine>();
  const joined = lines.map(line => {
    const [value] = isLabel(line.text)
      ? lines
          .filter(
            other =>
              other.frame.left > line.frame.left &&
              isOnSameRow(line.frame, other.frame),
          )
          .sort((first, second) => first.frame.left - second.frame.left)
      : [];
    if (!value || isLabel(value.text)) {
      return line;
    }
    values.add(value);
    return {
      text: `${line.text.replace(/:$/, '')}: ${value.text}`,
      frame: line.frame,
    };
  });
  return joined.filter(line => !values.has(line));
}

/** Returns the lines column by column, each from top to bottom, without the text printed along the edge. */
export function orderLines(
  lines: RecognizedLine[],
  isLabel: (text: string) => boolean,
): RecognizedLine[] {
  if (!lines.every(isFramed)) {
    return lines;
  }
  // iOS can report every frame rotated. The recognizer's order is then the reading order.
  if (lines.filter(isVertical).length > lines.length / 2) {
    return lines.map(({ text, frame }) => ({
      text,
      frame: { left: 0, top: 0, width: frame.height, height: frame.width },
    }));
  }
  return groupIntoColumns(
    joinLabelledRows(
      lines.filter(line => !isVertical(line)),
      isLabel,
    ),
  ).flat();
}

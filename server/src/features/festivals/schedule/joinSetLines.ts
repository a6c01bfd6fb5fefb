import type { LineUpLine } from './lineUpLines.ts';

type LineType = 'day' | 'stage' | 'time' | 'act' | 'set';

/** Text copied from a festival's site has a set's act, time and stage on separate lines, in any fixed order. */
export function joinSetLines(lines: LineUpLine[]): LineUpLine[] {
  return mapSections(lines, 'day', dayLines => {
    const sets = joinRepeatingLines(markStages(dayLines), [
      'act',
      'time',
      'stage',
    ]);
    return (
      sets ??
      mapSections(
        dayLines,
        'stage',
        stageLines =>
          joinRepeatingLines(stageLines, ['act', 'time']) ?? stageLines,
      )
    );
  });
}

export function getLineType(line: LineUpLine): LineType {
  if (line.start) {
    return line.actText ? 'set' : 'time';
  }
  if (line.actText) {
    return 'act';
  }
  return line.date ? 'day' : 'stage';
}

/** Among sets of three lines, one "Pier Stage" shows which line is the stage, also where it reads "The Barn". */
function markStages(lines: LineUpLine[]): LineUpLine[] {
  const stageIndex = lines.findIndex(line => getLineType(line) === 'stage');
  return lines.map((line, index) =>
    index % 3 === stageIndex % 3 && getLineType(line) === 'act'
      ? { ...line, stage: line.actText, actText: '' }
      : line,
  );
}

/** Transforms each run of lines between the headings of `headingType`. */
function mapSections(
  lines: LineUpLine[],
  headingType: LineType,
  transform: (section: LineUpLine[]) => LineUpLine[],
): LineUpLine[] {
  const sections: LineUpLine[][] = [];
  let section: LineUpLine[] = [];
  for (const line of lines) {
    if (getLineType(line) === headingType) {
      sections.push(transform(section), [line]);
      section = [];
    } else {
      section.push(line);
    }
  }
  return [...sections, transform(section)].flat();
}

/** Returns null unless `lines` repeat one order of `types` from the first to the last. */
function joinRepeatingLines(
  lines: LineUpLine[],
  types: LineType[],
): LineUpLine[] | null {
  const order = lines.slice(0, types.length).map(getLineType);
  const isRepeating =
    lines.length % types.length === 0 &&
    types.every(type => order.includes(type)) &&
    lines.every(
      (line, index) => getLineType(line) === order[index % types.length],
    );
  if (!isRepeating) {
    return null;
  }
  return Array.from({ length: lines.length / types.length }, (_, index) =>
    lines
      .slice(index * types.length, (index + 1) * types.length)
      .reduce((set, line) => ({
        ...set,
        date: set.date || line.date,
        stage: set.stage || line.stage,
        start: set.start || line.start,
        actText: set.actText || line.actText,
      })),
  );
}

import type { ReactElement } from 'react';
import type { LineUpSource } from '../../../model/festivals/festivalDraft';
import { usePlatform } from '../../../platform/PlatformContext';
import { SectionHeader } from '../../../primitives/headers';
import { Column } from '../../../primitives/layout';
import {
  SegmentedControl,
  type Option,
} from '../../../primitives/SegmentedControl';
import { SelectField } from '../../../primitives/SelectField';
import { Text } from '../../../primitives/Text';
import { TextField } from '../../../primitives/TextField';
import { useAsyncAction } from '../../../primitives/useAsyncAction';
import type { DraftFieldProps } from './FestivalFields';

const SOURCES: Option<LineUpSource>[] = [
  { value: 'text', label: 'Paste' },
  { value: 'file', label: 'File' },
  { value: 'setlists', label: 'setlist.fm' },
];

const HELP_TEXTS: Record<LineUpSource, string> = {
  text: 'One act a line. Days, stages and times are optional.',
  file: 'A Clashfinder export, a calendar (.ics) or a CSV. Its own dates are used unless you choose some.',
  setlists:
    'For a festival that’s over: finds everyone who played the venue on those days, without set times.',
};

const EXAMPLE_LINE_UP =
  'Friday\nMain Stage\n18:00 Opening act\n21:30 Headliner';

export function LineUpFields({
  draft,
  errors,
  onChange,
  hasSourceChoice,
}: DraftFieldProps & { hasSourceChoice: boolean }): ReactElement {
  const { documentPicker } = usePlatform();
  // The answers about dates belong to the schedule that raised the questions.
  const changeLineUp: typeof onChange = changes =>
    onChange({ ...changes, dateKind: undefined, dateOrder: undefined });
  const picking = useAsyncAction(async () => {
    const file = await documentPicker.pickDocument();
    if (file) {
      changeLineUp({ file });
    }
  });

  return (
    <Column $gap="sm">
      <SectionHeader title="Line-up" />
      {hasSourceChoice && (
        <SegmentedControl
          label="Line-up source"
          options={SOURCES}
          value={draft.source}
          onChange={source => changeLineUp({ source })}
        />
      )}
      {draft.source === 'text' && (
        <TextField
          isLabelHidden
          multiline
          numberOfLines={6}
          label="Line-up text"
          placeholder={EXAMPLE_LINE_UP}
          autoCorrect={false}
          value={draft.text}
          onChangeText={text => changeLineUp({ text })}
        />
      )}
      {draft.source === 'file' && (
        <SelectField
          label="Schedule file"
          icon="file-document-outline"
          placeholder="Choose a file"
          value={draft.file?.name ?? null}
          error={
            picking.error
              ? 'Couldn’t open that file. Try another.'
              : errors.file
          }
          onPress={picking.run}
        />
      )}
      <Text variant="caption">{HELP_TEXTS[draft.source]}</Text>
    </Column>
  );
}

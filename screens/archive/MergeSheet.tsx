import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatCount } from '../../formatters/counts';
import { formatError } from '../../formatters/errors';
import { KIND_LABELS } from '../../formatters/shows';
import {
  getMergeConflicts,
  type MergeChoices,
  type MergeField,
  type MergeSource,
} from '../../model/mergeShows';
import type { DiaryShow } from '../../model/show';
import { Button } from '../../primitives/Button';
import { ErrorMessage } from '../../primitives/ErrorMessage';
import { SectionHeader } from '../../primitives/headers';
import { Column } from '../../primitives/layout';
import { ListRow } from '../../primitives/ListRow';
import { Sheet } from '../../primitives/Sheet';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { mergeDuplicate } from '../../store/shows/resolutions';
import { selectShowById } from '../../store/shows/selectors';
import { usePhotoUri } from '../../store/usePhotoUri';
import { radius } from '../../theme/tokens';

const SOURCE_LABELS: Record<MergeSource, string> = {
  existing: 'From your other ticket',
  duplicate: 'From this ticket',
};

const CONFLICT_FORMATS: Record<
  MergeField,
  { title: string; formatValue: (show: DiaryShow) => string }
> = {
  stars: {
    title: 'Rating',
    formatValue: show => formatCount(show.stars ?? 0, 'star'),
  },
  review: { title: 'Review', formatValue: show => `“${show.review}”` },
  kind: { title: 'Kind', formatValue: show => KIND_LABELS[show.kind] },
  photo: { title: 'Photo', formatValue: () => 'The photo' },
};

interface MergeSheetProps {
  isOpen: boolean;
  duplicate: DiaryShow;
  existingShowId: string;
  onClose: () => void;
  onMerged: (showId: string) => void;
}

/** Asks which value to keep wherever both tickets have one. */
export function MergeSheet({
  duplicate,
  existingShowId,
  onMerged,
  ...sheetProps
}: MergeSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const existing = useAppSelector(state =>
    selectShowById(state, existingShowId),
  );
  const [choices, setChoices] = useState<MergeChoices>({});
  const merge = useAsyncAction(async () =>
    onMerged(await dispatch(mergeDuplicate({ id: duplicate.id, choices }))),
  );

  if (!existing) {
    return (
      <Sheet
        {...sheetProps}
        title="Still syncing"
        message="Your other ticket hasn’t reached this phone yet. Try again when you’re online."
      />
    );
  }
  const shows = { existing, duplicate };
  const conflicts = getMergeConflicts(existing, duplicate);
  return (
    <Sheet
      {...sheetProps}
      title="Merge tickets"
      message={
        conflicts.length > 0
          ? 'Choose what to keep. Everything else is combined.'
          : 'Everything from both tickets is kept.'
      }
    >
      {conflicts.map(field => (
        <Column key={field} role="radiogroup">
          <SectionHeader title={CONFLICT_FORMATS[field].title} />
          {(['existing', 'duplicate'] as const).map(source => {
            const isChosen = source === (choices[field] ?? 'existing');
            return (
              <ListRow
                key={source}
                role="radio"
                aria-checked={isChosen}
                icon={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
                title={CONFLICT_FORMATS[field].formatValue(shows[source])}
                subtitle={SOURCE_LABELS[source]}
                trailing={
                  field === 'photo' ? (
                    <PhotoThumbnail show={shows[source]} />
                  ) : null
                }
                hasDivider={false}
                onPress={() => setChoices({ ...choices, [field]: source })}
              />
            );
          })}
        </Column>
      ))}
      {merge.error ? <ErrorMessage message={formatError(merge.error)} /> : null}
      <Button
        variant="filled"
        label="Merge"
        isLoading={merge.isRunning}
        onPress={merge.run}
      />
    </Sheet>
  );
}

function PhotoThumbnail({ show }: { show: DiaryShow }): ReactElement | null {
  const { uri } = usePhotoUri(show, 'thumbnail');
  return uri ? <Thumbnail source={{ uri }} resizeMethod="resize" /> : null;
}

const Thumbnail = styled.Image`
  width: 56px;
  height: 56px;
  border-radius: ${radius.control}px;
`;

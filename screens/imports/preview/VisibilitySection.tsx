import type { ReactElement } from 'react';
import type { ImportPreview, ShowVisibility } from '../../../api/generated';
import { SectionHeader } from '../../../primitives/headers';
import { Column } from '../../../primitives/layout';
import { SegmentedControl } from '../../../primitives/SegmentedControl';
import { Text } from '../../../primitives/Text';

interface VisibilitySectionProps {
  defaultVisibility: ImportPreview['defaultVisibility'];
  value: ShowVisibility;
  onChange: (visibility: ShowVisibility) => void;
}

export function VisibilitySection({
  defaultVisibility,
  value,
  onChange,
}: VisibilitySectionProps): ReactElement {
  return (
    <Column $gap="sm">
      <SectionHeader title="Who can see them" />
      <SegmentedControl<ShowVisibility>
        label="Who can see them"
        value={value}
        options={[
          {
            value: 'followers',
            label: defaultVisibility === null ? 'Same as before' : 'Followers',
          },
          { value: 'private', label: 'Only me' },
        ]}
        onChange={onChange}
      />
      <Text variant="caption">
        {describeVisibility(defaultVisibility, value)}
      </Text>
    </Column>
  );
}

/** defaultVisibility is "private" for a file with notes, and null for an export. */
function describeVisibility(
  defaultVisibility: ImportPreview['defaultVisibility'],
  value: ShowVisibility,
): string {
  const hasNotes = defaultVisibility === 'private';
  if (value === 'private') {
    return hasNotes
      ? 'Your notes become reviews, so these start out private. You can share any ticket later.'
      : 'You can share any ticket later.';
  }
  if (defaultVisibility === null) {
    return 'Each ticket keeps its own setting. None goes into a feed.';
  }
  return `They appear on your profile${hasNotes ? ', notes included' : ''}, and not in anyone’s feed.`;
}

import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { PhotoField } from '../../components/fields/PhotoField';
import { ReviewField } from '../../components/fields/ReviewField';
import { TagFriendsField } from '../../components/friends/TagFriendsField';
import { KIND_LABELS } from '../../formatters/shows';
import { SectionHeader } from '../../primitives/headers';
import { Column, Fill, Row } from '../../primitives/layout';
import { SegmentedControl } from '../../primitives/SegmentedControl';
import { SwitchRow } from '../../primitives/SwitchRow';
import { SupportingArtistsField } from './SupportingArtistsField';
import type { ShowForm } from './useShowForm';

const KIND_OPTIONS = (['first', 'repeat', 'surprise'] as const).map(value => ({
  value,
  label: KIND_LABELS[value],
}));

interface PersonalFieldsProps {
  form: ShowForm;
  isFestivalSet: boolean;
}

/** What the user adds to the event: kind, review, photo, company and visibility. */
export function PersonalFields({
  form: { fields, photo, editFields, changePhoto },
  isFestivalSet,
}: PersonalFieldsProps): ReactElement {
  return (
    <>
      <Column $gap="sm">
        <SectionHeader title="This one was a" />
        <SegmentedControl
          label="Kind of show"
          options={KIND_OPTIONS}
          value={fields.kind}
          onChange={kind => editFields({ kind })}
        />
      </Column>
      <ReviewField
        review={fields.review ?? ''}
        onChange={review => editFields({ review })}
      />
      <TopAlignedRow $gap="lg">
        <PhotoField {...photo} onChange={changePhoto} />
        <Fill>
          <TagFriendsField
            userIds={fields.taggedUserIds}
            onChange={taggedUserIds => editFields({ taggedUserIds })}
          />
        </Fill>
      </TopAlignedRow>
      {!isFestivalSet && (
        <SupportingArtistsField
          fields={fields}
          onChange={supportingArtists => editFields({ supportingArtists })}
        />
      )}
      <SwitchRow
        icon="lock-outline"
        title="Only me"
        subtitle="Hide this show from friends and followers."
        hasDivider={false}
        isOn={fields.visibility === 'private'}
        onChange={isOn =>
          editFields({ visibility: isOn ? 'private' : 'followers' })
        }
      />
    </>
  );
}

const TopAlignedRow = styled(Row)`
  align-items: flex-start;
`;

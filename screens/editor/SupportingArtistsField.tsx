import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useGetLineupQuery } from '../../api/generated';
import { normalizeName } from '../../model/names';
import type { ShowFields } from '../../model/show';
import { MAX_NAME_LENGTH } from '../../model/showValidation';
import { Button } from '../../primitives/Button';
import { Chip } from '../../primitives/Chip';
import { SectionHeader } from '../../primitives/headers';
import { Column, WrappingRow } from '../../primitives/layout';
import { Sheet } from '../../primitives/Sheet';
import { Skeleton, SkeletonBlock } from '../../primitives/Skeleton';
import { TextField } from '../../primitives/TextField';
import { useDisclosure } from '../../primitives/useDisclosure';

interface SupportingArtistsFieldProps {
  fields: ShowFields;
  onChange: (supportingArtists: string[]) => void;
}

function isListed(name: string, fields: ShowFields): boolean {
  return [fields.artistName, ...fields.supportingArtists].some(
    listedName => normalizeName(listedName) === normalizeName(name),
  );
}

export function SupportingArtistsField({
  fields,
  onChange,
}: SupportingArtistsFieldProps): ReactElement {
  const { supportingArtists } = fields;
  const sheet = useDisclosure();
  const [typedName, setTypedName] = useState('');

  function addArtist(name: string): void {
    if (name !== '' && !isListed(name, fields)) {
      onChange([...supportingArtists, name]);
    }
  }

  function addTypedNameAndClose(): void {
    addArtist(typedName.trim());
    setTypedName('');
    sheet.onClose();
  }

  return (
    <Column $gap="xs">
      <SectionHeader title="Who else played?" />
      <WrappingRow $gap="sm">
        {supportingArtists.map(name => (
          <Chip
            key={name}
            label={name}
            accessibilityLabel={`Remove ${name}`}
            trailingIcon="close"
            onPress={() =>
              onChange(supportingArtists.filter(other => other !== name))
            }
          />
        ))}
        <Chip
          icon="plus"
          color="accent"
          label="Add an opener"
          onPress={sheet.onOpen}
        />
      </WrappingRow>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={addTypedNameAndClose}
        title="Who else did you see?"
        message="They count in your stats and in search."
      >
        <Lineup fields={fields} onChange={onChange} />
        <TextField
          label="Supporting artist"
          placeholder="Name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          maxLength={MAX_NAME_LENGTH}
          value={typedName}
          onChangeText={setTypedName}
          onSubmitEditing={addTypedNameAndClose}
        />
        <Button variant="filled" label="Done" onPress={addTypedNameAndClose} />
      </Sheet>
    </Column>
  );
}

/** Offers the others who played the venue that night. It costs provider quota, so only the open sheet mounts it. */
function Lineup({
  fields,
  onChange,
}: SupportingArtistsFieldProps): ReactElement | null {
  const { venueName, city, date, datePrecision, supportingArtists } = fields;
  const isNightKnown = venueName.trim() && date && datePrecision === 'day';
  const { currentData, isFetching } = useGetLineupQuery(
    isNightKnown ? { venueName, city, date } : skipToken,
  );
  const artistNames = (currentData?.artistNames ?? []).filter(
    name => normalizeName(name) !== normalizeName(fields.artistName),
  );

  function toggleArtist(name: string): void {
    const others = supportingArtists.filter(
      other => normalizeName(other) !== normalizeName(name),
    );
    onChange(isListed(name, fields) ? others : [...others, name]);
  }

  if (isFetching) {
    return (
      <Skeleton label="Looking up who played that night">
        <SkeletonBlock $height={36} $width="70%" />
      </Skeleton>
    );
  }
  return artistNames.length === 0 ? null : (
    <Column $gap="xs">
      <SectionHeader title="That night, from setlist.fm" />
      <WrappingRow $gap="sm">
        {artistNames.map(name => (
          <Chip
            key={name}
            label={name}
            icon={isListed(name, fields) ? 'check' : 'plus'}
            isSelected={isListed(name, fields)}
            onPress={() => toggleArtist(name)}
          />
        ))}
      </WrappingRow>
    </Column>
  );
}

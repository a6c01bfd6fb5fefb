import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ImportDateOrder, ImportPreview } from '../../../api/generated';
import { formatLongShowDate, formatShowDate } from '../../../formatters/dates';
import { Button } from '../../../primitives/Button';
import { SectionHeader } from '../../../primitives/headers';
import { Column, Panel } from '../../../primitives/layout';
import { SegmentedControl } from '../../../primitives/SegmentedControl';
import { Text } from '../../../primitives/Text';

interface DateOrderProps {
  example: NonNullable<ImportPreview['dateOrder']>['example'];
  onChange: (order: ImportDateOrder) => void;
}

/** Asked when no date in the file settles the order. */
export function DateOrderQuestion({
  example,
  onChange,
}: DateOrderProps): ReactElement {
  return (
    <QuestionPanel $gap="md">
      <Column $gap="xs">
        <Text variant="heading" role="heading">
          Which day is {example.text}?
        </Text>
        <Text variant="detail" color="textSecondary">
          The dates in this file read more than one way. Your answer applies to
          all of them.
        </Text>
      </Column>
      <Column $gap="sm">
        {example.readings.map(({ order, date }) => (
          <Button
            key={order}
            label={formatLongShowDate(date)}
            onPress={() => onChange(order)}
          />
        ))}
      </Column>
    </QuestionPanel>
  );
}

/** Lets the user change the answer. */
export function DateOrderSection({
  example,
  order,
  onChange,
}: DateOrderProps & { order: ImportDateOrder }): ReactElement {
  return (
    <Column $gap="sm">
      <SectionHeader title={`${example.text} means`} />
      <SegmentedControl<ImportDateOrder>
        label="Date order"
        value={order}
        options={example.readings.map(reading => ({
          value: reading.order,
          label: formatShowDate(reading.date),
        }))}
        onChange={onChange}
      />
    </Column>
  );
}

const QuestionPanel = styled(Panel)`
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.pending};
`;

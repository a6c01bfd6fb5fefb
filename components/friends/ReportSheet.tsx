import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  useCreateReportMutation,
  type ReportReason,
  type UserSummary,
} from '../../api/generated';
import { formatError } from '../../formatters/errors';
import { Button } from '../../primitives/Button';
import { ErrorMessage } from '../../primitives/ErrorMessage';
import { Icon } from '../../primitives/Icon';
import { ListRow } from '../../primitives/ListRow';
import type { Option } from '../../primitives/SegmentedControl';
import { Sheet } from '../../primitives/Sheet';
import { TextField } from '../../primitives/TextField';
import { useToast } from '../../primitives/Toast';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import type { Disclosure } from '../../primitives/useDisclosure';

const MAX_COMMENT_LENGTH = 500;

const REASONS: Option<ReportReason>[] = [
  { value: 'spam', label: 'Spam' },
  { value: 'harassment', label: 'Harassment or hate' },
  { value: 'inappropriate', label: 'Inappropriate photo or text' },
  { value: 'impersonation', label: 'Pretending to be someone else' },
  { value: 'other', label: 'Something else' },
];

interface ReportSheetProps extends Disclosure {
  user: UserSummary;
  showId?: string;
}

/** Keeps what was typed when it is dismissed. */
export function ReportSheet({
  user,
  showId,
  ...sheet
}: ReportSheetProps): ReactElement {
  const showToast = useToast();
  const [createReport] = useCreateReportMutation();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [comment, setComment] = useState('');

  const report = useAsyncAction(async (selectedReason: ReportReason) => {
    await createReport({
      newReport: {
        userId: user.id,
        showId,
        reason: selectedReason,
        comment: comment.trim() || null,
      },
    }).unwrap();
    sheet.onClose();
    setReason(null);
    setComment('');
    showToast('Report sent. Thanks for telling us.');
  });

  return (
    <Sheet
      {...sheet}
      title={showId ? 'Report this show' : `Report @${user.handle}`}
      message="They won’t know who reported it."
    >
      <View role="radiogroup" aria-label="Reason">
        {REASONS.map(({ value, label }) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === reason}
            title={label}
            onPress={() => setReason(value)}
            trailing={
              <Icon
                name={value === reason ? 'radiobox-marked' : 'radiobox-blank'}
                color={value === reason ? 'accent' : 'textSecondary'}
              />
            }
          />
        ))}
      </View>
      <TextField
        multiline
        label="Anything to add?"
        hint="Optional"
        maxLength={MAX_COMMENT_LENGTH}
        value={comment}
        onChangeText={setComment}
      />
      {report.error ? (
        <ErrorMessage
          message={formatError(report.error, {
            not_found: 'That has already been removed.',
          })}
        />
      ) : null}
      <Button
        variant="filled"
        label="Send report"
        isDisabled={reason === null}
        isLoading={report.isRunning}
        onPress={() => reason && report.run(reason)}
      />
    </Sheet>
  );
}

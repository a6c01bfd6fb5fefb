import type { ReactElement } from 'react';
import { isApiError } from '../../../api/errors';
import type { FestivalDraft } from '../../../model/festivals/festivalDraft';
import { MenuSheet, type MenuAction } from '../../../primitives/MenuSheet';
import { formatErrorPosition } from './previewMessages';

type Answer = Pick<FestivalDraft, 'dateKind' | 'dateOrder'>;

interface Question {
  title: string;
  options: (Omit<MenuAction, 'onPress'> & { answer: Answer })[];
}

const QUESTIONS_BY_CODE: Record<string, Question> = {
  date_kind_required: {
    title: 'When is “Saturday, 1 am” in this schedule?',
    options: [
      {
        title: 'Late on Saturday night',
        icon: 'weather-night',
        answer: { dateKind: 'festival-days' },
      },
      {
        title: 'Early on Saturday morning',
        icon: 'weather-sunset-up',
        answer: { dateKind: 'calendar' },
      },
    ],
  },
  date_order_required: {
    title: 'How does this schedule write dates?',
    options: [
      {
        title: 'Day first',
        subtitle: '03/07 is 3 July',
        icon: 'calendar-today',
        answer: { dateOrder: 'day-first' },
      },
      {
        title: 'Month first',
        subtitle: '03/07 is March 7',
        icon: 'calendar-month',
        answer: { dateOrder: 'month-first' },
      },
    ],
  },
};

export function findQuestion(error: unknown): Question | undefined {
  return isApiError(error) ? QUESTIONS_BY_CODE[error.code ?? ''] : undefined;
}

interface AmbiguitySheetProps {
  /** The sheet is open while this is a refusal that an answer settles. */
  error: unknown;
  onAnswer: (answer: Answer) => void;
  onClose: () => void;
}

export function AmbiguitySheet({
  error,
  onAnswer,
  onClose,
}: AmbiguitySheetProps): ReactElement {
  const question = findQuestion(error);
  return (
    <MenuSheet
      isOpen={question !== undefined}
      title={question?.title ?? ''}
      message={formatErrorPosition(error)}
      actions={(question?.options ?? []).map(({ answer, ...option }) => ({
        ...option,
        onPress: () => onAnswer(answer),
      }))}
      onClose={onClose}
    />
  );
}

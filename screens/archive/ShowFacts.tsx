import type { ReactElement } from 'react';
import { formatOrdinal } from '../../formatters/counts';
import { formatNameList } from '../../formatters/names';
import { getAttendanceNumber } from '../../model/artists';
import { isUpcoming, type DiaryShow } from '../../model/show';
import { Icon, type IconName } from '../../primitives/Icon';
import { Column, Row } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import { useAppSelector } from '../../store/hooks';
import { selectShows } from '../../store/shows/selectors';

/** What the ticket has no room for. */
export function ShowFacts({ show }: { show: DiaryShow }): ReactElement | null {
  const attendanceNumber = useAppSelector(state =>
    getAttendanceNumber(selectShows(state), show),
  );
  const facts: { icon: IconName; text: string }[] = [];
  if (attendanceNumber > 1 && !isUpcoming(show, new Date())) {
    facts.push({
      icon: 'repeat',
      text: `${formatOrdinal(attendanceNumber)} time seeing them`,
    });
  }
  if (show.supportingArtists.length > 0) {
    facts.push({
      icon: 'microphone-variant',
      text: `Also saw ${formatNameList(show.supportingArtists)}`,
    });
  }
  if (show.festival) {
    const { name, year, stage } = show.festival;
    facts.push({
      icon: 'tent',
      text: stage ? `${name} ${year} · ${stage}` : `${name} ${year}`,
    });
  }
  if (show.visibility === 'private') {
    facts.push({ icon: 'lock-outline', text: 'Only you can see this show' });
  }

  return facts.length === 0 ? null : (
    <Column $gap="sm">
      {facts.map(({ icon, text }) => (
        <Row key={icon} $gap="md">
          <Icon name={icon} size={20} color="textSecondary" />
          <Text variant="detail">{text}</Text>
        </Row>
      ))}
    </Column>
  );
}

import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { usePlatform } from '../../platform/PlatformContext';
import { Icon } from '../../primitives/Icon';
import { Text } from '../../primitives/Text';
import { useToast } from '../../primitives/Toast';
import { Touchable } from '../../primitives/Touchable';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';

const HOME_URL = 'https://www.setlist.fm';

/** The attribution that the provider's terms require wherever its data appears. */
export function SetlistFmLink({ url }: { url?: string | null }): ReactElement {
  const { links } = usePlatform();
  const showToast = useToast();

  function openLink(): void {
    links
      .openUrl(url ?? HOME_URL)
      .catch(() => showToast('Couldn’t open setlist.fm.'));
  }

  return (
    <Container role="link" aria-label="Open setlist.fm" onPress={openLink}>
      <Text variant="detailBold" color="accent">
        setlist.fm
      </Text>
      <Icon name="open-in-new" size={16} color="accent" />
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  min-height: ${MIN_TARGET_SIZE}px;
`;

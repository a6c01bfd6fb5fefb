import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { ThemeProvider } from 'styled-components/native';
import { ErrorState } from '../../components/states/ErrorState';
import { StackHeader } from '../../primitives/headers';
import { Fill } from '../../primitives/layout';
import { Screen, useBottomPadding } from '../../primitives/Screen';
import { usePhotoUri } from '../../store/usePhotoUri';
import { darkTheme } from '../../theme/themes';
import type { StackScreenProps } from '../routeParams';

type PhotoSource = StackScreenProps<'Photo'>['route']['params'];

/** A photo at full screen, on black in both themes. */
export function PhotoScreen({
  route,
}: StackScreenProps<'Photo'>): ReactElement {
  const [attemptCount, setAttemptCount] = useState(0);
  return (
    <ThemeProvider theme={darkTheme}>
      <Screen>
        <StackHeader isModal />
        <FullPhoto
          key={attemptCount}
          source={route.params}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      </Screen>
    </ThemeProvider>
  );
}

interface FullPhotoProps {
  source: PhotoSource;
  onRetry: () => void;
}

function FullPhoto({ source, onRetry }: FullPhotoProps): ReactElement {
  const bottomPadding = useBottomPadding();
  const fullPhoto = usePhotoUri(source, 'full');
  const thumbnail = usePhotoUri(source, 'thumbnail');
  const uri = fullPhoto.uri ?? thumbnail.uri;

  if (uri) {
    return (
      <Photo
        accessible
        role="img"
        aria-label="Photo from the night"
        resizeMode="contain"
        source={{ uri }}
        $marginBottom={bottomPadding}
      />
    );
  }
  if (fullPhoto.status === 'failed') {
    return <ErrorState title="Couldn’t load the photo" onRetry={onRetry} />;
  }
  return (
    <Centered>
      <ActivityIndicator
        aria-label="Loading the photo"
        color={darkTheme.colors.accent}
      />
    </Centered>
  );
}

const Photo = styled.Image<{ $marginBottom: number }>`
  flex: 1;
  margin-bottom: ${({ $marginBottom }) => $marginBottom}px;
`;

const Centered = styled(Fill)`
  justify-content: center;
`;

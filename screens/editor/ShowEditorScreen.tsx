import type { ReactElement } from 'react';
import { useLastKnownShow } from '../../components/archive/useLastKnownShow';
import { MissingShow } from '../../components/states/MissingShow';
import type { StackScreenProps } from '../routeParams';
import { ShowEditor } from './ShowEditor';

export function ShowEditorScreen({
  route: { params },
}: StackScreenProps<'ShowEditor'>): ReactElement {
  return 'showId' in params ? (
    <ExistingShowEditor showId={params.showId} />
  ) : (
    <ShowEditor {...params} />
  );
}

function ExistingShowEditor({ showId }: { showId: string }): ReactElement {
  const { show } = useLastKnownShow(showId);
  return show ? <ShowEditor existingShow={show} /> : <MissingShow />;
}

import { useState } from 'react';
import type { DiaryShow } from '../../model/show';
import { useAppSelector } from '../../store/hooks';
import { selectShowById } from '../../store/shows/selectors';

interface LastKnownShow {
  show: DiaryShow | undefined;
  isDeleted: boolean;
}

/** Keeps returning a show after its deletion, so that its screen can slide away, or keep what was typed. */
export function useLastKnownShow(showId: string): LastKnownShow {
  const show = useAppSelector(state => selectShowById(state, showId));
  const [lastShow, setLastShow] = useState(show);
  if (show && show !== lastShow) {
    setLastShow(show);
  }
  return { show: show ?? lastShow, isDeleted: !show };
}

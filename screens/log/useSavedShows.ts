import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAppStore } from '../../store/hooks';
import { selectShows } from '../../store/shows/selectors';
import type { NewShowParams, TabScreenProps } from '../routeParams';

interface SavedShows {
  /** The shows saved with "Save and log another" since the user started. */
  savedShowIds: string[];
  openEditor: (params: NewShowParams) => void;
  finishLogging: () => void;
}

interface SaveListeners {
  /** Called after "Save and log another". */
  onContinue: () => void;
  /** Called when the user returns to the tab after an ordinary save. */
  onFinish: () => void;
}

/** Opens the editor from the Log tab, and follows what it saves. */
export function useSavedShows(
  { navigation, route }: TabScreenProps<'Log'>,
  { onContinue, onFinish }: SaveListeners,
): SavedShows {
  const store = useAppStore();
  const [savedShowIds, setSavedShowIds] = useState<string[]>([]);
  const showCountBeforeEditor = useRef(Infinity);
  const savedShowId = route.params?.savedShowId;

  function finishLogging(): void {
    setSavedShowIds([]);
    onFinish();
  }

  const handleSavedShow = useEffectEvent((showId: string) => {
    showCountBeforeEditor.current = Infinity;
    setSavedShowIds(showIds => [...showIds, showId]);
    navigation.setParams({ savedShowId: undefined });
    onContinue();
  });

  const handleFocus = useEffectEvent(() => {
    if (
      !savedShowId &&
      selectShows(store.getState()).length > showCountBeforeEditor.current
    ) {
      finishLogging();
    }
    showCountBeforeEditor.current = Infinity;
  });

  useEffect(() => {
    if (savedShowId) {
      handleSavedShow(savedShowId);
    }
  }, [savedShowId]);
  useEffect(
    () => navigation.addListener('focus', () => handleFocus()),
    [navigation],
  );

  function openEditor(params: NewShowParams): void {
    showCountBeforeEditor.current = selectShows(store.getState()).length;
    navigation.navigate('ShowEditor', { ...params, canLogAnother: true });
  }

  return { savedShowIds, openEditor, finishLogging };
}

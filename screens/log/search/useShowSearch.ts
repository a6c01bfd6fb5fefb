import { useEffect, useRef, useState } from 'react';
import {
  useSearchSetlistsMutation,
  type SetlistCandidate,
} from '../../../api/generated';
import { formatCalendarDate } from '../../../formatters/dates';
import { formatQuery } from '../../../model/query/formatQuery';
import { spellQuery } from '../../../model/query/prefill';
import {
  MAX_LINE_LENGTH,
  parseShowQueries,
  type ShowQuery,
} from '../../../model/showQuery';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../store/network';

const SLOW_SEARCH_MS = 10_000;

export interface SearchResult {
  status: 'loading' | 'slow' | 'offline' | 'failed' | 'done';
  request: { text: string; queries: ShowQuery[] };
  /** The reading of the line that the results belong to. */
  query: ShowQuery;
  candidates: SetlistCandidate[];
  isApproximate: boolean;
  loadedPageCount: number;
  nextPageStatus: 'none' | 'available' | 'loading' | 'failed';
  error?: unknown;
}

export interface ShowSearch {
  text: string;
  /** Null before the first search. */
  result: SearchResult | null;
  /** The best reading of the text in the field, searched or not. */
  getCurrentQuery: () => ShowQuery;
  changeText: (text: string) => void;
  submitText: () => void;
  /** Searches for queries, and writes the first one into the field. */
  submitQueries: (queries: ShowQuery[]) => void;
  retry: () => void;
  loadNextPage: () => void;
}

function parseText(text: string): ShowQuery[] {
  return parseShowQueries(text, formatCalendarDate(new Date()));
}

/** Pages shift when the provider gains a setlist between two requests. */
function appendCandidates(
  loaded: SetlistCandidate[],
  added: SetlistCandidate[],
): SetlistCandidate[] {
  const loadedIds = new Set(loaded.map(({ setlistId }) => setlistId));
  return [
    ...loaded,
    ...added.filter(({ setlistId }) => !loadedIds.has(setlistId)),
  ];
}

/** Searches on submit only, because all users share the provider's quota. */
export function useShowSearch(): ShowSearch {
  const isOnline = useAppSelector(selectIsOnline);
  const [searchSetlists] = useSearchSetlistsMutation();
  const [text, setText] = useState('');
  const [result, setResult] = useState<SearchResult | null>(null);
  const slowTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(slowTimer.current), []);

  /** Ignores the outcome of a request that a newer one has replaced. */
  function updateResult(
    request: SearchResult['request'],
    changes: Partial<SearchResult>,
  ): void {
    setResult(current =>
      current?.request === request ? { ...current, ...changes } : current,
    );
  }

  async function runSearch(
    requestText: string,
    queries: ShowQuery[],
  ): Promise<void> {
    const request = { text: requestText, queries };
    const status = isOnline ? 'loading' : 'offline';
    setResult({
      status,
      request,
      query: spellQuery(queries[0] ?? {}),
      candidates: [],
      isApproximate: false,
      loadedPageCount: 1,
      nextPageStatus: 'none',
    });
    if (!isOnline) {
      return;
    }
    const timer = setTimeout(
      () => updateResult(request, { status: 'slow' }),
      SLOW_SEARCH_MS,
    );
    slowTimer.current = timer;
    const { data, error } = await searchSetlists({ body: request });
    clearTimeout(timer);
    if (!data) {
      updateResult(request, { status: 'failed', error });
      return;
    }
    const { candidates, queryIndex, isApproximate, hasMore } = data;
    const query = spellQuery(queries[queryIndex] ?? {}, candidates[0]);
    updateResult(request, {
      status: 'done',
      query,
      candidates,
      isApproximate,
      nextPageStatus: hasMore ? 'available' : 'none',
    });
  }

  async function loadNextPage({
    request,
    candidates,
    loadedPageCount,
  }: SearchResult): Promise<void> {
    const page = loadedPageCount + 1;
    updateResult(request, { nextPageStatus: 'loading' });
    const { data } = await searchSetlists({ body: { ...request, page } });
    updateResult(
      request,
      data
        ? {
            candidates: appendCandidates(candidates, data.candidates),
            loadedPageCount: page,
            nextPageStatus: data.hasMore ? 'available' : 'none',
          }
        : { nextPageStatus: 'failed' },
    );
  }

  function changeText(newText: string): void {
    setText(newText);
    if (newText === '') {
      setResult(null);
    }
  }

  function submitText(): void {
    if (text === result?.request.text) {
      runSearch(text, result.request.queries);
    } else if (text.trim() !== '') {
      runSearch(text, parseText(text));
    }
  }

  function submitQueries(queries: ShowQuery[]): void {
    const line = formatQuery(spellQuery(queries[0] ?? {})).slice(
      0,
      MAX_LINE_LENGTH,
    );
    changeText(line);
    if (line !== '') {
      runSearch(line, queries);
    }
  }

  return {
    text,
    result,
    getCurrentQuery: () =>
      text === result?.request.text
        ? result.query
        : spellQuery(parseText(text)[0] ?? {}),
    changeText,
    submitText,
    submitQueries,
    retry: () =>
      result && runSearch(result.request.text, result.request.queries),
    loadNextPage: () => result && loadNextPage(result),
  };
}

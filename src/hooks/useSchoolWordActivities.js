import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { findContentItem } from '../content/catalog';
import { classifyEntries, listActivities } from '../domain/schoolWords';
import { parseStoredWord } from '../domain/wordListParsing';
import { selectSchoolWordList } from '../state/schoolWordsSlice';
import { useContentStatus } from './useContentStatus';

/** Returns `isOpen(contentId)`, which tells whether the active child may open that item. */
export function useIsContentOpen() {
  const getStatus = useContentStatus();
  return useCallback(
    contentId => !getStatus(findContentItem(contentId)).lockReason,
    [getStatus],
  );
}

/** Returns the entries of the active child's saved word list; see parseWordList. */
export function useSchoolWordEntries() {
  const { texts } = useSelector(selectSchoolWordList);
  return useMemo(() => texts.map(parseStoredWord), [texts]);
}

/**
 * Returns the activities of the active child's word list that the child may open:
 * `[{ id, title, illustration, titleAudio, subject, isWriting, routeName, params }]`.
 * It is empty without a list.
 */
export function useSchoolWordActivities() {
  const entries = useSchoolWordEntries();
  const isOpen = useIsContentOpen();
  return useMemo(
    () => listActivities(classifyEntries(entries, isOpen).open),
    [entries, isOpen],
  );
}

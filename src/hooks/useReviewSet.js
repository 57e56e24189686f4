import { useSelector } from 'react-redux';
import { findContentItem, getQuestions } from '../content/catalog';
import { createReviewSet } from '../domain/reviewSet';
import { selectWeakItems } from '../state/selectors/progressSelectors';
import { useContentStatus } from './useContentStatus';
import { useServices } from './useServices';

/**
 * Returns `createQuestionIds(length?)`, which draws the active child's review set
 * for the game player's `questionIds`. It is empty when nothing can be reviewed.
 * It builds question sets, so call it from an event handler, not while rendering.
 */
export function useReviewSet() {
  const { random } = useServices();
  const weakItems = useSelector(selectWeakItems);
  const getStatus = useContentStatus();

  const getOpenQuestions = contentId => {
    const item = findContentItem(contentId);
    return item && !getStatus(item).lockReason ? getQuestions(contentId) : [];
  };

  return length =>
    createReviewSet({ weakItems, getOpenQuestions, random, length });
}

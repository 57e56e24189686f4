import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { getContentItems } from '../../content/catalog';
import { listCertificates } from '../../domain/completion';
import { isMastered } from '../../domain/reviewSet';
import {
  describeConfusion,
  findMissedContent,
} from '../../domain/revisionEntries';
import { selectResults, selectWeakItems } from './progressSelectors';

const selectCurrentWeakItems = createSelector([selectWeakItems], weakItems =>
  Object.values(weakItems).filter(findMissedContent),
);

export const selectMasteredCount = createSelector(
  [selectCurrentWeakItems],
  items => items.filter(isMastered).length,
);

/** The items still to be mastered, most often missed first. */
export const selectRevisionItems = createSelector(
  [selectCurrentWeakItems],
  items =>
    orderBy(
      items.filter(item => !isMastered(item)),
      ['missCount', 'lastMissAt'],
      ['desc', 'desc'],
    ),
);

export const selectRevisionItemsByType = createSelector(
  [selectRevisionItems],
  items => groupBy(items, 'itemType'),
);

/** The confusions of those items, most frequent first, each pair once. */
export const selectConfusions = createSelector([selectRevisionItems], items =>
  uniqBy(
    orderBy(
      items.map(describeConfusion).filter(Boolean),
      'chosenCount',
      'desc',
    ),
    ({ expected, chosen }) => `${expected} ${chosen}`,
  ),
);

export const selectCertificates = createSelector([selectResults], results =>
  listCertificates(getContentItems(), results),
);

import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { getLockReason } from '../domain/access';
import { isEntitlementValid } from '../domain/entitlement';
import { selectEntitlement } from '../state/selectors/appSelectors';
import {
  selectLadders,
  selectResults,
} from '../state/selectors/progressSelectors';
import { useServices } from './useServices';

export function useHasPremium() {
  const { getTime } = useServices();
  return isEntitlementValid(useSelector(selectEntitlement), getTime());
}

/**
 * Returns `getStatus(item)`, which gives the active child's standing on a
 * content item: `{ item, stars, isCompleted, lockReason }`.
 */
export function useContentStatus() {
  const hasPremium = useHasPremium();
  const results = useSelector(selectResults);
  const ladders = useSelector(selectLadders);
  return useCallback(
    item => ({
      item,
      stars: results[item.id]?.stars ?? 0,
      isCompleted: item.id in results,
      lockReason: getLockReason(item, { hasPremium, results, ladders }),
    }),
    [hasPremium, results, ladders],
  );
}

import { useDispatch, useSelector } from 'react-redux';
import { recordCompletion } from '../state/progressSlices';
import { selectActiveProfileId } from '../state/selectors/profileSelectors';
import { useServices } from './useServices';

/** Returns a function that marks the unscored item `contentId` complete for the active child. */
export function useRecordCompletion() {
  const dispatch = useDispatch();
  const profileId = useSelector(selectActiveProfileId);
  const { getTime } = useServices();
  return contentId =>
    dispatch(recordCompletion({ profileId, contentId, endedAt: getTime() }));
}

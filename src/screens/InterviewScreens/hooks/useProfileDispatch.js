import { useDispatch, useSelector } from 'react-redux';
import { selectActiveProfileId } from '../../../state/selectors/profileSelectors';

/** Returns a function that dispatches `createAction(payload)` for the active child. */
export function useProfileDispatch(createAction) {
  const dispatch = useDispatch();
  const profileId = useSelector(selectActiveProfileId);
  return payload => dispatch(createAction({ profileId, ...payload }));
}

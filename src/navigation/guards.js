import { useDispatch, useSelector } from 'react-redux';
import { findContentItem } from '../content/catalog';
import { getContentIdOfQuestion } from '../content/defineQuestionSet';
import { useContentStatus } from '../hooks/useContentStatus';
import { LockedScreen } from '../screens/LockedScreen';
import { ParentGateScreen } from '../screens/ParentScreens/ParentGateScreen';
import { setParentGateOpen } from '../state/runtimeSlice';
import { selectIsParentGateOpen } from '../state/selectors/appSelectors';

/** Shows a parent screen only once the gate is open, however it was reached. */
export function ParentGuard({ children }) {
  const dispatch = useDispatch();
  return useSelector(selectIsParentGateOpen) ? (
    children
  ) : (
    <ParentGateScreen onPass={() => dispatch(setParentGateOpen(true))} />
  );
}

/** Shows a child screen only if the content named by its `contentId` or `questionIds` may be opened. */
export function AccessGuard({ params = {}, children }) {
  const getStatus = useContentStatus();
  const { contentId, questionIds = [] } = params;
  const lockReason = [contentId, ...questionIds.map(getContentIdOfQuestion)]
    .filter(Boolean)
    .map(id => getStatus(findContentItem(id)).lockReason)
    .find(Boolean);
  return lockReason ? <LockedScreen lockReason={lockReason} /> : children;
}

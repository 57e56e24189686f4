import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Holds back any way of leaving the screen while `hasUnsavedChanges`, until the
 * user answers. Call `leaveScreen()` after saving to go without a question.
 */
export function useDiscardConfirmation(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    isLeavingRef.current
      ? navigation.dispatch(data.action)
      : setPendingAction(data.action),
  );

  return {
    isAsking: pendingAction !== null,
    confirmDiscard: () => navigation.dispatch(pendingAction),
    cancelDiscard: () => setPendingAction(null),
    leaveScreen: () => {
      if (!isLeavingRef.current) {
        isLeavingRef.current = true;
        navigation.goBack();
      }
    },
  };
}

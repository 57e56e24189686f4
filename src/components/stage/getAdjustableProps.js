const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Returns the props that let a screen reader read `valueText` and adjust it, by
 * calling `onStep(1)` or `onStep(-1)`.
 */
export function getAdjustableProps(valueText, onStep) {
  return {
    // iOS derives no adjustable trait from role="slider".
    accessibilityRole: 'adjustable',
    'aria-valuetext': valueText,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}

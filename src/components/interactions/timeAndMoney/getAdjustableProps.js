const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props that let a screen reader turn a dial, by calling `onStep(1)` or `onStep(-1)`. */
export function getAdjustableProps(onStep) {
  return {
    role: 'slider',
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}

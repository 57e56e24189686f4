const ACTIVATE_ACTIONS = [{ name: 'activate' }];
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props that make a view with its own gesture a button for screen readers. */
export function getButtonAccessibilityProps(label, onActivate) {
  return {
    accessible: true,
    role: 'button',
    'aria-label': label,
    accessibilityActions: ACTIVATE_ACTIONS,
    // Android sends the action, and iOS the tap.
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
  };
}

/**
 * Returns the props that let a screen reader read `valueText`, if given, and
 * adjust the view, by calling `onStep(1)` or `onStep(-1)`.
 */
export function getAdjustableProps({ valueText, onStep }) {
  return {
    // iOS derives no adjustable trait from role="slider".
    accessibilityRole: 'adjustable',
    'aria-valuetext': valueText,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}

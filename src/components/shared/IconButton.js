import { RADII, TOUCH_TARGETS } from '../../config/theme';
import { Illustration } from './Illustration';
import { EDGE_HEIGHT, RaisedButton } from './RaisedButton';

const ICON_RATIO = 0.64;

/** A round picture button of diameter `size`. `label` is for screen readers. */
export function IconButton({
  icon,
  iconStyle,
  size = TOUCH_TARGETS.child,
  style,
  ...buttonProps
}) {
  return (
    <RaisedButton
      radius={RADII.pill}
      style={[{ width: size, height: size + EDGE_HEIGHT }, style]}
      {...buttonProps}
    >
      <Illustration id={icon} size={size * ICON_RATIO} style={iconStyle} />
    </RaisedButton>
  );
}

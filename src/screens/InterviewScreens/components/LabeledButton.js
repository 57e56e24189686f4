import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { Illustration } from '../../../components/shared/Illustration';
import {
  EDGE_HEIGHT,
  RaisedButton,
} from '../../../components/shared/RaisedButton';
import { TOUCH_TARGETS } from '../../../config/theme';
import { useLayout } from '../../../hooks/useLayout';

/** A button that shares a row with others: `icon` over `label`. */
export function LabeledButton({ icon, label, ...buttonProps }) {
  const { uiScale, width } = useLayout();
  const height = TOUCH_TARGETS.child * uiScale + EDGE_HEIGHT;
  return (
    <RaisedButton
      label={label}
      radius={22 * uiScale}
      style={[styles.button, { height }]}
      {...buttonProps}
    >
      <Illustration id={icon} size={32 * uiScale} />
      <AppText
        isBold
        size={(width < 360 ? 13 : 15) * uiScale}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

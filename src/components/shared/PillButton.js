import { StyleSheet } from 'react-native';
import { RADII, TONES } from '../../config/theme';
import { AppText } from './AppText';
import { Illustration } from './Illustration';
import { RaisedButton } from './RaisedButton';

/** A text button for grown-ups, with an optional `icon`. */
export function PillButton({
  label,
  icon,
  tone = TONES.primary,
  isDisabled,
  ...buttonProps
}) {
  const shownTone = isDisabled ? TONES.muted : tone;
  return (
    <RaisedButton
      label={label}
      tone={shownTone}
      isDisabled={isDisabled}
      radius={RADII.childCard}
      faceStyle={[styles.face, tone === TONES.surface && styles.outlined]}
      {...buttonProps}
    >
      {icon && <Illustration id={icon} size={28} />}
      <AppText
        isBold
        size={18}
        align="center"
        color={shownTone.text}
        style={styles.label}
      >
        {label}
      </AppText>
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 20,
    paddingVertical: 8,
  },
  outlined: { borderWidth: 1.5, borderColor: TONES.surface.edge },
  label: { flexShrink: 1 },
});

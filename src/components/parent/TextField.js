import { useContext } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FONTS } from '../../config/fonts';
import { COLORS, FONT_SIZES, PALETTE, RADII } from '../../config/theme';
import { AppText, MaximumFontScaleContext } from '../shared/AppText';
import { useAnnouncement } from './useAnnouncement';

/** A text input with its `error` beneath it. `label` names it for screen readers. */
export function TextField({ label, error, style, ...inputProps }) {
  const maximumFontScale = useContext(MaximumFontScaleContext);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        maxFontSizeMultiplier={maximumFontScale}
        placeholderTextColor={COLORS.textSecondary}
        style={[styles.input, error && styles.invalidInput, style]}
        {...inputProps}
      />
      {error && (
        <AppText
          role="alert"
          aria-live="polite"
          size={FONT_SIZES.caption}
          color={COLORS.danger}
        >
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.chip,
    borderWidth: 2,
    borderColor: PALETTE.violet500,
    color: COLORS.textPrimary,
    fontFamily: FONTS.chinese,
    fontSize: FONT_SIZES.label,
  },
  invalidInput: { borderColor: COLORS.danger },
});

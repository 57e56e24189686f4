import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/shared/AppText';
import { PillButton } from '../../../../components/shared/PillButton';
import {
  COLORS,
  MAXIMUM_CONTENT_WIDTH,
  SCREEN_MARGIN,
} from '../../../../config/theme';
import { MAXIMUM_SCHOOL_WORD_COUNT } from '../../../../domain/schoolWords';
import { useLayout } from '../../../../hooks/useLayout';

export function PickerFooter({ wordCount, onDone }) {
  const { t } = useTranslation();
  const { insets } = useLayout();
  const excess = wordCount - MAXIMUM_SCHOOL_WORD_COUNT;
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + 10 }]}>
      <View style={styles.row}>
        <AppText
          testID="picked-count"
          aria-live="polite"
          isBold
          color={excess > 0 ? COLORS.danger : COLORS.textPrimary}
          style={styles.count}
        >
          {t(
            excess > 0 ? 'schoolWords.picker.tooMany' : 'schoolWords.wordCount',
            { total: wordCount, maximum: MAXIMUM_SCHOOL_WORD_COUNT, excess },
          )}
        </AppText>
        <PillButton
          testID="finish-picking"
          label={t('schoolWords.picker.done')}
          style={styles.button}
          onPress={onDone}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignItems: 'center',
    paddingTop: 10,
    borderTopWidth: 2,
    borderTopColor: COLORS.surfaceBorder,
    backgroundColor: COLORS.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    width: '100%',
    maxWidth: MAXIMUM_CONTENT_WIDTH,
    paddingHorizontal: SCREEN_MARGIN,
  },
  count: { flex: 1 },
  button: { minWidth: 120 },
});

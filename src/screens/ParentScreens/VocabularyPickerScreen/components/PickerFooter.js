import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/shared/AppText';
import { PillButton } from '../../../../components/shared/PillButton';
import { COLORS } from '../../../../config/theme';
import { MAXIMUM_SCHOOL_WORD_COUNT } from '../../../../domain/schoolWords';

export function PickerFooter({ wordCount, onDone }) {
  const { t } = useTranslation();
  const excess = wordCount - MAXIMUM_SCHOOL_WORD_COUNT;
  return (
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
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  count: { flex: 1 },
  button: { minWidth: 120 },
});

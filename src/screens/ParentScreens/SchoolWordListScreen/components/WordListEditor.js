import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Caption } from '../../../../components/parent/Caption';
import { ParentCard } from '../../../../components/parent/ParentCard';
import { TextField } from '../../../../components/parent/TextField';
import { AppText } from '../../../../components/shared/AppText';
import { PillButton } from '../../../../components/shared/PillButton';
import { TapTarget } from '../../../../components/shared/TapTarget';
import {
  COLORS,
  FONT_SIZES,
  TONES,
  TOUCH_TARGETS,
} from '../../../../config/theme';
import { MAXIMUM_SCHOOL_WORD_COUNT } from '../../../../domain/schoolWords';
import { useLayout } from '../../../../hooks/useLayout';

/** The text field of `draft`, a result of useWordListDraft, with its buttons. */
export function WordListEditor({ draft }) {
  const { t } = useTranslation();
  const { uiScale } = useLayout();
  const inputHeights = { minHeight: 112 * uiScale, maxHeight: 180 * uiScale };
  const counts = {
    total: draft.entries.length,
    maximum: MAXIMUM_SCHOOL_WORD_COUNT,
    excess: draft.entries.length - MAXIMUM_SCHOOL_WORD_COUNT,
  };

  const saveList = () => {
    Keyboard.dismiss();
    draft.saveList();
  };

  return (
    <ParentCard
      title={t('schoolWords.list.field')}
      caption={t('schoolWords.list.fieldCaption')}
    >
      <View>
        <TextField
          testID="word-list-input"
          label={t('schoolWords.list.field')}
          placeholder={t('schoolWords.list.placeholder')}
          error={
            draft.isOverLimit
              ? t('schoolWords.list.tooMany', counts)
              : undefined
          }
          multiline
          autoCapitalize="none"
          value={draft.text}
          onChangeText={draft.setText}
          style={[styles.input, inputHeights]}
        />
        <View style={styles.footer}>
          <Caption testID="word-count" style={styles.count}>
            {t('schoolWords.wordCount', counts)}
          </Caption>
          {draft.text !== '' && (
            <TapTarget
              testID="clear-words"
              label={t('schoolWords.list.clear')}
              style={styles.clearButton}
              onPress={() => draft.setText('')}
            >
              <AppText isBold color={COLORS.colorPrimary}>
                {t('schoolWords.list.clear')}
              </AppText>
            </TapTarget>
          )}
        </View>
      </View>
      <PillButton
        testID="open-vocabulary-picker"
        icon="book"
        label={t('schoolWords.picker.title')}
        tone={TONES.surface}
        onPress={draft.openPicker}
      />
      {draft.hasUnsavedChanges && (
        <PillButton
          testID="save-word-list"
          label={t('common.save')}
          isDisabled={draft.isOverLimit}
          onPress={saveList}
        />
      )}
    </ParentCard>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingTop: 12,
    paddingBottom: 12,
    fontSize: FONT_SIZES.body,
    textAlignVertical: 'top',
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGETS.parent,
    marginBottom: -8,
  },
  count: { flex: 1 },
  clearButton: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGETS.parent,
    paddingHorizontal: 12,
  },
});

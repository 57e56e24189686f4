import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/shared/AppText';
import { Illustration } from '../../../../components/shared/Illustration';
import { RaisedButton } from '../../../../components/shared/RaisedButton';
import { COLORS, TONES } from '../../../../config/theme';
import { useLayout } from '../../../../hooks/useLayout';

/** The back of a premium card. It receives no word. */
export function LockedCard({ onPress }) {
  const { t } = useTranslation();
  const { uiScale } = useLayout();
  return (
    <RaisedButton
      testID="locked-card"
      label={t('flashcards.locked')}
      tone={TONES.violet}
      style={styles.card}
      faceStyle={styles.face}
      onPress={onPress}
    >
      <Illustration id="flashcard_locked" size={220 * uiScale} />
      <AppText
        isBold
        size={22 * uiScale}
        align="center"
        style={{ maxWidth: 230 * uiScale }}
      >
        {t('flashcards.locked')}
      </AppText>
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  face: { gap: 12, padding: 12, borderWidth: 8, borderColor: COLORS.surface },
});

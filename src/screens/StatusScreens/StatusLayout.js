import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { Illustration } from '../../components/shared/Illustration';
import { PillButton } from '../../components/shared/PillButton';
import { LANGUAGES } from '../../config/constants';
import { COLORS, FONT_SIZES } from '../../config/theme';

/**
 * A full-screen state, `status.<name>`, with a retry button if `onRetry` is
 * given. It uses both languages, because the stored choice may be unreadable.
 */
export function StatusLayout({ name, illustration, onRetry }) {
  const { t } = useTranslation();
  const retryLabel = LANGUAGES.map(lng => t('common.retry', { lng }));
  return (
    <View testID={`status-${name}`} style={styles.screen}>
      <Illustration id={illustration} size={160} />
      {LANGUAGES.map(lng => (
        <View key={lng} style={styles.texts}>
          <AppText role="heading" isBold size={FONT_SIZES.label} align="center">
            {t(`status.${name}.title`, { lng })}
          </AppText>
          <AppText
            size={FONT_SIZES.caption}
            color={COLORS.textSecondary}
            align="center"
          >
            {t(`status.${name}.message`, { lng })}
          </AppText>
        </View>
      ))}
      {onRetry && (
        <PillButton
          testID="retry"
          icon="icon_replay"
          label={retryLabel.join(' ')}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 18,
    padding: 24,
    backgroundColor: COLORS.background,
  },
  texts: { gap: 4, maxWidth: 420 },
});

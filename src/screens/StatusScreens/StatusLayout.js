import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Caption } from '../../components/parent/Caption';
import {
  AppText,
  MaximumFontScaleContext,
} from '../../components/shared/AppText';
import { Illustration } from '../../components/shared/Illustration';
import { PillButton } from '../../components/shared/PillButton';
import { LANGUAGES } from '../../config/constants';
import { COLORS, FONT_SIZES, MAXIMUM_FONT_SCALE } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';

const TEXT_WIDTH = 420;

/**
 * A full-screen state, `status.<name>`, with a retry button if `onRetry` is
 * given. It uses both languages, because the stored choice may be unreadable.
 */
export function StatusLayout({ name, illustration, onRetry }) {
  const { t } = useTranslation();
  const { insets, uiScale } = useLayout();
  const retryLabel = LANGUAGES.map(lng => t('common.retry', { lng }));
  const safeArea = { paddingTop: insets.top, paddingBottom: insets.bottom };
  return (
    <MaximumFontScaleContext value={MAXIMUM_FONT_SCALE}>
      <View testID={`status-${name}`} style={[styles.screen, safeArea]}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Illustration id={illustration} size={160 * uiScale} />
          {LANGUAGES.map(lng => (
            <View
              key={lng}
              style={[styles.texts, { maxWidth: TEXT_WIDTH * uiScale }]}
            >
              <AppText
                role="heading"
                isBold
                size={FONT_SIZES.label * uiScale}
                align="center"
              >
                {t(`status.${name}.title`, { lng })}
              </AppText>
              <Caption size={FONT_SIZES.caption * uiScale} align="center">
                {t(`status.${name}.message`, { lng })}
              </Caption>
            </View>
          ))}
          {onRetry && (
            <PillButton
              testID="retry"
              icon="icon_replay"
              label={retryLabel.join(' ')}
              style={styles.button}
              onPress={onRetry}
            />
          )}
        </ScrollView>
      </View>
    </MaximumFontScaleContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 18,
    padding: 24,
  },
  texts: { gap: 4, width: '100%' },
  button: { maxWidth: '100%' },
});

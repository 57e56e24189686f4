import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/shared/AppText';
import { KaiText } from '../../../../components/shared/KaiText';
import { SpeakerButton } from '../../../../components/shared/SpeakerButton';
import { FONTS } from '../../../../config/fonts';
import {
  COLORS,
  MAXIMUM_CONTENT_WIDTH,
  RADII,
  SCREEN_MARGIN,
  SOFT_SHADOW,
  TOUCH_TARGETS,
} from '../../../../config/theme';
import { useLayout } from '../../../../hooks/useLayout';
import { usePlaybackId } from '../hooks/usePlaybackId';

function WordDetails({ word, scale }) {
  return (
    <View testID="word-details" style={styles.details}>
      <KaiText size={36 * scale}>{word.text}</KaiText>
      <View style={styles.reading}>
        <AppText
          fontFamily={FONTS.taughtLatinBold}
          size={17 * scale}
          color={COLORS.colorPrimary}
        >
          {word.jyutping}
        </AppText>
        <AppText size={15 * scale} color={COLORS.textSecondary}>
          {word.english}
        </AppText>
      </View>
    </View>
  );
}

/**
 * Dino's button, which retells the page in spoken Cantonese, beside the tapped
 * `word`, the retelling while it is spoken, or else the English translation.
 */
export function PagePanel({ page, word, onRetell }) {
  const { t } = useTranslation();
  const { uiScale, isCompact } = useLayout();
  const isRetelling = usePlaybackId(page.retellingAudio) !== null;
  const scale = (isCompact ? 0.82 : 1) * uiScale;
  return (
    <View style={styles.row}>
      <SpeakerButton
        testID="retell-page"
        icon="icon_retell"
        label={t('chineseStories.retell')}
        clips={page.retellingAudio}
        size={TOUCH_TARGETS.child * uiScale}
        onPress={onRetell}
      />
      <View
        style={[
          styles.panel,
          { minHeight: 84 * scale, paddingHorizontal: 12 * uiScale },
        ]}
      >
        {word ? (
          <WordDetails word={word} scale={scale} />
        ) : (
          <AppText size={16 * scale} color={COLORS.textSecondary}>
            {isRetelling ? page.retelling : page.translation}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: MAXIMUM_CONTENT_WIDTH - 2 * SCREEN_MARGIN,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  panel: {
    ...SOFT_SHADOW,
    flex: 1,
    justifyContent: 'center',
    paddingVertical: 2,
    borderRadius: RADII.parentCard,
    backgroundColor: COLORS.surface,
  },
  details: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  reading: { flex: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/shared/AppText';
import { BackButton } from '../../../components/shared/BackButton';
import { Backdrop } from '../../../components/shared/Backdrop';
import { Confetti } from '../../../components/shared/Confetti';
import { Dino } from '../../../components/shared/Dino';
import { LightStatusBar } from '../../../components/shared/LightStatusBar';
import { ReplayButton } from '../../../components/shared/ReplayButton';
import { COLORS, RADII, SCREEN_MARGIN, TONES } from '../../../config/theme';
import { ROUND_END_CLIPS, SPEECH } from '../../../content/sounds';
import { STICKER_SPEECH, getSticker } from '../../../content/stickers';
import { useSpeechOnFocus } from '../../../hooks/useAudio';
import { useLayout } from '../../../hooks/useLayout';
import { selectActiveProfile } from '../../../state/selectors/profileSelectors';
import { selectAlbum } from '../../../state/stickersSlice';
import { EarnedStars, useStarSequence } from './EarnedStars';
import { EarnedSticker } from './EarnedSticker';

const LADDER_CLIPS = {
  unlocked: SPEECH.levelUnlocked,
  completed: SPEECH.ladderComplete,
};

/** The end screen. `ladderEvent`, if any, is `{ type: 'unlocked' | 'completed', level }`. */
export function RoundEnd({ stars, ladderEvent, onReplay }) {
  const { t } = useTranslation();
  const { nickname } = useSelector(selectActiveProfile);
  const sticker = getSticker(useSelector(selectAlbum).latestStickerId);
  const { width, height, insets } = useLayout();
  const { shownCount, isComplete } = useStarSequence(stars);
  // The backdrop covers the screen by height, so the content scales with it.
  const scale = Math.min(height / 844, width / 350);
  const buttonSize = Math.max(72, 96 * scale);

  useSpeechOnFocus([
    ROUND_END_CLIPS[stars],
    LADDER_CLIPS[ladderEvent?.type],
    STICKER_SPEECH.earned,
    ...sticker.audio,
  ]);

  return (
    <View testID="round-end" style={styles.screen}>
      <LightStatusBar />
      <Backdrop id="backdrop_celebration" />
      {isComplete && <Confetti />}
      <View style={[styles.sky, { paddingTop: insets.top + 24 * scale }]}>
        <EarnedStars stars={stars} shownCount={shownCount} size={132 * scale} />
        <View
          style={[
            styles.titles,
            {
              borderRadius: RADII.childCard * scale,
              paddingHorizontal: 26 * scale,
              paddingVertical: 12 * scale,
            },
          ]}
        >
          <AppText
            role="heading"
            isBold
            size={40 * scale}
            color={COLORS.textInverse}
            align="center"
          >
            {ladderEvent
              ? t(`player.ladder.${ladderEvent.type}`, ladderEvent)
              : t(`player.endTitle.${stars}`)}
          </AppText>
          <AppText
            isBold
            size={Math.max(16, 20 * scale)}
            color={COLORS.textInverse}
            align="center"
          >
            {t(`player.endMessage.${stars}`, { nickname })}
          </AppText>
        </View>
        <View style={styles.prize}>
          <Dino
            pose="cheer"
            size={250 * scale}
            style={{ marginHorizontal: -14 * scale }}
          />
          <EarnedSticker
            sticker={sticker}
            isShown={isComplete}
            width={Math.max(92, 122 * scale)}
          />
        </View>
      </View>
      <View style={[styles.lawn, { paddingBottom: insets.bottom }]}>
        <BackButton size={buttonSize} />
        <ReplayButton
          tone={TONES.action}
          size={buttonSize}
          onPress={onReplay}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.colorPrimary },
  sky: { height: '75%', alignItems: 'center', justifyContent: 'space-between' },
  // Opaque, so that the confetti passes behind the text.
  titles: {
    marginHorizontal: SCREEN_MARGIN,
    backgroundColor: COLORS.colorPrimaryDark,
  },
  prize: { flexDirection: 'row', alignItems: 'center' },
  lawn: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
  },
});

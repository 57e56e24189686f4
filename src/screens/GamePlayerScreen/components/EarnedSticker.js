import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { AppText } from '../../../components/shared/AppText';
import { Illustration } from '../../../components/shared/Illustration';
import { KaiText } from '../../../components/shared/KaiText';
import { TapTarget } from '../../../components/shared/TapTarget';
import { FONTS } from '../../../config/fonts';
import { COLORS, PALETTE, SHADOW } from '../../../config/theme';
import { useAudio } from '../../../hooks/useAudio';
import { useLocalizedText } from '../../../hooks/useLocalizedText';

const REVEAL_SPRING = { duration: 500, dampingRatio: 0.55 };

/** The round's `sticker` on a card `width` points wide, which springs in once `isShown`. */
export function EarnedSticker({ sticker, isShown, width }) {
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  const { speakClips } = useAudio();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withSpring(isShown ? 1 : 0, REVEAL_SPRING));
  }, [isShown, progress]);

  const revealStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [
      { scale: 0.4 + 0.6 * progress.get() },
      { rotate: `${5 * progress.get()}deg` },
    ],
  }));

  return (
    <Animated.View style={revealStyle}>
      <TapTarget
        testID={`earned-sticker-${sticker.id}`}
        label={t('stickers.earned', { name: getText(sticker.label) })}
        style={[styles.card, { width, borderRadius: width * 0.18 }]}
        onPress={() => speakClips(sticker.audio)}
      >
        <View style={[styles.ground, { borderRadius: width * 0.14 }]}>
          <Illustration id={sticker.illustration} size={width * 0.86} />
        </View>
        <KaiText size={width * 0.2}>{sticker.label.zhHant}</KaiText>
        <AppText
          fontFamily={FONTS.taughtLatin}
          size={width * 0.14}
          align="center"
        >
          {sticker.label.en}
        </AppText>
        <Illustration
          id="icon_sticker_album"
          size={width * 0.36}
          style={[styles.album, { top: -width * 0.16, left: -width * 0.1 }]}
        />
      </TapTarget>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...SHADOW,
    alignItems: 'center',
    padding: 5,
    backgroundColor: COLORS.surface,
  },
  ground: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginBottom: 2,
    backgroundColor: PALETTE.violet200,
  },
  album: { position: 'absolute' },
});

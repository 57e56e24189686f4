import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../../../components/shared/AppText';
import { Illustration } from '../../../../components/shared/Illustration';
import { KaiText } from '../../../../components/shared/KaiText';
import { TapTarget } from '../../../../components/shared/TapTarget';
import { FONTS } from '../../../../config/fonts';
import { COLORS, RADII, TILE_COLORS } from '../../../../config/theme';
import { useLayout } from '../../../../hooks/useLayout';

const FLIP_DURATION_MS = 320;
const TEXT_WIDTH = { compact: 232, regular: 280 };

/** One side of a card. It narrows as it turns, and is transparent while it faces away. */
function CardSide({ isShown, color, testID, children }) {
  const turn = useSharedValue(isShown ? 0 : 1);
  useEffect(() => {
    turn.set(withTiming(isShown ? 0 : 1, { duration: FLIP_DURATION_MS }));
  }, [isShown, turn]);
  const turnStyle = useAnimatedStyle(() => ({
    opacity: turn.get() < 0.5 ? 1 : 0,
    transform: [{ scaleX: Math.abs(Math.cos(turn.get() * Math.PI)) }],
  }));
  return (
    <Animated.View
      testID={testID}
      aria-hidden={!isShown}
      style={[styles.side, { backgroundColor: color }, turnStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** The word in Kai, as large as fits up to `maximumSize`, over its Jyutping. */
function WordReading({ word, maximumSize }) {
  const { uiScale, isCompact } = useLayout();
  const textWidth = isCompact ? TEXT_WIDTH.compact : TEXT_WIDTH.regular;
  const size = Math.min(maximumSize, textWidth / word.chinese.length);
  return (
    <>
      <KaiText size={Math.floor(size * uiScale)}>{word.chinese}</KaiText>
      <AppText
        fontFamily={FONTS.taughtLatinBold}
        size={(isCompact ? 17 : 21) * uiScale}
        align="center"
      >
        {word.jyutping}
      </AppText>
    </>
  );
}

/** The part of a card that flips: the picture and the word, or the word alone. */
export function CardFace({ word, colorIndex, isFlipped, onFlip }) {
  const { isCompact } = useLayout();
  return (
    <TapTarget
      testID="card-face"
      label={`${word.chinese}, ${word.jyutping}`}
      pressedScale={0.98}
      style={styles.face}
      onPress={onFlip}
    >
      <CardSide
        testID="card-front"
        isShown={!isFlipped}
        color={TILE_COLORS[colorIndex % TILE_COLORS.length]}
      >
        <View style={styles.picture}>
          <Illustration
            testID="card-picture"
            id={word.illustration}
            size="100%"
            style={StyleSheet.absoluteFill}
          />
        </View>
        <WordReading word={word} maximumSize={isCompact ? 54 : 84} />
      </CardSide>
      <CardSide
        testID="card-back"
        isShown={isFlipped}
        color={COLORS.background}
      >
        <WordReading word={word} maximumSize={isCompact ? 140 : 190} />
      </CardSide>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1 },
  side: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 8,
    borderRadius: RADII.parentCard,
  },
  picture: { flex: 1, width: '82%' },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AfterFirstFrame } from '../../../../components/shared/AfterFirstFrame';
import { AppText } from '../../../../components/shared/AppText';
import { Badge } from '../../../../components/shared/Badge';
import { Illustration } from '../../../../components/shared/Illustration';
import { KaiText } from '../../../../components/shared/KaiText';
import { TapTarget } from '../../../../components/shared/TapTarget';
import { GuideHand } from '../../../../components/stage/GuideHand';
import {
  useReactionStyle,
  useTimedValue,
} from '../../../../components/stage/motion';
import { SparkleBurst } from '../../../../components/stage/SparkleBurst';
import { StageView } from '../../../../components/stage/StageView';
import { FONTS } from '../../../../config/fonts';
import { COLORS, PALETTE, SHADOW } from '../../../../config/theme';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';

const FLIP_DURATION_MS = 340;
const PERSPECTIVE_WIDTH_RATIO = 5;
const MINIMUM_JYUTPING_SIZE = 13;

function CardFace({ card: { word, face }, width }) {
  if (face === 'picture') {
    return <Illustration id={word.illustration} size={width * 0.82} />;
  }
  return (
    <>
      <KaiText size={width * (word.chinese.length === 1 ? 0.54 : 0.39)}>
        {word.chinese}
      </KaiText>
      <AppText
        fontFamily={FONTS.taughtLatin}
        size={Math.max(MINIMUM_JYUTPING_SIZE, width * 0.14)}
        color={COLORS.colorPrimary}
        align="center"
      >
        {word.jyutping}
      </AppText>
    </>
  );
}

export function MemoryCard({
  card,
  number,
  frame,
  isOpen,
  isMatched,
  hasGuide,
  onPress,
}) {
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  const { width, height } = frame;
  const isFaceUp = isOpen || isMatched;
  const turn = useTimedValue(isFaceUp ? 1 : 0, FLIP_DURATION_MS);
  const matchStyle = useReactionStyle({ isCorrect: isMatched });
  const center = { x: width / 2, y: height / 2 };
  const shape = { borderRadius: width * 0.18, borderWidth: width * 0.04 };

  // The card turns edge-on, swaps sides and turns back, so no side is mirrored.
  const turnStyle = useAnimatedStyle(() => ({
    transform: [
      { perspective: PERSPECTIVE_WIDTH_RATIO * width },
      { rotateY: `${180 * (turn.get() - Math.round(turn.get()))}deg` },
    ],
  }));
  const frontStyle = useAnimatedStyle(() => ({
    opacity: Math.round(turn.get()),
  }));

  return (
    <StageView frame={frame} style={[matchStyle, hasGuide && styles.raised]}>
      <TapTarget
        testID={`card-${card.id}`}
        label={
          isFaceUp
            ? getText(card.word.label)
            : t('actionToys.memory.card', { number })
        }
        style={StyleSheet.absoluteFill}
        onPress={onPress}
      >
        <Animated.View style={[styles.layer, turnStyle]}>
          <View style={[styles.layer, styles.back, shape]}>
            <Illustration id="memory_card_emblem" size={width * 0.78} />
          </View>
          <Animated.View
            style={[
              styles.layer,
              styles.front,
              isMatched && styles.matched,
              shape,
              frontStyle,
            ]}
          >
            <AfterFirstFrame>
              <CardFace card={card} width={width} />
            </AfterFirstFrame>
          </Animated.View>
        </Animated.View>
      </TapTarget>
      {isMatched && <Badge kind="completed" size={14 + width * 0.12} />}
      {isMatched && <SparkleBurst center={center} radius={width * 0.8} />}
      {hasGuide && <GuideHand points={[center]} />}
    </StageView>
  );
}

const styles = StyleSheet.create({
  raised: { zIndex: 1 },
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  back: {
    ...SHADOW,
    borderColor: COLORS.surface,
    backgroundColor: PALETTE.violet700,
  },
  front: { borderColor: COLORS.colorAccent, backgroundColor: COLORS.surface },
  matched: { borderColor: PALETTE.green500 },
});

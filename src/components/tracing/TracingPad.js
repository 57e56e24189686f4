import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { G } from 'react-native-svg';
import { COLORS, PALETTE, SHADOW, TONES } from '../../config/theme';
import { acceptsInput } from '../../domain/tracing';
import { EDGE_HEIGHT } from '../shared/RaisedButton';
import { useReactionStyle } from '../stage/motion';
import { GlyphSvg, Strokes } from './GlyphSvg';
import { InkLayer } from './InkLayer';
import { StrokeAnimation } from './StrokeAnimation';
import { DirectionCue, StartDot } from './StrokeCue';

const FRAME_RATIO = 0.04;
const GUIDE_OPACITY = 0.5;
const FADED_GUIDE_OPACITY = 0.22;

/** Marks the expected stroke. The faded pass shows only its start, until a miss. */
function ExpectedStroke({ strokeData, tracing }) {
  const { strokeIndex, isGuideFaded, missCount } = tracing;
  const median = strokeData.medians[strokeIndex];
  return (
    <>
      {(!isGuideFaded || missCount > 0) && (
        <G testID="stroke-cue">
          <Strokes
            strokeData={strokeData}
            from={strokeIndex}
            to={strokeIndex + 1}
            color={COLORS.colorAccent}
          />
          <DirectionCue median={median} />
        </G>
      )}
      <StartDot point={median[0]} number={strokeIndex + 1} />
    </>
  );
}

/**
 * The framed pad, `size` points wide, for characters and letters alike. `Guide`
 * draws the copybook lines; the other props come from useTracing.
 */
export function TracingPad({
  size,
  Guide,
  strokeData,
  tracing,
  timeline,
  onTouch,
  onStroke,
}) {
  const { t } = useTranslation();
  const { phase, strokeIndex, isGuideFaded, missCount } = tracing;
  const isDemonstrating = phase === 'demonstration';
  const isWritten = strokeIndex === strokeData.strokes.length;
  const cheerStyle = useReactionStyle({ isCorrect: isWritten });
  const frameWidth = Math.round(size * FRAME_RATIO);
  const paperSize = size - 2 * frameWidth;
  const borderRadius = size * 0.09;

  return (
    <View testID={`pad-${phase}`} style={[styles.edge, { borderRadius }]}>
      <View style={[styles.frame, { borderRadius, padding: frameWidth }]}>
        <View style={[styles.paper, { borderRadius: paperSize * 0.06 }]}>
          <GlyphSvg size={paperSize}>
            <Guide />
            <G opacity={isGuideFaded ? FADED_GUIDE_OPACITY : GUIDE_OPACITY}>
              {!isWritten && (
                <Strokes strokeData={strokeData} color={PALETTE.brown200} />
              )}
            </G>
          </GlyphSvg>
          <Animated.View style={[StyleSheet.absoluteFill, cheerStyle]}>
            {!isDemonstrating && (
              <GlyphSvg size={paperSize}>
                <Strokes
                  strokeData={strokeData}
                  to={strokeIndex}
                  color={isWritten ? PALETTE.teal700 : COLORS.textPrimary}
                />
                {!isWritten && (
                  <ExpectedStroke strokeData={strokeData} tracing={tracing} />
                )}
              </GlyphSvg>
            )}
          </Animated.View>
          {timeline && (
            <StrokeAnimation
              key={`${phase}-${missCount}`}
              strokeData={strokeData}
              timeline={timeline}
              size={paperSize}
            />
          )}
          <InkLayer
            size={paperSize}
            label={t('handwriting.pad')}
            isEnabled={acceptsInput(tracing)}
            onTouch={onTouch}
            onStroke={onStroke}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    ...SHADOW,
    paddingBottom: EDGE_HEIGHT,
    backgroundColor: TONES.orange.edge,
  },
  frame: { backgroundColor: TONES.orange.face },
  paper: { backgroundColor: COLORS.surface },
});

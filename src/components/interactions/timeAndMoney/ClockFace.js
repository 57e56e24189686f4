import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { FONTS } from '../../../config/fonts';
import { COLORS, FONT_SIZES, PALETTE } from '../../../config/theme';
import { getHandAngle } from '../../../domain/clock';
import { getPointAtAngle } from '../../../domain/dial';
import { AppText } from '../../shared/AppText';
import { PRESS_TIMING } from '../../shared/pressTiming';
import { HAND_SHAPES } from './clockHandShapes';

/* Lengths are in a view box whose centre is the origin and whose radius is 100. */
const VIEW_BOX = '-100 -100 200 200';
const ORIGIN = { x: 0, y: 0 };
const NUMERAL_RADIUS = 72;
const HALF_LINE_HEIGHT = 0.625;
const PRESS_ZOOM = 1.18;

/** The rim, ticks and numerals of a clock `size` points wide. */
export function ClockDial({ size, hasNumerals = true }) {
  const unit = size / 200;
  const fontSize = Math.max(24 * unit, FONT_SIZES.chart);
  return (
    <View style={styles.layer}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Circle
          r={98}
          fill={PALETTE.yellow500}
          stroke={PALETTE.outline}
          strokeWidth={2.5}
        />
        <Circle
          r={89}
          fill={COLORS.surface}
          stroke={PALETTE.outline}
          strokeWidth={2}
        />
        {range(0, 360, 30).map(angle => {
          const { x, y } = getPointAtAngle(angle, 93.5, ORIGIN);
          return (
            <Circle key={angle} cx={x} cy={y} r={2} fill={PALETTE.outline} />
          );
        })}
      </Svg>
      {hasNumerals &&
        range(1, 13).map(hour => {
          const { x, y } = getPointAtAngle(hour * 30, NUMERAL_RADIUS, ORIGIN);
          const position = {
            left: (x + 80) * unit,
            top: (y + 100) * unit - fontSize * HALF_LINE_HEIGHT,
            width: 40 * unit,
          };
          return (
            <AppText
              key={hour}
              fontFamily={FONTS.latinBold}
              size={fontSize}
              align="center"
              style={[styles.numeral, position]}
            >
              {hour}
            </AppText>
          );
        })}
    </View>
  );
}

/**
 * One hand, turned on the UI thread by the shared value `time`. It grows while
 * the optional shared value `pressedHand` names it. `isActive` rings its grip.
 */
export function ClockHand({
  hand,
  time,
  pressedHand,
  size,
  hasGrip = false,
  isActive = false,
}) {
  const { length, gripRadius, width, color } = HAND_SHAPES[hand];
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${getHandAngle(hand, time.get())}deg` },
      {
        scale: withTiming(
          pressedHand?.get() === hand ? PRESS_ZOOM : 1,
          PRESS_TIMING,
        ),
      },
    ],
  }));
  const halfWidth = width / 2 + 1;
  const outline = `M${-halfWidth} 0V${width - length}L0 ${-length - 2}L${halfWidth} ${width - length}V0Z`;
  return (
    <Animated.View style={[styles.layer, rotationStyle]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        {isActive && (
          <Circle
            cy={-gripRadius}
            r={14}
            fill={PALETTE.yellow500}
            opacity={0.55}
          />
        )}
        <Path
          d={outline}
          fill={color}
          stroke={PALETTE.outline}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {hasGrip && (
          <Circle cy={-gripRadius} r={width * 0.28} fill={COLORS.surface} />
        )}
        <Circle
          r={7}
          fill={PALETTE.yellow500}
          stroke={PALETTE.outline}
          strokeWidth={2}
        />
      </Svg>
    </Animated.View>
  );
}

/** A still clock, `size` points wide, that shows `time` in minutes after 12:00. */
export function ClockFace({ time, size }) {
  const sharedTime = useDerivedValue(() => time);
  return (
    <View style={{ width: size, height: size }}>
      <ClockDial size={size} />
      <ClockHand hand="minute" time={sharedTime} size={size} />
      <ClockHand hand="hour" time={sharedTime} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  numeral: { position: 'absolute' },
});

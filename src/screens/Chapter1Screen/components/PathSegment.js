import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Illustration } from '../../../components/shared/Illustration';
import { COLORS } from '../../../config/theme';

/** The sandy track between the points `from` and `to`, with two footprints. */
export const PathSegment = memo(({ from, to, trackWidth }) => {
  const left = Math.min(from.x, to.x);
  const width = Math.abs(to.x - from.x);
  const height = to.y - from.y + trackWidth;
  const startX = from.x - left;
  const endX = to.x - left;
  const startY = trackWidth / 2;
  const endY = height - trackWidth / 2;
  const reach = (endX - startX) * 0.55;
  const curve = `M${startX} ${startY}C${startX + reach} ${startY} ${endX - reach} ${endY} ${endX} ${endY}`;
  const printSize = trackWidth * 0.42;
  const direction = Math.sign(reach);
  return (
    <View style={[styles.segment, { left, top: from.y - startY }]}>
      <Svg width={width} height={height}>
        <Path
          d={curve}
          fill="none"
          stroke={COLORS.pathEdge}
          strokeWidth={trackWidth}
        />
        <Path
          d={curve}
          fill="none"
          stroke={COLORS.path}
          strokeWidth={trackWidth - 7}
        />
      </Svg>
      {[-1, 1].map(step => (
        <Illustration
          key={step}
          id="icon_footprint"
          size={printSize}
          tintColor={COLORS.pathEdge}
          style={[
            styles.footprint,
            {
              left:
                (width - printSize) / 2 + step * direction * printSize * 0.6,
              top: (height - printSize) / 2 + step * printSize * 0.45,
              transform: [{ rotate: `${180 - direction * 55}deg` }],
            },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  segment: { position: 'absolute', pointerEvents: 'none' },
  footprint: { position: 'absolute' },
});

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '../../../components/shared/Illustration';

/** The sandy track between the points `from` and `to`. Its picture runs from left to right. */
export const PathSegment = memo(({ from, to, trackWidth }) => (
  <Illustration
    id="scenery_track"
    width={Math.abs(to.x - from.x)}
    height={to.y - from.y + trackWidth}
    resizeMode="stretch"
    style={[
      styles.segment,
      { left: Math.min(from.x, to.x), top: from.y - trackWidth / 2 },
      to.x < from.x && styles.flipped,
    ]}
  />
));

const styles = StyleSheet.create({
  segment: { position: 'absolute' },
  flipped: { transform: [{ scaleX: -1 }] },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { RADII, SHADOW } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { Illustration } from '../shared/Illustration';

// A wider frame would crop too much from the top and bottom of a square page.
const MAXIMUM_ASPECT_RATIO = 1.08;
const FADE_DURATION_MS = 250;

/** Fills the free height with `illustration`: edge to edge, or centred where the window is too wide. */
export function StoryPicture({ illustration }) {
  const { width: windowWidth, height: windowHeight } = useLayout();
  const [height, setHeight] = useState(windowHeight);
  const width = Math.min(windowWidth, height * MAXIMUM_ASPECT_RATIO);
  return (
    <View
      style={styles.area}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <Animated.View
        key={illustration}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        style={[styles.frame, { width }, width < windowWidth && styles.inset]}
      >
        <Illustration
          testID="story-picture"
          id={illustration}
          size="100%"
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center' },
  frame: { flex: 1, overflow: 'hidden' },
  inset: {
    ...SHADOW,
    borderBottomLeftRadius: RADII.childCard,
    borderBottomRightRadius: RADII.childCard,
  },
});

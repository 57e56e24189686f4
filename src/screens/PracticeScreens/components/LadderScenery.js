import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/shared/Illustration';
import { COLORS } from '../../../config/theme';
import { RUNG_WIDTH } from './Rung';

export const SUMMIT_HEIGHT = 132;
const GROUND_HEIGHT = 96;
const GROUND_OVERLAP = 40;

// `top` and `left` are percentages of the scrolling content.
const CLOUDS = [
  { top: '3%', left: '62%' },
  { top: '17%', left: '-8%' },
  { top: '33%', left: '76%' },
  { top: '48%', left: '-4%' },
  { top: '63%', left: '72%' },
  { top: '78%', left: '2%' },
];

/** The clouds and the lawn behind the ladder. */
export function LadderScenery({ scale, bottomInset }) {
  return (
    <View style={styles.scenery}>
      {CLOUDS.map(position => (
        <Illustration
          key={position.top}
          id="scenery_cloud"
          size={130 * scale}
          style={[styles.cloud, position]}
        />
      ))}
      <View
        style={[
          styles.lawn,
          {
            height:
              getGroundHeight(scale, bottomInset) + GROUND_OVERLAP * scale,
          },
        ]}
      >
        {[
          'scenery_flowers',
          'scenery_mushrooms',
          'scenery_pond',
          'scenery_bush',
        ].map(id => (
          <Illustration
            key={id}
            id={id}
            size={64 * scale}
            style={{ marginTop: (GROUND_OVERLAP + 8) * scale }}
          />
        ))}
      </View>
    </View>
  );
}

/** Returns the height of the lawn below the lowest rung. */
export function getGroundHeight(scale, bottomInset) {
  return GROUND_HEIGHT * scale + bottomInset;
}

/** The prize on the cloud that the ladder leads to. */
export function LadderSummit({ scale }) {
  const size = SUMMIT_HEIGHT * scale;
  return (
    <View style={[styles.summit, { width: RUNG_WIDTH * scale, height: size }]}>
      <Illustration
        id="ladder_summit"
        size={size}
        style={{ marginTop: 8 * scale }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scenery: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  cloud: { position: 'absolute' },
  lawn: {
    position: 'absolute',
    right: '-6%',
    bottom: 0,
    left: '-6%',
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    borderTopLeftRadius: 120,
    borderTopRightRadius: 120,
    backgroundColor: COLORS.lawn,
  },
  summit: { alignItems: 'center', zIndex: 1, pointerEvents: 'none' },
});

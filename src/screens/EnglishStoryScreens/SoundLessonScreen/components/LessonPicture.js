import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../../components/shared/Illustration';
import { PALETTE, RADII } from '../../../../config/theme';

/** Fills the free height of a LessonCard with `illustration` on a tinted ground. */
export function LessonPicture({ illustration, testID }) {
  return (
    <View style={styles.ground}>
      <Illustration
        testID={testID}
        id={illustration}
        size="90%"
        style={styles.picture}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    flex: 1,
    alignSelf: 'stretch',
    borderRadius: RADII.parentCard,
    backgroundColor: PALETTE.blue200,
  },
  picture: { position: 'absolute', left: '5%', top: '5%' },
});

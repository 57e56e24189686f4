import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { MAXIMUM_STARS } from '../../config/constants';
import { Illustration } from './Illustration';

/** Three stars, of which `stars` are filled. */
export function StarRow({ stars, size = 28, style }) {
  return (
    <View style={[styles.row, style]}>
      {range(MAXIMUM_STARS).map(index => (
        <Illustration
          key={index}
          id={index < stars ? 'icon_star' : 'icon_star_empty'}
          size={size}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

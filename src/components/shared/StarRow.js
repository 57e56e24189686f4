import { StyleSheet, View } from 'react-native';
import { MAXIMUM_STARS } from '../../config/constants';
import { Illustration } from './Illustration';

/** Three stars, of which `stars` are filled. One picture, because a menu shows many rows. */
export function StarRow({ stars, size = 28, style }) {
  return (
    <View style={[styles.row, style]}>
      <Illustration
        id={`icon_star_row_${stars}`}
        width={MAXIMUM_STARS * size}
        height={size}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', pointerEvents: 'none' },
});

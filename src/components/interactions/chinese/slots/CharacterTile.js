import { StyleSheet, View } from 'react-native';
import { FONTS } from '../../../../config/fonts';
import { COLORS, PALETTE } from '../../../../config/theme';
import { AppText } from '../../../shared/AppText';
import { KaiText } from '../../../shared/KaiText';
import { useStage } from '../../../stage/StageContext';

/** A block that fills its parent and shows `chinese` at `size` stage units, or else `children`. */
export function CharacterTile({ chinese, jyutping, size, children }) {
  const { scale } = useStage();
  const fontSize = size * scale * (jyutping ? 0.8 : 1);
  const edgeStyle = {
    borderRadius: 16 * scale,
    borderWidth: 2 * scale,
    borderBottomWidth: 5 * scale,
  };
  return (
    <View style={[styles.tile, edgeStyle]}>
      {children ?? (
        <KaiText size={fontSize} style={{ lineHeight: fontSize * 1.1 }}>
          {chinese}
        </KaiText>
      )}
      {jyutping && (
        <AppText
          fontFamily={FONTS.taughtLatin}
          color={COLORS.colorPrimary}
          size={13 * scale}
        >
          {jyutping}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: PALETTE.brown200,
    backgroundColor: COLORS.surface,
  },
});

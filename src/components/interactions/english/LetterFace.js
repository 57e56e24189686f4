import { StyleSheet, View } from 'react-native';
import { FONTS } from '../../../config/fonts';
import { COLORS, PALETTE } from '../../../config/theme';
import { AppText } from '../../shared/AppText';
import { useStage } from '../../stage/StageContext';

/** Fills its parent with `letter`, `size` units tall. `variant` is fixed, movable, correct or empty. */
export function LetterFace({ letter, size, variant }) {
  const { scale } = useStage();
  return (
    <View style={[styles.face, styles[variant], { borderRadius: 12 * scale }]}>
      <AppText
        fontFamily={FONTS.taughtLatinBold}
        size={size * scale}
        color={variant === 'empty' ? COLORS.colorPrimary : COLORS.textPrimary}
      >
        {letter}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderBottomWidth: 5,
  },
  fixed: { backgroundColor: PALETTE.orange200, borderColor: PALETTE.brown500 },
  movable: {
    backgroundColor: PALETTE.yellow200,
    borderColor: COLORS.colorAccentDark,
  },
  correct: { backgroundColor: PALETTE.green200, borderColor: PALETTE.green700 },
  empty: {
    backgroundColor: COLORS.primarySurface,
    borderColor: PALETTE.violet500,
    borderStyle: 'dashed',
    borderBottomWidth: 2,
  },
});

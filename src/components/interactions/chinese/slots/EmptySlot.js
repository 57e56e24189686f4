import { StyleSheet, View } from 'react-native';
import { COLORS, PALETTE } from '../../../../config/theme';
import { AppText } from '../../../shared/AppText';
import { KaiText } from '../../../shared/KaiText';
import { useStage } from '../../../stage/StageContext';

/** A dashed gap that fills its parent. It shows `guideCharacter` faintly, or a question mark if `isNext`. */
export function EmptySlot({ isNext, guideCharacter }) {
  const { scale } = useStage();
  const edgeStyle = { borderRadius: 12 * scale, borderWidth: 2 * scale };
  return (
    <View style={[styles.slot, edgeStyle, isNext && styles.next]}>
      {guideCharacter ? (
        <KaiText size={48 * scale} color={PALETTE.brown500}>
          {guideCharacter}
        </KaiText>
      ) : (
        <AppText isBold size={32 * scale} color={COLORS.colorPrimary}>
          {isNext ? '?' : ''}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: PALETTE.brown200,
    backgroundColor: COLORS.background,
  },
  next: {
    borderColor: COLORS.colorAccentDark,
    backgroundColor: PALETTE.yellow200,
  },
});

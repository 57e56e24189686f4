import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { Dino } from '../../../components/shared/Dino';
import { Illustration } from '../../../components/shared/Illustration';
import { TapTarget } from '../../../components/shared/TapTarget';
import { COLORS, RADII } from '../../../config/theme';

export const RUNG_WIDTH = 96;
export const RUNG_HEIGHT = 108;

/** One step of the ladder with its level number, and Dino in `dinoPose` if he stands on it. */
export function Rung({ level, isReached, dinoPose, scale, onPress }) {
  const { t } = useTranslation();
  const size = { width: RUNG_WIDTH * scale, height: RUNG_HEIGHT * scale };
  return (
    <TapTarget
      testID={`rung-${level}`}
      label={t('practice.hearLevel', { level })}
      pressedScale={0.97}
      style={[styles.rung, size]}
      onPress={onPress}
    >
      <Illustration
        id="ladder_section"
        resizeMode="stretch"
        style={styles.section}
        {...size}
      />
      {dinoPose && (
        <Dino pose={dinoPose} size={84 * scale} style={styles.dino} />
      )}
      <View
        style={[
          styles.plate,
          isReached && styles.reachedPlate,
          { width: 40 * scale, height: 28 * scale },
        ]}
      >
        <AppText
          isBold
          size={18 * scale}
          color={isReached ? COLORS.textInverse : COLORS.textSecondary}
        >
          {level}
        </AppText>
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  rung: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 2 },
  section: { position: 'absolute', top: 0 },
  dino: { position: 'absolute', top: 0 },
  plate: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.textPrimary,
    backgroundColor: COLORS.surface,
  },
  reachedPlate: { backgroundColor: COLORS.colorPrimary },
});

import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, PALETTE, RADII, SHADOW } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { Illustration } from './Illustration';

const STEP_COLORS = {
  done: { ground: COLORS.colorAction, print: COLORS.surface },
  current: { ground: COLORS.colorAccent, print: COLORS.textPrimary },
  ahead: { ground: COLORS.background, print: PALETTE.cream700 },
};

function getStepColors(index, currentIndex) {
  if (index === currentIndex) {
    return STEP_COLORS.current;
  }
  return index < currentIndex ? STEP_COLORS.done : STEP_COLORS.ahead;
}

/** One footprint for each of `count` steps. */
export function FootprintProgress({ count, currentIndex }) {
  const { t } = useTranslation();
  const { uiScale } = useLayout();
  return (
    <View
      accessible
      testID="progress"
      aria-label={t('common.step', {
        step: Math.min(currentIndex + 1, count),
        total: count,
      })}
      style={[styles.pill, { height: 54 * uiScale }]}
    >
      {range(count).map(index => {
        const { ground, print } = getStepColors(index, currentIndex);
        return (
          <View
            key={index}
            style={[
              styles.step,
              { maxWidth: 40 * uiScale, backgroundColor: ground },
            ]}
          >
            <Illustration id="icon_footprint" size="72%" tintColor={print} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...SHADOW,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: 2,
    paddingHorizontal: 8,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  step: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});

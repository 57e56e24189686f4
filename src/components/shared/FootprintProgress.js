import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOW } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { Illustration } from './Illustration';

function getStepIcon(index, currentIndex) {
  if (index === currentIndex) {
    return 'icon_step_current';
  }
  return index < currentIndex ? 'icon_step_done' : 'icon_step_ahead';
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
      {range(count).map(index => (
        <Illustration
          key={index}
          id={getStepIcon(index, currentIndex)}
          size={40 * uiScale}
          style={styles.step}
        />
      ))}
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
  step: { flexShrink: 1 },
});

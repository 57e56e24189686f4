import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../../components/shared/Illustration';
import { COLORS, RADII, SCREEN_MARGIN } from '../../../../config/theme';
import { useLayout } from '../../../../hooks/useLayout';

/** The fruit of `rows`, in a strip under the header. */
export function FruitBasket({ rows }) {
  const { t } = useTranslation();
  const { width, uiScale } = useLayout();
  const size = Math.min(
    28 * uiScale,
    (width - 3 * SCREEN_MARGIN) / rows.length,
  );
  return (
    <View
      accessible
      testID="fruit-basket"
      aria-label={t('actionToys.racing.fruitCount', {
        fruitCount: rows.length,
      })}
      style={[styles.basket, { marginHorizontal: SCREEN_MARGIN * uiScale }]}
    >
      {rows.map(({ word }, index) => (
        <Illustration key={index} id={word.illustration} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  basket: {
    flexDirection: 'row',
    alignSelf: 'flex-end',
    marginTop: 6,
    paddingHorizontal: SCREEN_MARGIN / 2,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
    pointerEvents: 'none',
  },
});

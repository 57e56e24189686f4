import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/shared/AppText';
import { Illustration } from '../../../../components/shared/Illustration';
import { TapTarget } from '../../../../components/shared/TapTarget';
import { COLORS, FONT_SIZES, PALETTE, RADII } from '../../../../config/theme';

/** The plans, each with the store's own price as its most prominent text. */
export function PlanPicker({ plans, selectedPlan, isDisabled, onSelect }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.list}>
      {plans.map(plan => {
        const isSelected = plan === selectedPlan;
        const name = t(`billing.planName.${plan.period}`);
        const price = t(`billing.price.${plan.period}`, plan);
        return (
          <TapTarget
            key={plan.productId}
            testID={`plan-${plan.productId}`}
            role="radio"
            aria-checked={isSelected}
            label={`${name}, ${price}`}
            isDisabled={isDisabled}
            pressedScale={0.98}
            style={[styles.plan, isSelected && styles.selectedPlan]}
            onPress={() => onSelect(plan)}
          >
            <View style={styles.texts}>
              <AppText size={FONT_SIZES.caption} color={COLORS.textSecondary}>
                {name}
              </AppText>
              <AppText isBold size={22}>
                {price}
              </AppText>
            </View>
            <View style={[styles.mark, isSelected && styles.selectedMark]}>
              {isSelected && <Illustration id="icon_tick" size={20} />}
            </View>
          </TapTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.parentCard,
    borderWidth: 2,
    borderColor: COLORS.surfaceBorder,
    backgroundColor: COLORS.surface,
  },
  selectedPlan: {
    borderColor: COLORS.colorPrimary,
    backgroundColor: COLORS.primarySurface,
  },
  texts: { flex: 1 },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: PALETTE.gray700,
  },
  selectedMark: {
    borderColor: COLORS.colorPrimary,
    backgroundColor: COLORS.colorPrimary,
  },
});

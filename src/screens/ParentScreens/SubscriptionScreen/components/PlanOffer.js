import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/parent/Notice';
import { AppText } from '../../../../components/shared/AppText';
import { PillButton } from '../../../../components/shared/PillButton';
import { COLORS, FONT_SIZES } from '../../../../config/theme';
import { usePlans } from '../hooks/usePlans';
import { PlanPicker } from './PlanPicker';
import { Progress } from './Progress';

/** The plans with Subscribe and the renewal terms, or why there are none to show. */
export function PlanOffer({ storeName, isBusy, onSubscribe }) {
  const { t } = useTranslation();
  const { status, plans, loadPlans } = usePlans();
  const [chosenPlan, setChosenPlan] = useState(null);
  const plan = chosenPlan ?? plans[0];

  if (status === 'loading') {
    return <Progress testID="plans-loading" message={t('billing.loading')} />;
  }
  if (status !== 'ready') {
    return (
      <Notice
        testID={`plans-${status}`}
        message={t(
          status === 'offline'
            ? 'billing.outcome.offline'
            : 'billing.plansFailed',
        )}
      >
        <PillButton
          testID="reload-plans"
          label={t('common.retry')}
          onPress={loadPlans}
        />
      </Notice>
    );
  }
  return (
    <>
      <PlanPicker
        plans={plans}
        selectedPlan={plan}
        isDisabled={isBusy}
        onSelect={setChosenPlan}
      />
      <AppText size={FONT_SIZES.caption} color={COLORS.textSecondary}>
        {t('billing.renewal', {
          price: t(`billing.price.${plan.period}`, plan),
          storeName,
        })}
      </AppText>
      <PillButton
        testID="subscribe"
        label={t('billing.subscribe')}
        isDisabled={isBusy}
        onPress={() => onSubscribe(plan.productId)}
      />
    </>
  );
}

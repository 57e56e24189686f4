import { useTranslation } from 'react-i18next';
import { ChildScreenLayout } from '../../components/shared/ChildScreenLayout';
import { PlanGoodbye } from './components/PlanGoodbye';
import { PlanSteps } from './components/PlanSteps';
import { useDailyPlan } from './hooks/useDailyPlan';

export function DailyPlanScreen() {
  const { t } = useTranslation();
  const { steps } = useDailyPlan();
  const nextStep = steps.find(step => !step.isDone);
  return (
    <ChildScreenLayout
      testID="daily-plan"
      backdrop="backdrop_meadow"
      title={t('dailyPlan.title')}
    >
      {nextStep ? (
        <PlanSteps steps={steps} nextStep={nextStep} />
      ) : (
        <PlanGoodbye steps={steps} />
      )}
    </ChildScreenLayout>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ParentCard } from '../../../../components/parent/ParentCard';
import {
  AppText,
  MaximumFontScaleContext,
} from '../../../../components/shared/AppText';
import { PillButton } from '../../../../components/shared/PillButton';
import { ROUTES } from '../../../../config/routeNames';
import { TONES } from '../../../../config/theme';
import { MAXIMUM_FONT_SCALE } from '../../components/ParentPanel';
import { ScrollingColumn } from './ScrollingColumn';
import { SummaryRow } from './SummaryRow';

/** Lists the asked `questions` with their `marks`, for the parent. */
export function Summary({ questions, marks, onMark, onRestart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPractice = questions.some(({ id }) => marks[id] === 'practiseAgain');
  return (
    <MaximumFontScaleContext value={MAXIMUM_FONT_SCALE}>
      <ScrollingColumn testID="mock-summary">
        <ParentCard title={t('interview.summary.title')}>
          <AppText>
            {t(
              `interview.summary.${hasPractice ? 'hasPractice' : 'allConfident'}`,
            )}
          </AppText>
        </ParentCard>
        {questions.map(question => (
          <SummaryRow
            key={question.id}
            question={question}
            mark={marks[question.id]}
            onMark={mark => onMark({ questionId: question.id, mark })}
          />
        ))}
        <PillButton
          testID="restart-mock"
          label={t('interview.summary.again')}
          onPress={onRestart}
        />
        <PillButton
          testID="leave-mock"
          label={t('interview.summary.done')}
          tone={TONES.surface}
          onPress={() => navigation.popTo(ROUTES.interviewClass)}
        />
      </ScrollingColumn>
    </MaximumFontScaleContext>
  );
}

import isEmpty from 'lodash/isEmpty';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyCard } from '../../../components/parent/EmptyCard';
import { ParentScreenLayout } from '../../../components/parent/ParentScreenLayout';
import { AfterFirstFrame } from '../../../components/shared/AfterFirstFrame';
import { PillButton } from '../../../components/shared/PillButton';
import { ROUTES } from '../../../config/routeNames';
import { selectActiveProfile } from '../../../state/selectors/profileSelectors';
import {
  selectDailyScores,
  selectLadders,
  selectResults,
  selectWeakItems,
} from '../../../state/selectors/progressSelectors';
import { ChapterProgress } from './components/ChapterProgress';
import { Confusions } from './components/Confusions';
import { LadderProgress } from './components/LadderProgress';
import { ProfileSummary } from './components/ProfileSummary';
import { ReportActions } from './components/ReportActions';
import { RevisionCard } from './components/RevisionCard';
import { RevisionWorksheets } from './components/RevisionWorksheets';
import { ScoreChart } from './components/ScoreChart';

const selectHasPlayed = state =>
  [selectResults, selectDailyScores, selectWeakItems, selectLadders].some(
    selectProgress => !isEmpty(selectProgress(state)),
  );

export function ReportCardScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useSelector(selectActiveProfile);
  const hasPlayed = useSelector(selectHasPlayed);

  return (
    <ParentScreenLayout testID="report-card" title={t('parent.reportCard')}>
      <ProfileSummary profile={profile} />
      {hasPlayed ? (
        <>
          <ScoreChart />
          <ChapterProgress classLevel={profile.classLevel} />
          <AfterFirstFrame>
            <RevisionCard nickname={profile.nickname} />
            <ReportActions />
            <Confusions />
            <RevisionWorksheets />
            <LadderProgress />
          </AfterFirstFrame>
        </>
      ) : (
        <>
          <EmptyCard
            testID="report-first-day"
            illustration="dino_wave"
            title={t('report.firstDay.title')}
            message={t('report.firstDay.message', {
              nickname: profile.nickname,
            })}
          >
            <PillButton
              testID="go-to-games"
              label={t('report.firstDay.action')}
              onPress={() => navigation.popTo(ROUTES.home)}
            />
          </EmptyCard>
          <ChapterProgress classLevel={profile.classLevel} />
        </>
      )}
    </ParentScreenLayout>
  );
}

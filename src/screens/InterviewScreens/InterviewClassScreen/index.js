import { useTranslation } from 'react-i18next';
import { TileGrid } from '../../../components/shared/TileGrid';
import { ROUTES } from '../../../config/routeNames';
import { TONES } from '../../../config/theme';
import { INTERVIEW_ITEMS } from '../../../content/interview';
import { INTERVIEW_SPEECH } from '../../../content/interview/interviewSpeech';
import { MOCK_QUESTION_COUNT } from '../../../domain/interviewSelection';
import { useSpeechOnFocus } from '../../../hooks/useAudio';
import { InterviewRoom } from '../components/InterviewRoom';
import { PictureRowButton } from '../components/PictureRowButton';
import { CategoryTile } from './components/CategoryTile';

export function InterviewClassScreen({ navigation }) {
  const { t } = useTranslation();
  const total = INTERVIEW_ITEMS.flatMap(item =>
    item.getInterviewQuestions(),
  ).length;
  useSpeechOnFocus(INTERVIEW_SPEECH.welcome);
  return (
    <InterviewRoom
      testID="interview-class"
      isScrollable
      title={t('interview.title')}
      subtitle={t('interview.questionCount', { total })}
    >
      <TileGrid
        items={INTERVIEW_ITEMS}
        header={
          <PictureRowButton
            testID="mock-interview"
            illustration="interview_teacher_waving"
            title={t('interview.mock.title')}
            captions={[
              t('interview.mock.invitation', { total: MOCK_QUESTION_COUNT }),
            ]}
            tone={TONES.violet}
            onPress={() => navigation.navigate(ROUTES.mockInterview)}
          />
        }
        renderTile={(item, tileProps) => (
          <CategoryTile key={item.id} item={item} {...tileProps} />
        )}
      />
    </InterviewRoom>
  );
}

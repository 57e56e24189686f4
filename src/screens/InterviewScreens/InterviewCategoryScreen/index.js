import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Confetti } from '../../../components/shared/Confetti';
import { IconButton } from '../../../components/shared/IconButton';
import { BackButton } from '../../../components/shared/BackButton';
import { PreviousButton } from '../../../components/shared/PreviousButton';
import { ReplayButton } from '../../../components/shared/ReplayButton';
import { TONES, TOUCH_TARGETS } from '../../../config/theme';
import { findContentItem } from '../../../content/catalog';
import { CATEGORY_TITLE_AUDIO } from '../../../content/interview/categoryTitleAudio';
import { INTERVIEW_SPEECH } from '../../../content/interview/interviewSpeech';
import { getResumeIndex } from '../../../domain/interviewPosition';
import { useLayout } from '../../../hooks/useLayout';
import { useLocalizedText } from '../../../hooks/useLocalizedText';
import { useRecordCompletion } from '../../../hooks/useRecordCompletion';
import {
  saveInterviewPosition,
  selectInterviewPositions,
} from '../../../state/interviewSlice';
import { InterviewRoom } from '../components/InterviewRoom';
import { QuestionPage } from '../components/QuestionPage';
import { TeacherMessage } from '../components/TeacherMessage';
import { useProfileDispatch } from '../hooks/useProfileDispatch';

export function InterviewCategoryScreen({ route }) {
  const { contentId } = route.params;
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  const { uiScale } = useLayout();
  const savePosition = useProfileDispatch(saveInterviewPosition);
  const recordCompletion = useRecordCompletion();
  const positions = useSelector(selectInterviewPositions);
  const [isFinished, setIsFinished] = useState(false);

  const item = findContentItem(contentId);
  const questions = item.getInterviewQuestions();
  const index = getResumeIndex(questions, positions[contentId]);
  const isLast = index === questions.length - 1;
  const buttonSize = TOUCH_TARGETS.child * uiScale;

  const goToIndex = nextIndex =>
    savePosition({ contentId, questionId: questions[nextIndex].id });

  const finishCategory = () => {
    setIsFinished(true);
    recordCompletion(contentId);
    goToIndex(0);
  };

  if (isFinished) {
    return (
      <InterviewRoom title={getText(item.title)}>
        <View style={styles.celebration}>
          <Confetti />
          <TeacherMessage
            testID="category-end"
            pose="waving"
            message={t('interview.categoryEnd')}
            clip={INTERVIEW_SPEECH.categoryEnd}
          >
            <BackButton testID="leave-category" size={buttonSize} />
            <ReplayButton
              tone={TONES.action}
              size={buttonSize}
              onPress={() => setIsFinished(false)}
            />
          </TeacherMessage>
        </View>
      </InterviewRoom>
    );
  }

  return (
    <QuestionPage
      title={getText(item.title)}
      titleAudio={CATEGORY_TITLE_AUDIO[contentId]}
      question={questions[index]}
      index={index}
      count={questions.length}
      renderControls={parentButton => (
        <>
          <PreviousButton
            testID="previous"
            size={buttonSize}
            isDisabled={index === 0}
            onPress={() => goToIndex(index - 1)}
          />
          {parentButton}
          <IconButton
            testID="next"
            icon={isLast ? 'icon_tick' : 'icon_next'}
            label={t(isLast ? 'interview.finish' : 'common.next')}
            tone={TONES.action}
            size={buttonSize}
            onPress={isLast ? finishCategory : () => goToIndex(index + 1)}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  celebration: { flex: 1 },
});

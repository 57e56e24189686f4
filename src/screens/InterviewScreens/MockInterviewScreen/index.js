import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/shared/IconButton';
import { PillButton } from '../../../components/shared/PillButton';
import { TONES } from '../../../config/theme';
import { INTERVIEW_SPEECH } from '../../../content/interview/interviewSpeech';
import { useLayout } from '../../../hooks/useLayout';
import { InterviewRoom } from '../components/InterviewRoom';
import { QuestionPage } from '../components/QuestionPage';
import { TeacherMessage } from '../components/TeacherMessage';
import { FormatPicker } from './components/FormatPicker';
import { MarkButtons } from './components/MarkButtons';
import { Summary } from './components/Summary';
import { useMockInterview } from './hooks/useMockInterview';

const SCROLLING_PHASES = ['format', 'summary'];

export function MockInterviewScreen() {
  const { t } = useTranslation();
  const { uiScale } = useLayout();
  const interview = useMockInterview();
  const { index, marks, phase, questions, setPhase } = interview;
  const title = t('interview.mock.title');

  if (phase === 'question') {
    return (
      <QuestionPage
        title={title}
        question={questions[index]}
        index={index}
        count={questions.length}
        renderControls={parentButton => (
          <>
            {parentButton}
            <MarkButtons
              key={questions[index].id}
              onMark={interview.markCurrentQuestion}
            />
          </>
        )}
      />
    );
  }

  return (
    <InterviewRoom
      title={title}
      isScrollable={SCROLLING_PHASES.includes(phase)}
    >
      {phase === 'format' && (
        <FormatPicker
          questions={interview.openQuestions}
          marks={marks}
          onSelect={interview.startInterview}
        />
      )}
      {phase === 'greeting' && (
        <TeacherMessage
          testID="mock-greeting"
          pose="greeting"
          message={t('interview.mock.greeting')}
          clip={INTERVIEW_SPEECH.greeting}
        >
          <IconButton
            testID="start-mock"
            icon="icon_play"
            label={t('interview.mock.start')}
            tone={TONES.action}
            size={80 * uiScale}
            onPress={() => setPhase('question')}
          />
        </TeacherMessage>
      )}
      {phase === 'farewell' && (
        <TeacherMessage
          testID="mock-farewell"
          pose="waving"
          message={t('interview.mock.farewell')}
          clip={INTERVIEW_SPEECH.farewell}
        >
          <PillButton
            testID="show-summary"
            icon="icon_parent"
            label={t('interview.mock.showSummary')}
            onPress={() => setPhase('summary')}
          />
        </TeacherMessage>
      )}
      {phase === 'summary' && (
        <Summary
          questions={questions}
          marks={marks}
          onMark={interview.saveMark}
          onRestart={() => setPhase('format')}
        />
      )}
    </InterviewRoom>
  );
}

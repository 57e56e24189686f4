import { useState } from 'react';
import { useSelector } from 'react-redux';
import { INTERVIEW_ITEMS } from '../../../../content/interview';
import { selectMockQuestions } from '../../../../domain/interviewSelection';
import { useContentStatus } from '../../../../hooks/useContentStatus';
import { useServices } from '../../../../hooks/useServices';
import {
  markInterviewQuestion,
  selectInterviewMarks,
} from '../../../../state/interviewSlice';
import { useProfileDispatch } from '../../hooks/useProfileDispatch';

/**
 * Runs a mock interview through the phases 'format', 'greeting', 'question',
 * 'farewell' and 'summary'. Each mark is stored at once, so leaving early keeps it.
 */
export function useMockInterview() {
  const { random } = useServices();
  const getStatus = useContentStatus();
  const marks = useSelector(selectInterviewMarks);
  const saveMark = useProfileDispatch(markInterviewQuestion);
  const [phase, setPhase] = useState('format');
  const [questions, setQuestions] = useState([]);
  const [index, setIndex] = useState(0);

  const openQuestions = INTERVIEW_ITEMS.filter(
    item => !getStatus(item).lockReason,
  ).flatMap(item => item.getInterviewQuestions());

  const startInterview = format => {
    setQuestions(
      selectMockQuestions({ questions: openQuestions, format, marks, random }),
    );
    setIndex(0);
    setPhase('greeting');
  };

  const markCurrentQuestion = mark => {
    saveMark({ questionId: questions[index].id, mark });
    if (index === questions.length - 1) {
      setPhase('farewell');
    } else {
      setIndex(index + 1);
    }
  };

  return {
    index,
    marks,
    openQuestions,
    phase,
    questions,
    markCurrentQuestion,
    saveMark,
    setPhase,
    startInterview,
  };
}

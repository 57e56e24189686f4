import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { ChildScreenLayout } from '../../../components/shared/ChildScreenLayout';
import { FootprintProgress } from '../../../components/shared/FootprintProgress';
import { findLadderEvent } from '../../../domain/ladder';
import {
  selectLadders,
  selectResults,
} from '../../../state/selectors/progressSelectors';
import { useRound } from '../hooks/useRound';
import { QuestionView } from './QuestionView';
import { RoundEnd } from './RoundEnd';

/** Plays `questions` once, then shows the end screen. */
export function Round({ questions, contentId, onReplay }) {
  const store = useStore();
  const [stateAtStart] = useState(store.getState);
  const ladders = useSelector(selectLadders);
  const { round, submitResponse, advanceRound } = useRound({
    questions,
    contentId,
  });
  const { questionIndex, isCorrect, result } = round;
  const question = questions[questionIndex];

  if (!question) {
    const { subject } = questions[0];
    return (
      <RoundEnd
        stars={result.stars}
        ladderEvent={findLadderEvent(
          selectLadders(stateAtStart)[subject],
          ladders[subject],
        )}
        onReplay={onReplay}
      />
    );
  }

  // The hand shows each interaction once a round, until its stage has been completed.
  const hasGuide =
    !selectResults(stateAtStart)[question.contentId] &&
    questions.find(other => other.interaction === question.interaction) ===
      question;

  return (
    <ChildScreenLayout
      testID="game-player"
      backdrop={question.backdrop}
      headerCenter={
        <FootprintProgress
          count={questions.length}
          currentIndex={questionIndex + (isCorrect ? 1 : 0)}
        />
      }
    >
      <QuestionView
        key={questionIndex}
        question={question}
        round={round}
        hasGuide={hasGuide}
        onSubmit={submitResponse}
        onDone={advanceRound}
      />
    </ChildScreenLayout>
  );
}

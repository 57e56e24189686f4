import { useState } from 'react';
import { findContentItem, findQuestion } from '../../content/catalog';
import { createRound, shuffleChoices } from '../../domain/rounds';
import { useServices } from '../../hooks/useServices';
import { Round } from './components/Round';

function drawQuestions({ contentId, questionIds }, random) {
  if (questionIds) {
    return questionIds.map(id => shuffleChoices(findQuestion(id), random));
  }
  return createRound(findContentItem(contentId), random);
}

/** Plays a round of the item `contentId`, or the review set `questionIds` in order. */
export function GamePlayerScreen({ route }) {
  const { random } = useServices();
  const [questions, setQuestions] = useState(() =>
    drawQuestions(route.params, random),
  );
  const [replayCount, setReplayCount] = useState(0);

  const replayRound = () => {
    setQuestions(drawQuestions(route.params, random));
    setReplayCount(replayCount + 1);
  };

  return (
    <Round
      key={replayCount}
      questions={questions}
      contentId={route.params.contentId ?? null}
      onReplay={replayRound}
    />
  );
}

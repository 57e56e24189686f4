import { getFrameCenter, layOutGrid } from '../../utils/frames';
import { ChoiceCard } from './ChoiceCard';
import { GuideHand } from './GuideHand';

/**
 * The cards of a question with one right choice, whose id is the response.
 * They fill `area` in `columnCount` columns and show the feedback and the hint.
 * `renderFace(choice, frame)` optionally draws a card's content.
 */
export function ChoiceGroup({
  question,
  feedback,
  onAnswer,
  area,
  columnCount,
  maximumWidth = 110,
  maximumHeight,
  gap = 8,
  renderFace,
}) {
  const { choices, answer } = question;
  const frames = layOutGrid({
    area,
    count: choices.length,
    columnCount,
    maximumWidth,
    maximumHeight,
    gap,
  });
  const answerIndex = choices.findIndex(({ id }) => id === answer.value);
  return (
    <>
      {choices.map((choice, index) => {
        const isChosen = choice.id === feedback.lastResponse;
        return (
          <ChoiceCard
            key={choice.id}
            choice={choice}
            frame={frames[index]}
            isCorrect={isChosen && feedback.isCorrect}
            isHighlighted={feedback.isHintVisible && index === answerIndex}
            retryCount={
              isChosen && !feedback.isCorrect ? feedback.missCount : 0
            }
            onPress={() => onAnswer(choice.id)}
          >
            {renderFace?.(choice, frames[index])}
          </ChoiceCard>
        );
      })}
      {feedback.isHintVisible && (
        <GuideHand points={[getFrameCenter(frames[answerIndex])]} />
      )}
    </>
  );
}

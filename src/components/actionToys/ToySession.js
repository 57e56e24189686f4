import { useState } from 'react';
import { ToyCelebration } from './ToyCelebration';

/**
 * Alternates rounds of `toy` with their celebration. `Round` gets the option
 * with `optionId`, the remaining props, and `onFinish(words)`.
 */
export function ToySession({
  toy,
  optionId,
  Round,
  finishTitle,
  renderPrize,
  ...roundProps
}) {
  const option = toy.options.find(({ id }) => id === optionId);
  const [collectedWords, setCollectedWords] = useState(null);
  return collectedWords ? (
    <ToyCelebration
      title={finishTitle}
      backdrop={option.backdrop}
      clip={toy.speech.finish}
      words={collectedWords}
      renderPrize={size => renderPrize(size, option)}
      onReplay={() => setCollectedWords(null)}
    />
  ) : (
    <Round option={option} onFinish={setCollectedWords} {...roundProps} />
  );
}

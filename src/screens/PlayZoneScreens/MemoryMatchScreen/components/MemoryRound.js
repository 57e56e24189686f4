import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ToyBanner } from '../../../../components/actionToys/ToyBanner';
import { useIsRunning } from '../../../../components/actionToys/useIsRunning';
import { usePlayArea } from '../../../../components/actionToys/usePlayArea';
import { useTimeout } from '../../../../components/actionToys/useTimeout';
import { ChildScreenLayout } from '../../../../components/shared/ChildScreenLayout';
import { MEMORY_TOY } from '../../../../content/playZone/actionToys';
import { EFFECTS } from '../../../../content/sounds';
import {
  closeMismatch,
  createMemoryBoard,
  flipCard,
  layOutCards,
} from '../../../../domain/memoryMatch';
import { useAudio } from '../../../../hooks/useAudio';
import { useServices } from '../../../../hooks/useServices';
import { MemoryCard } from './MemoryCard';

const MISMATCH_DURATION_MS = 1800;
const FINISH_DELAY_MS = 2400;

export function MemoryRound({ option, pairCount, secondFace, onFinish }) {
  const { t } = useTranslation();
  const { random } = useServices();
  const { playEffect, speakClips } = useAudio();
  const isRunning = useIsRunning();
  const [board, setBoard] = useState(() =>
    createMemoryBoard({ words: option.words, pairCount, secondFace, random }),
  );
  const { cards, openCards, matchedWords, lastFlip } = board;
  const frames = layOutCards(usePlayArea(), cards.length);

  useEffect(() => {
    if (lastFlip) {
      const { card, isMatch } = lastFlip;
      playEffect(isMatch ? EFFECTS.correct : EFFECTS.flip);
      speakClips([card.word.chineseAudio, isMatch && card.word.englishAudio]);
    }
  }, [lastFlip, playEffect, speakClips]);

  useTimeout(isRunning && openCards, MISMATCH_DURATION_MS, () =>
    setBoard(closeMismatch),
  );
  useTimeout(
    isRunning && matchedWords.length === pairCount,
    FINISH_DELAY_MS,
    () => onFinish(matchedWords),
  );

  return (
    <ChildScreenLayout
      testID="memory-round"
      backdrop={option.backdrop}
      headerCenter={
        <ToyBanner
          instruction={t('actionToys.memory.instruction')}
          introductionClips={[option.audio, MEMORY_TOY.speech.start]}
          word={lastFlip?.card.word}
          progress={matchedWords.length / pairCount}
        />
      }
    >
      {cards.map((card, index) => (
        <MemoryCard
          key={card.id}
          card={card}
          number={index + 1}
          frame={frames[index]}
          isOpen={openCards.includes(card)}
          isMatched={matchedWords.includes(card.word)}
          hasGuide={isRunning && index === 0 && !lastFlip}
          onPress={() => setBoard(current => flipCard(current, card))}
        />
      ))}
    </ChildScreenLayout>
  );
}

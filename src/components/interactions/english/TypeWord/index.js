import takeWhile from 'lodash/takeWhile';
import { useState } from 'react';
import { findHandwritingLetter } from '../../../../content/letters/handwritingLetters';
import { EFFECTS } from '../../../../content/sounds';
import { getWord } from '../../../../content/vocabulary';
import { useAudio } from '../../../../hooks/useAudio';
import { getFrameCenter, layOutGrid } from '../../../../utils/frames';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { GuideHand } from '../../../stage/GuideHand';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageView } from '../../../stage/StageView';
import { LetterFace } from '../LetterFace';
import { WordButton } from '../WordButton';
import { WordPicture } from '../WordPicture';
import { LetterKeyboard } from './LetterKeyboard';

const PICTURE_FRAME = { x: 110, y: 2, width: 100, height: 90 };
const DETAILS_FRAME = { x: 22, y: 14, width: 64, height: 66 };
const CONFIRM_CENTER = { x: 266, y: 47 };
const ANSWER_AREA = { x: 16, y: 99, width: 288, height: 58 };

/** Dictation. The response lists the typed letters in lower case, so case never matters. */
export function TypeWord({ question, feedback, onAnswer }) {
  const { isCorrect, isGuideVisible, isHintVisible, missCount } = feedback;
  const { playEffect, speakClips } = useAudio();
  const [characters, setCharacters] = useState([]);
  const word = getWord(question.scene.wordId);
  const expectedLetters = question.answer.value;
  const letters = characters.map(character => character.toLowerCase());
  const correctCount = takeWhile(
    letters,
    (letter, index) => letter === expectedLetters[index],
  ).length;
  const isFull = letters.length === expectedLetters.length;
  const frames = layOutGrid({
    area: ANSWER_AREA,
    count: expectedLetters.length,
    gap: 6,
    maximumWidth: 58,
  });

  const typeCharacter = character => {
    speakClips(findHandwritingLetter(character).audio);
    setCharacters(current =>
      [...current, character].slice(0, expectedLetters.length),
    );
  };
  const deleteCharacter = () => {
    playEffect(EFFECTS.whoosh);
    setCharacters(current => current.slice(0, -1));
  };
  const confirmWord = () => {
    onAnswer(letters);
    // The child carries on from the first wrong letter.
    setCharacters(characters.slice(0, correctCount));
  };

  const getGuidedKeyName = () => {
    if (isHintVisible) {
      return correctCount < letters.length
        ? 'backspace'
        : expectedLetters[correctCount];
    }
    return isGuideVisible && letters.length === 0 ? expectedLetters[0] : null;
  };
  const isConfirmGuided = isHintVisible
    ? correctCount === expectedLetters.length
    : isGuideVisible && isFull;
  const typedVariant = isCorrect ? 'correct' : 'movable';

  return (
    <>
      <WordPicture word={word} frame={PICTURE_FRAME} isCorrect={isCorrect} />
      {/* The breakdown shows the spelling, so it waits until the first try is over. */}
      {missCount > 0 && <WordButton word={word} frame={DETAILS_FRAME} />}
      {frames.map((frame, index) => (
        <StageView key={index} testID={`typed-letter-${index}`} frame={frame}>
          <LetterFace
            letter={
              characters[index] ?? (isHintVisible ? expectedLetters[index] : '')
            }
            size={34}
            variant={characters[index] ? typedVariant : 'empty'}
          />
        </StageView>
      ))}
      <LetterKeyboard
        guidedKeyName={getGuidedKeyName()}
        onType={typeCharacter}
        onDelete={deleteCharacter}
      />
      <ConfirmButton
        center={CONFIRM_CENTER}
        feedback={feedback}
        isDisabled={!isFull}
        onPress={confirmWord}
      />
      {isConfirmGuided && <GuideHand points={[CONFIRM_CENTER]} />}
      {isCorrect && <SparkleBurst center={getFrameCenter(ANSWER_AREA)} />}
    </>
  );
}

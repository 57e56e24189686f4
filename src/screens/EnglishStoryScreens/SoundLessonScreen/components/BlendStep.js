import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BlendSlider } from '../../../../components/phonics/BlendSlider';
import { EFFECTS } from '../../../../content/sounds';
import { LESSON_SPEECH } from '../../../../content/stories/english/lessonSpeech';
import { useAudio } from '../../../../hooks/useAudio';
import { LessonCard, useLessonContentWidth } from './LessonCard';
import { LessonPicture } from './LessonPicture';

/** Blending the sounds of `word` opens a present that holds its picture. */
export function BlendStep({ word, onNext }) {
  const { t } = useTranslation();
  const { playEffect } = useAudio();
  const width = useLessonContentWidth();
  const [isBlended, setIsBlended] = useState(false);

  const revealWord = () => {
    if (!isBlended) {
      playEffect(EFFECTS.pop);
      setIsBlended(true);
    }
  };

  return (
    <LessonCard
      testID={`blend-${word.id}`}
      title={isBlended ? word.english : t('englishStories.lesson.slide')}
      isTitleTaught={isBlended}
      clips={isBlended ? word.englishAudio : LESSON_SPEECH.blend}
      isNextDisabled={!isBlended}
      onNext={onNext}
    >
      <LessonPicture
        illustration={isBlended ? word.illustration : 'gift'}
        testID={isBlended ? 'blended-picture' : undefined}
      />
      <BlendSlider word={word} width={width} onBlend={revealWord} />
    </LessonCard>
  );
}

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { WordDialog } from '../../../../components/phonics/WordDialog';
import { ChildScreenLayout } from '../../../../components/shared/ChildScreenLayout';
import { IconButton } from '../../../../components/shared/IconButton';
import { PageControls } from '../../../../components/shared/PageControls';
import { SpeakerButton } from '../../../../components/shared/SpeakerButton';
import { TOUCH_TARGETS } from '../../../../config/theme';
import { EFFECTS } from '../../../../content/sounds';
import { useAudio } from '../../../../hooks/useAudio';
import { useLayout } from '../../../../hooks/useLayout';
import { CardCarousel } from './CardCarousel';
import { LockedCard } from './LockedCard';
import { WordCard } from './WordCard';

const MAXIMUM_CONTROLS_WIDTH = 362;

/**
 * The card at `cardIndex` and its controls. `cardCount` excludes the locked
 * cards after a deck. `onTurn` receives 1 or -1, and -1 never on the first card.
 */
export function DeckView({
  title,
  titleAudio,
  cards,
  cardIndex,
  cardCount,
  onTurn,
  onLockedPress,
}) {
  const { t } = useTranslation();
  const { uiScale, isCompact } = useLayout();
  const { speakClips, playEffect } = useAudio();
  const [isFlipped, setIsFlipped] = useState(false);
  const [dialogWord, setDialogWord] = useState(null);
  const { word } = cards[cardIndex];
  const buttonSize = TOUCH_TARGETS.child * uiScale;
  const controlsStyle = {
    maxWidth: MAXIMUM_CONTROLS_WIDTH * uiScale,
    marginBottom: isCompact ? 0 : 12,
  };

  useEffect(() => {
    const introAudio = cardIndex === 0 && titleAudio;
    speakClips([introAudio, word?.chineseAudio, word?.englishAudio]);
  }, [cardIndex, speakClips, titleAudio, word]);

  const turnCard = useLatestCallback(step => {
    if (cardIndex + step >= 0) {
      playEffect(EFFECTS.whoosh);
      setIsFlipped(false);
      onTurn(step);
    }
  });

  // The back is silent, so that the child reads the word; the front gives the answer.
  const flipCard = () => {
    playEffect(EFFECTS.flip);
    speakClips(isFlipped && word.chineseAudio);
    setIsFlipped(!isFlipped);
  };

  const renderCard = (card, index) =>
    card.isLocked ? (
      <LockedCard onPress={onLockedPress} />
    ) : (
      <WordCard
        card={card}
        colorIndex={index}
        isFlipped={isFlipped && index === cardIndex}
        onFlip={flipCard}
        onShowSounds={() => setDialogWord(card.word)}
      />
    );

  return (
    <ChildScreenLayout
      testID="flashcards"
      backdrop="backdrop_meadow"
      title={title}
      subtitle={
        cardIndex < cardCount
          ? t('flashcards.progress', { step: cardIndex + 1, total: cardCount })
          : t('flashcards.moreCards')
      }
    >
      <CardCarousel
        cards={cards}
        cardIndex={cardIndex}
        renderCard={renderCard}
        onTurn={turnCard}
      />
      <PageControls
        testIDSuffix="card"
        pageIndex={cardIndex}
        pageCount={cards.length}
        finishLabel={t('flashcards.finish')}
        style={controlsStyle}
        onTurn={turnCard}
      >
        {word && (
          <>
            <SpeakerButton clips={word.chineseAudio} size={buttonSize} />
            <IconButton
              testID="flip-card"
              icon="icon_flip_card"
              label={t('flashcards.flip')}
              size={buttonSize}
              onPress={flipCard}
            />
          </>
        )}
      </PageControls>
      {dialogWord && (
        <WordDialog word={dialogWord} onClose={() => setDialogWord(null)} />
      )}
    </ChildScreenLayout>
  );
}

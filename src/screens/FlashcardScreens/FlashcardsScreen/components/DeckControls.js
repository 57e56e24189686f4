import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../components/shared/IconButton';
import { PreviousButton } from '../../../../components/shared/PreviousButton';
import { SpeakerButton } from '../../../../components/shared/SpeakerButton';
import { SCREEN_MARGIN, TONES, TOUCH_TARGETS } from '../../../../config/theme';
import { useLayout } from '../../../../hooks/useLayout';

/** Previous and Next, around the speaker and the flip button when the card has a `word`. */
export function DeckControls({
  word,
  isFirstCard,
  isLastCard,
  onTurn,
  onFlip,
}) {
  const { t } = useTranslation();
  const { uiScale, isCompact } = useLayout();
  const size = TOUCH_TARGETS.child * uiScale;
  const bounds = { maxWidth: 362 * uiScale, marginBottom: isCompact ? 6 : 20 };
  return (
    <View style={[styles.controls, bounds]}>
      <PreviousButton
        testID="previous-card"
        size={size}
        isDisabled={isFirstCard}
        onPress={() => onTurn(-1)}
      />
      {word && (
        <>
          <SpeakerButton clips={word.chineseAudio} size={size} />
          <IconButton
            testID="flip-card"
            icon="icon_flip_card"
            label={t('flashcards.flip')}
            size={size}
            onPress={onFlip}
          />
        </>
      )}
      <IconButton
        testID="next-card"
        icon={isLastCard ? 'icon_tick' : 'icon_next'}
        label={t(isLastCard ? 'flashcards.finish' : 'common.next')}
        size={size}
        tone={TONES.action}
        onPress={() => onTurn(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
  },
});

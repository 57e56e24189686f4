import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FONTS } from '../../../config/fonts';
import { TONES } from '../../../config/theme';
import { WordDialog } from '../../phonics/WordDialog';
import { AppText } from '../../shared/AppText';
import { Illustration } from '../../shared/Illustration';
import { RaisedButton } from '../../shared/RaisedButton';
import { useStage } from '../../stage/StageContext';
import { StageView } from '../../stage/StageView';

/** A button on `frame` that opens the IPA and breakdown of `word`. It shows a magnifier, and the IPA if `isIpaShown`. */
export function WordButton({ word, frame, isIpaShown = false }) {
  const { t } = useTranslation();
  const { scale } = useStage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <StageView frame={frame}>
      <RaisedButton
        testID={`word-details-${word.id}`}
        label={t('englishGames.wordDetails')}
        tone={TONES.violet}
        radius={18 * scale}
        style={styles.button}
        faceStyle={styles.face}
        onPress={() => setIsOpen(true)}
      >
        <Illustration id="word_magnifier" size={40 * scale} />
        {isIpaShown && (
          <AppText
            fontFamily={FONTS.taughtLatinBold}
            size={19 * scale}
          >{`/${word.ipa}/`}</AppText>
        )}
      </RaisedButton>
      {isOpen && <WordDialog word={word} onClose={() => setIsOpen(false)} />}
    </StageView>
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: '100%' },
  face: { flexDirection: 'row', gap: 4 },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FONTS } from '../../../config/fonts';
import { COLORS, TONES } from '../../../config/theme';
import { WordDialog } from '../../phonics/WordDialog';
import { AppText } from '../../shared/AppText';
import { RaisedButton } from '../../shared/RaisedButton';
import { useStage } from '../../stage/StageContext';
import { StageView } from '../../stage/StageView';

const IPA_SYMBOL = '/ə/';

/** A button on `frame` that opens the IPA and breakdown of `word`. It shows `text`, or else an IPA symbol. */
export function WordButton({ word, frame, text = IPA_SYMBOL }) {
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
        onPress={() => setIsOpen(true)}
      >
        <AppText
          fontFamily={FONTS.taughtLatinBold}
          size={20 * scale}
          color={COLORS.textPrimary}
        >
          {text}
        </AppText>
      </RaisedButton>
      {isOpen && <WordDialog word={word} onClose={() => setIsOpen(false)} />}
    </StageView>
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: '100%' },
});

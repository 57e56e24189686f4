import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FONTS } from '../../../../config/fonts';
import { PALETTE, TONES } from '../../../../config/theme';
import { getFrameCenter, layOutGrid } from '../../../../utils/frames';
import { AppText } from '../../../shared/AppText';
import { Illustration } from '../../../shared/Illustration';
import { RaisedButton } from '../../../shared/RaisedButton';
import { deferWhileHidden } from '../../../stage/deferWhileHidden';
import { GuideHand } from '../../../stage/GuideHand';
import { useRevealStyle } from '../../../stage/motion';
import { getFrameStyle, useStage } from '../../../stage/StageContext';
import { StageView } from '../../../stage/StageView';

const AREA = { x: 0, y: 164, width: 320, height: 216 };
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const VOWELS = [...'aeiou'];
const KEY_NAMES = [...LETTERS, 'shift', 'backspace'];
// Seven columns leave each key 44 units wide. Frames are relative to AREA.
const KEY_FRAMES = layOutGrid({
  area: { ...AREA, y: 0 },
  count: KEY_NAMES.length,
  columnCount: 7,
  gap: 2,
});

const getKeyFrame = name => KEY_FRAMES[KEY_NAMES.indexOf(name)];

function Key({ name, ...buttonProps }) {
  const { scale } = useStage();
  return (
    <RaisedButton
      testID={`key-${name}`}
      radius={12 * scale}
      style={getFrameStyle(getKeyFrame(name), scale)}
      {...buttonProps}
    />
  );
}

/** An alphabetical keyboard with a key that switches case. A hand points at the key `guidedKeyName`, if given. */
export const LetterKeyboard = deferWhileHidden(
  ({ guidedKeyName, onType, onDelete }) => {
    const { t } = useTranslation();
    const { scale } = useStage();
    const [isUpperCase, setIsUpperCase] = useState(false);
    const revealStyle = useRevealStyle();
    return (
      <StageView
        frame={AREA}
        style={[styles.keyboard, { borderRadius: 12 * scale }, revealStyle]}
      >
        {LETTERS.map(letter => {
          const character = isUpperCase ? letter.toUpperCase() : letter;
          return (
            <Key
              key={letter}
              name={letter}
              label={character}
              tone={VOWELS.includes(letter) ? TONES.orange : TONES.surface}
              onPress={() => onType(character)}
            >
              <AppText
                fontFamily={FONTS.taughtLatinBold}
                size={27 * scale}
                style={styles.letter}
              >
                {character}
              </AppText>
            </Key>
          );
        })}
        <Key
          name="shift"
          label={t('englishGames.switchCase')}
          aria-selected={isUpperCase}
          tone={TONES.violet}
          onPress={() => setIsUpperCase(!isUpperCase)}
        >
          <AppText fontFamily={FONTS.taughtLatinBold} size={19 * scale}>
            {isUpperCase ? 'abc' : 'ABC'}
          </AppText>
        </Key>
        <Key
          name="backspace"
          label={t('englishGames.deleteLetter')}
          tone={TONES.violet}
          onPress={onDelete}
        >
          <Illustration id="icon_backspace" size={32 * scale} />
        </Key>
        {guidedKeyName && (
          <GuideHand points={[getFrameCenter(getKeyFrame(guidedKeyName))]} />
        )}
      </StageView>
    );
  },
);

const styles = StyleSheet.create({
  keyboard: { backgroundColor: PALETTE.blue200 },
  letter: { marginTop: -3 },
});

import { useState } from 'react';
import { OptionMenu } from '../../../../components/actionToys/OptionMenu';
import { SettingSwitch } from '../../../../components/actionToys/SettingSwitch';
import { AppText } from '../../../../components/shared/AppText';
import { Illustration } from '../../../../components/shared/Illustration';
import { KaiText } from '../../../../components/shared/KaiText';
import { FONTS } from '../../../../config/fonts';
import {
  BUBBLE_TOY,
  BUBBLE_VOICES,
} from '../../../../content/playZone/actionToys';
import { getWord } from '../../../../content/vocabulary';

const EXAMPLE_WORD = getWord('fish');

function renderExampleWord(voice, size) {
  return (
    <>
      <Illustration id={EXAMPLE_WORD.illustration} size={size} />
      {voice.id === 'english' ? (
        <AppText fontFamily={FONTS.taughtLatinBold} size={size * 0.6}>
          {EXAMPLE_WORD.english}
        </AppText>
      ) : (
        <KaiText size={size * 0.8}>{EXAMPLE_WORD.chinese}</KaiText>
      )}
    </>
  );
}

export function BubbleMenu() {
  const [voiceId, setVoiceId] = useState(BUBBLE_VOICES[0].id);
  return (
    <OptionMenu toy={BUBBLE_TOY} settings={{ voiceId }}>
      <SettingSwitch
        choices={BUBBLE_VOICES}
        selectedId={voiceId}
        onSelect={setVoiceId}
        renderPicture={renderExampleWord}
      />
    </OptionMenu>
  );
}

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { OptionMenu } from '../../../../components/actionToys/OptionMenu';
import { SettingSwitch } from '../../../../components/actionToys/SettingSwitch';
import { Illustration } from '../../../../components/shared/Illustration';
import { KaiText } from '../../../../components/shared/KaiText';
import {
  MATCH_MODES,
  MEMORY_TOY,
} from '../../../../content/playZone/actionToys';
import { getWord } from '../../../../content/vocabulary';
import { PAIR_COUNT_BY_CLASS } from '../../../../domain/memoryMatch';
import { selectActiveProfile } from '../../../../state/selectors/profileSelectors';
import { PairCountStepper } from './PairCountStepper';

const EXAMPLE_WORD = getWord('fish');

function renderExamplePair(mode, size) {
  const picture = <Illustration id={EXAMPLE_WORD.illustration} size={size} />;
  return (
    <>
      {picture}
      {mode.id === 'picture' ? (
        picture
      ) : (
        <KaiText size={size * 0.8}>{EXAMPLE_WORD.chinese}</KaiText>
      )}
    </>
  );
}

export function MemoryMenu() {
  const { classLevel } = useSelector(selectActiveProfile);
  const [pairCount, setPairCount] = useState(PAIR_COUNT_BY_CLASS[classLevel]);
  const [secondFace, setSecondFace] = useState(MATCH_MODES[0].id);
  return (
    <OptionMenu toy={MEMORY_TOY} settings={{ pairCount, secondFace }}>
      <View style={styles.settings}>
        <SettingSwitch
          choices={MATCH_MODES}
          selectedId={secondFace}
          onSelect={setSecondFace}
          renderPicture={renderExamplePair}
        />
        <PairCountStepper pairCount={pairCount} onChange={setPairCount} />
      </View>
    </OptionMenu>
  );
}

const styles = StyleSheet.create({
  settings: { gap: 12 },
});

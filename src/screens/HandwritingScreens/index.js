import { PadScreen } from './PadScreen';
import { SetsScreen } from './SetsScreen';
import { CHARACTER_SYSTEM, LETTER_SYSTEM } from './writingSystems';

export function CharacterSetsScreen() {
  return <SetsScreen system={CHARACTER_SYSTEM} />;
}

export function CharacterPadScreen({ route }) {
  return <PadScreen system={CHARACTER_SYSTEM} {...route.params} />;
}

export function LetterSetsScreen() {
  return <SetsScreen system={LETTER_SYSTEM} />;
}

export function LetterPadScreen({ route }) {
  return <PadScreen system={LETTER_SYSTEM} {...route.params} />;
}

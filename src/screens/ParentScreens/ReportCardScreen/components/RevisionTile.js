import { StyleSheet } from 'react-native';
import { Caption } from '../../../../components/parent/Caption';
import { AppText } from '../../../../components/shared/AppText';
import { KaiText } from '../../../../components/shared/KaiText';
import { TapTarget } from '../../../../components/shared/TapTarget';
import { FONTS } from '../../../../config/fonts';
import { COLORS, PALETTE, RADII } from '../../../../config/theme';
import {
  describeCharacter,
  describeSound,
  describeWord,
} from '../../../../domain/revisionEntries';
import { getWeakItemKey } from '../../../../domain/weakItems';
import { useAudio } from '../../../../hooks/useAudio';

const DESCRIBERS_BY_TYPE = {
  char: describeCharacter,
  sound: describeSound,
  word: describeWord,
};

/** Returns the large and the small text of a described weak item. */
function getTileTexts({ text, jyutping, ipa, example }) {
  if (jyutping) {
    return [text, jyutping];
  }
  return example ? [`/${ipa}/`, example] : [text, `/${ipa}/`];
}

/** A character, sound or word that speaks when tapped. */
export function RevisionTile({ weakItem }) {
  const { speakClips } = useAudio();
  const { itemType: type, itemId: id } = weakItem;
  const entry = DESCRIBERS_BY_TYPE[type](weakItem);
  if (!entry) {
    return null;
  }
  const [heading, caption] = getTileTexts(entry);
  return (
    <TapTarget
      testID={`revision-${getWeakItemKey({ type, id })}`}
      label={`${heading}, ${caption}`}
      style={[styles.tile, entry.jyutping && styles.chineseTile]}
      onPress={() => speakClips(entry.audio)}
    >
      {entry.jyutping ? (
        <KaiText size={type === 'char' ? 34 : 26}>{heading}</KaiText>
      ) : (
        <AppText
          fontFamily={FONTS.taughtLatinBold}
          size={24}
          color={COLORS.colorPrimary}
        >
          {heading}
        </AppText>
      )}
      <Caption fontFamily={FONTS.taughtLatin} size={14}>
        {caption}
      </Caption>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 60,
    maxWidth: '100%',
    minHeight: 66,
    paddingHorizontal: 7,
    paddingVertical: 4,
    borderRadius: RADII.chip,
    backgroundColor: COLORS.primarySurface,
  },
  chineseTile: { backgroundColor: PALETTE.peach200 },
});

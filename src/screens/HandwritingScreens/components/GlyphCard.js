import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { WordDialog } from '../../../components/phonics/WordDialog';
import { Illustration } from '../../../components/shared/Illustration';
import { SpeakerButton } from '../../../components/shared/SpeakerButton';
import { TapTarget } from '../../../components/shared/TapTarget';
import { useReactionStyle } from '../../../components/stage/motion';
import { COLORS, RADII, SHADOW } from '../../../config/theme';
import { useAudio } from '../../../hooks/useAudio';
import { GlyphCaption } from './GlyphFaces';

const REFERENCE_WIDTH = 358;

/** The glyph being written, with its picture, reading and sound. A tap opens its example word, or says it if it has none. */
export function GlyphCard({ system, glyph, isComplete, layout }) {
  const { reading, meaning, illustration, clips } = system.describeGlyph(glyph);
  const { speakClips } = useAudio();
  const [isWordOpen, setIsWordOpen] = useState(false);
  const { cardHeight, contentWidth, buttonSize } = layout;
  const scale = contentWidth / REFERENCE_WIDTH;
  const pictureSize = Math.min(cardHeight - 14, 88 * scale);
  const cheerStyle = useReactionStyle({ isCorrect: isComplete });
  return (
    <View
      testID="glyph-card"
      style={[
        styles.card,
        { height: cardHeight, paddingHorizontal: 10 * scale },
      ]}
    >
      <TapTarget
        testID="glyph-details"
        label={`${glyph.char}, ${reading}, ${meaning}`}
        onPress={() => (glyph.word ? setIsWordOpen(true) : speakClips(clips))}
        style={[styles.details, { gap: (illustration ? 5 : 16) * scale }]}
      >
        {illustration && (
          <Animated.View style={cheerStyle}>
            <Illustration id={illustration} size={pictureSize} />
          </Animated.View>
        )}
        <system.Face glyph={glyph} size={pictureSize * 0.95} />
        <GlyphCaption
          reading={reading}
          meaning={meaning}
          scale={Math.max(scale, 0.85)}
        />
      </TapTarget>
      <SpeakerButton clips={clips} size={buttonSize} />
      {isWordOpen && (
        <WordDialog word={glyph.word} onClose={() => setIsWordOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...SHADOW,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: RADII.childCard,
    backgroundColor: COLORS.surface,
  },
  details: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/shared/AppText';
import { KaiText } from '../../../../components/shared/KaiText';
import { RaisedButton } from '../../../../components/shared/RaisedButton';
import { FONTS } from '../../../../config/fonts';
import { RADII, TONES } from '../../../../config/theme';
import { useLayout } from '../../../../hooks/useLayout';

const MINIMUM_TARGET_SIZE = 44;

/**
 * One story word, which wraps together with its punctuation. A compact screen
 * has no room for Jyutping here, and shows it in the panel after a tap.
 */
export function WordButton({ word, isHighlighted, ...buttonProps }) {
  const { uiScale, isCompact } = useLayout();
  const size = (isCompact ? 26 : 30) * uiScale;
  const targetSize = MINIMUM_TARGET_SIZE * uiScale;
  const renderPunctuation = marks =>
    marks !== '' && (
      <KaiText size={size * 0.7} style={{ marginTop: size * 0.35 }}>
        {marks}
      </KaiText>
    );
  return (
    <View style={styles.word}>
      {renderPunctuation(word.prefix)}
      <RaisedButton
        label={word.text}
        aria-selected={isHighlighted}
        tone={isHighlighted ? TONES.accent : TONES.surface}
        radius={RADII.chip * uiScale}
        style={{ minWidth: targetSize, minHeight: targetSize }}
        faceStyle={
          isCompact
            ? styles.compactFace
            : { paddingHorizontal: 6 * uiScale, paddingVertical: 4 * uiScale }
        }
        {...buttonProps}
      >
        <KaiText size={size}>{word.text}</KaiText>
        {!isCompact && (
          <AppText fontFamily={FONTS.taughtLatin} size={12 * uiScale}>
            {word.jyutping}
          </AppText>
        )}
      </RaisedButton>
      {renderPunctuation(word.suffix)}
    </View>
  );
}

const styles = StyleSheet.create({
  word: { flexDirection: 'row' },
  compactFace: { paddingHorizontal: 4 },
});

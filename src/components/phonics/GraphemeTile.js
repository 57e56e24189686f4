import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FONTS } from '../../config/fonts';
import { COLORS, PALETTE, TONES } from '../../config/theme';
import { AppText } from '../shared/AppText';
import { RaisedButton } from '../shared/RaisedButton';

const IDLE_TONE = {
  face: COLORS.primarySurface,
  edge: PALETTE.violet200,
  text: COLORS.textPrimary,
};

/** One part of a breakdown, `height` points tall: its letters over its sound. */
export function GraphemeTile({
  grapheme,
  height,
  isActive,
  style,
  ...buttonProps
}) {
  const { t } = useTranslation();
  const { letters, sound } = grapheme;
  const tone = isActive ? TONES.primary : IDLE_TONE;
  const soundText = sound ? `/${sound}/` : t('englishStories.silent');
  return (
    <RaisedButton
      label={`${letters}, ${soundText}`}
      aria-selected={isActive}
      tone={tone}
      radius={height * 0.28}
      style={[styles.tile, style]}
      faceStyle={[styles.face, { height }]}
      {...buttonProps}
    >
      <AppText
        fontFamily={FONTS.taughtLatinBold}
        size={height * 0.42}
        color={tone.text}
      >
        {letters}
      </AppText>
      <AppText
        fontFamily={sound ? FONTS.taughtLatin : undefined}
        size={height * 0.26}
        color={isActive ? tone.text : COLORS.textSecondary}
      >
        {soundText}
      </AppText>
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 44 },
  face: { paddingHorizontal: 4 },
});

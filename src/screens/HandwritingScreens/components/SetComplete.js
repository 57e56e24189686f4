import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { BackButton } from '../../../components/shared/BackButton';
import { Backdrop } from '../../../components/shared/Backdrop';
import { Confetti } from '../../../components/shared/Confetti';
import { Dino } from '../../../components/shared/Dino';
import { LightStatusBar } from '../../../components/shared/LightStatusBar';
import { ReplayButton } from '../../../components/shared/ReplayButton';
import { COLORS, RADII, SCREEN_MARGIN, TONES } from '../../../config/theme';
import { TRACING_SPEECH } from '../../../content/characters/tracingSpeech';
import { useSpeechOnFocus } from '../../../hooks/useAudio';
import { useLayout } from '../../../hooks/useLayout';

/** Celebrates a finished set, with all that the child wrote. */
export function SetComplete({ system, glyphs, onReplay }) {
  const { t } = useTranslation();
  const { width, height, insets } = useLayout();
  const scale = Math.min(height / 844, width / 390);
  const cellSize = 62 * scale;
  const buttonSize = Math.max(72, 96 * scale);
  const padding = {
    paddingTop: insets.top + SCREEN_MARGIN,
    paddingBottom: insets.bottom + SCREEN_MARGIN,
  };
  useSpeechOnFocus(TRACING_SPEECH.setComplete);
  return (
    <View testID="set-complete" style={styles.screen}>
      <LightStatusBar />
      <Backdrop id="backdrop_celebration" />
      <Confetti />
      <ScrollView contentContainerStyle={[styles.content, padding]}>
        <AppText
          role="heading"
          isBold
          size={32 * scale}
          color={COLORS.textInverse}
          align="center"
          style={[
            styles.title,
            {
              borderRadius: RADII.childCard * scale,
              paddingHorizontal: 26 * scale,
              paddingVertical: 12 * scale,
            },
          ]}
        >
          {t('handwriting.setComplete')}
        </AppText>
        <View style={[styles.grid, { maxWidth: 5 * (cellSize + 8) }]}>
          {glyphs.map(glyph => (
            <View
              key={glyph.char}
              style={[styles.cell, { width: cellSize, height: cellSize }]}
            >
              <system.Face glyph={glyph} size={cellSize * 0.9} />
            </View>
          ))}
        </View>
        <Dino pose="cheer" size={270 * scale} />
        <View style={styles.buttons}>
          <BackButton size={buttonSize} />
          <ReplayButton
            tone={TONES.action}
            size={buttonSize}
            onPress={onReplay}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.colorPrimary },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
  },
  // Opaque, so that the confetti passes behind the text.
  title: { overflow: 'hidden', backgroundColor: COLORS.colorPrimaryDark },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
  },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
    backgroundColor: COLORS.surface,
  },
  buttons: { flexDirection: 'row', gap: 32 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { Badge } from '../../../components/shared/Badge';
import { Dialog } from '../../../components/shared/Dialog';
import { IconButton } from '../../../components/shared/IconButton';
import {
  EDGE_HEIGHT,
  RaisedButton,
} from '../../../components/shared/RaisedButton';
import { FONT_SIZES, RADII, TONES, TOUCH_TARGETS } from '../../../config/theme';
import { TRACING_SPEECH } from '../../../content/characters/tracingSpeech';
import { useSpeechOnFocus } from '../../../hooks/useAudio';
import { useLayout } from '../../../hooks/useLayout';

/** Lets the child choose any glyph of the set. Written ones have a tick. */
export function GlyphPicker({
  system,
  glyphs,
  currentGlyph,
  isWritten,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const { uiScale } = useLayout();
  const size = 68 * uiScale;
  useSpeechOnFocus(TRACING_SPEECH.chooseGlyph);
  return (
    <Dialog testID="glyph-picker" onClose={onClose}>
      <View style={styles.header}>
        <AppText
          role="heading"
          isBold
          size={FONT_SIZES.label * uiScale}
          style={styles.title}
        >
          {t('handwriting.chooseTitle')}
        </AppText>
        <IconButton
          testID="close-glyph-picker"
          icon="icon_close"
          label={t('common.close')}
          size={TOUCH_TARGETS.child * uiScale}
          onPress={onClose}
        />
      </View>
      <View style={styles.grid}>
        {glyphs.map(glyph => (
          <RaisedButton
            key={glyph.char}
            testID={`glyph-${glyph.char}`}
            label={
              isWritten(glyph)
                ? `${glyph.char}, ${t('common.badge.completed')}`
                : glyph.char
            }
            tone={glyph === currentGlyph ? TONES.accent : TONES.surface}
            radius={RADII.parentCard}
            style={{ width: size, height: size + EDGE_HEIGHT }}
            overlay={
              isWritten(glyph) && <Badge kind="completed" size={26 * uiScale} />
            }
            onPress={() => onSelect(glyph)}
          >
            <system.Face glyph={glyph} size={size * 0.86} />
          </RaisedButton>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1, paddingLeft: 8 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 12,
  },
});

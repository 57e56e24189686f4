import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChildScreenLayout } from '../../components/shared/ChildScreenLayout';
import { Illustration } from '../../components/shared/Illustration';
import { PictureTile } from '../../components/shared/PictureTile';
import { TileGrid } from '../../components/shared/TileGrid';
import { getStatusBadge } from '../../components/shared/getStatusBadge';
import { TRACING_SPEECH } from '../../content/characters/tracingSpeech';
import { summarizeStages } from '../../domain/courseProgress';
import { useSpeechOnFocus } from '../../hooks/useAudio';
import { useContentStatus } from '../../hooks/useContentStatus';
import { useLocalizedText } from '../../hooks/useLocalizedText';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useWrittenGlyphs } from './hooks/useWrittenGlyphs';

const PREVIEW_GLYPH_COUNT = 2;

/** The sets of one writing system, each with how much of it the child has written. */
export function SetsScreen({ system }) {
  const { t } = useTranslation();
  const { getText, getSubtitle } = useLocalizedText();
  const { isWritten } = useWrittenGlyphs();
  const openContent = useOpenContent();
  const { title, titleAudio, items } = system.game;
  const statuses = items.map(useContentStatus());
  const { nextStage } = summarizeStages(statuses);
  useSpeechOnFocus([titleAudio, TRACING_SPEECH.chooseSet]);

  const renderTile = (status, { index, width }) => {
    const { item } = status;
    const written = item.glyphs.filter(isWritten).length;
    return (
      <PictureTile
        key={item.id}
        testID={`set-${item.id}`}
        title={getText(item.title)}
        caption={t('handwriting.glyphsWritten', {
          written,
          total: item.glyphs.length,
        })}
        width={width}
        colorIndex={index}
        badge={getStatusBadge(status, status === nextStage)}
        onPress={() => openContent(item)}
      >
        <View style={styles.preview}>
          <View>
            {item.glyphs.slice(0, PREVIEW_GLYPH_COUNT).map(glyph => (
              <system.Face key={glyph.char} glyph={glyph} size={width * 0.28} />
            ))}
          </View>
          <Illustration id={item.illustration} size={width * 0.54} />
        </View>
      </PictureTile>
    );
  };

  return (
    <ChildScreenLayout
      testID="handwriting-sets"
      isScrollable
      backdrop="backdrop_meadow"
      title={getText(title)}
      subtitle={getSubtitle(title)}
    >
      <TileGrid items={statuses} renderTile={renderTile} />
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});

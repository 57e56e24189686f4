import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { Gradient } from '../../../components/shared/Gradient';
import { Illustration } from '../../../components/shared/Illustration';
import {
  EDGE_HEIGHT,
  RaisedButton,
} from '../../../components/shared/RaisedButton';
import {
  COLORS,
  GRADIENTS,
  PALETTE,
  RADII,
  TONES,
} from '../../../config/theme';
import { useLocalizedText } from '../../../hooks/useLocalizedText';

const ART_ASPECT_RATIO = 360 / 150;
const BORDER_WIDTH = 4;
const MINIMUM_SCALE = 0.82;
const EDGE_COLORS = {
  1: PALETTE.yellow700,
  2: PALETTE.pink700,
  3: PALETTE.blue700,
};

export function ChapterCard({ chapter, width, height, onPress }) {
  const { language, getText, getSubtitle } = useLocalizedText();
  const innerHeight = height - EDGE_HEIGHT - 2 * BORDER_WIDTH;
  const artHeight = Math.min(innerHeight, width / ART_ASPECT_RATIO);
  const scale = Math.max(MINIMUM_SCALE, Math.min(width / 358, height / 128));
  const playSize = Math.min(56 * scale, innerHeight - 64 * scale);
  return (
    <RaisedButton
      testID={`chapter-card-${chapter.number}`}
      label={getText(chapter.title)}
      tone={{ face: COLORS.surface, edge: EDGE_COLORS[chapter.number] }}
      style={{ width, height }}
      faceStyle={styles.face}
      onPress={onPress}
    >
      <View style={styles.picture}>
        <Gradient
          colors={GRADIENTS[`chapter${chapter.number}`]}
          style={StyleSheet.absoluteFill}
        />
        <Illustration
          id={chapter.illustration}
          width={artHeight * ART_ASPECT_RATIO}
          height={artHeight}
          style={styles.art}
        />
        <View style={[styles.labels, { paddingLeft: 14 * scale }]}>
          <View>
            <AppText isBold size={(language === 'en' ? 20 : 26) * scale}>
              {getText(chapter.title)}
            </AppText>
            <AppText size={15 * scale}>{getSubtitle(chapter.title)}</AppText>
          </View>
          <View
            style={[styles.play, { width: playSize, height: playSize + 4 }]}
          >
            <Illustration id="icon_play" size={playSize * 0.6} />
          </View>
        </View>
      </View>
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  face: { padding: BORDER_WIDTH },
  picture: {
    flex: 1,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: RADII.childCard - BORDER_WIDTH,
  },
  art: { position: 'absolute', right: 0, bottom: 0 },
  labels: { flex: 1, justifyContent: 'space-evenly' },
  play: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderBottomWidth: 4,
    borderColor: TONES.action.edge,
    backgroundColor: TONES.action.face,
  },
});

import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { Illustration } from '../../../components/shared/Illustration';
import { TapTarget } from '../../../components/shared/TapTarget';
import { FONTS } from '../../../config/fonts';
import { COLORS, RADII, SHADOW } from '../../../config/theme';
import { getSound } from '../../../content/phonics';
import { useLocalizedText } from '../../../hooks/useLocalizedText';
import { useOpenContent } from '../../../hooks/useOpenContent';
import { DayTile } from './DayTile';

const REFERENCE_WIDTH = 358;

/** A story's cover, which opens Day 1, beside its title and a tile for each of `dayStatuses`. */
export function StoryCard({ story, dayStatuses, nextItemId, width }) {
  const { getText } = useLocalizedText();
  const openContent = useOpenContent();
  const scale = Math.max(1, width / REFERENCE_WIDTH);
  const title = getText(story.title);
  const coverWidth = width * (width < REFERENCE_WIDTH ? 0.42 : 0.45);
  return (
    <View style={[styles.card, { width }]}>
      <TapTarget
        testID={`cover-${story.id}`}
        label={title}
        style={[styles.cover, { width: coverWidth, minHeight: coverWidth }]}
        onPress={() => openContent(dayStatuses[0].item)}
      >
        <Illustration
          id={story.coverIllustration}
          size="100%"
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[styles.sound, { minWidth: 38 * scale, height: 38 * scale }]}
        >
          <AppText
            fontFamily={FONTS.taughtLatinBold}
            size={22 * scale}
            color={COLORS.textInverse}
          >
            {getSound(story.focusSound).spellings[0]}
          </AppText>
        </View>
      </TapTarget>
      <View style={styles.details}>
        <View>
          <AppText
            role="heading"
            fontFamily={FONTS.taughtLatinBold}
            size={(width < REFERENCE_WIDTH ? 16 : 18) * scale}
          >
            {story.title.en}
          </AppText>
          <AppText size={15 * scale} color={COLORS.textSecondary}>
            {story.title.zhHant}
          </AppText>
        </View>
        <View style={styles.days}>
          {dayStatuses.map(status => (
            <DayTile
              key={status.item.id}
              status={status}
              storyTitle={title}
              isNext={status.item.id === nextItemId}
              scale={scale}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...SHADOW,
    flexDirection: 'row',
    gap: 10,
    padding: 10,
    borderRadius: RADII.childCard,
    backgroundColor: COLORS.surface,
  },
  cover: { overflow: 'hidden', borderRadius: RADII.parentCard },
  sound: {
    position: 'absolute',
    top: 6,
    left: 6,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: 2,
    borderColor: COLORS.surface,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.colorPrimary,
  },
  details: { flex: 1, justifyContent: 'space-between', gap: 12, paddingTop: 2 },
  days: { flexDirection: 'row', gap: 8 },
});

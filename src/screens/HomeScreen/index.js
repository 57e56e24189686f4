import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Backdrop } from '../../components/shared/Backdrop';
import {
  MAXIMUM_CONTENT_WIDTH,
  SCREEN_MARGIN,
  TOUCH_TARGETS,
} from '../../config/theme';
import { CHAPTERS } from '../../content/chapters';
import { PLAN_SLOTS } from '../../domain/dailyPlanProgress';
import { useLayout } from '../../hooks/useLayout';
import { selectActiveProfile } from '../../state/selectors/profileSelectors';
import { ChapterCard } from './components/ChapterCard';
import { Greeting } from './components/Greeting';
import { HomeHeader } from './components/HomeHeader';
import { Shortcuts } from './components/Shortcuts';
import { useDoneStepCount } from './hooks/useDoneStepCount';

const HEADER_HEIGHT = 69;
const SHORTCUT_SIZE = 72;
/** Where the harbour ends in the backdrop, as a fraction of its height. */
const HARBOUR_BOTTOM_RATIO = 0.36;
const CARD_HEIGHT_RATIO = 0.44;

export function HomeScreen({ navigation }) {
  const profile = useSelector(selectActiveProfile);
  const doneStepCount = useDoneStepCount();
  const { width, height, safeHeight, insets, uiScale, isCompact } = useLayout();
  const gap = isCompact ? 6 : 10;
  const contentWidth = Math.min(
    width - 2 * SCREEN_MARGIN,
    MAXIMUM_CONTENT_WIDTH,
  );
  const shortcutSize = isCompact
    ? TOUCH_TARGETS.child
    : SHORTCUT_SIZE * uiScale;
  const availableHeight =
    safeHeight - HEADER_HEIGHT * uiScale - shortcutSize - 6 * gap;
  const cardHeight = Math.min(
    contentWidth * CARD_HEIGHT_RATIO,
    availableHeight * 0.245,
  );
  const greetingHeight = Math.min(
    availableHeight - 3 * cardHeight,
    contentWidth / 2,
  );
  // The backdrop extends above the screen, so that the cards do not hide the harbour.
  const cardsTop =
    insets.top + HEADER_HEIGHT * uiScale + greetingHeight + 3 * gap;
  const backdropTop = Math.min(
    0,
    (cardsTop - HARBOUR_BOTTOM_RATIO * height) / (1 - HARBOUR_BOTTOM_RATIO),
  );
  const padding = {
    paddingTop: insets.top + gap,
    paddingBottom: insets.bottom + gap,
  };

  return (
    <View testID="home" style={styles.screen}>
      <View style={[StyleSheet.absoluteFill, { top: backdropTop }]}>
        <Backdrop id="backdrop_home" />
      </View>
      <View style={[styles.content, padding, { width: contentWidth }]}>
        <HomeHeader profile={profile} width={contentWidth} />
        <Greeting
          nickname={profile.nickname}
          hasInvitation={doneStepCount < PLAN_SLOTS.length}
          height={greetingHeight}
        />
        {Object.values(CHAPTERS).map(chapter => (
          <ChapterCard
            key={chapter.number}
            chapter={chapter}
            width={contentWidth}
            height={cardHeight}
            onPress={() => navigation.navigate(chapter.routeName)}
          />
        ))}
        <Shortcuts doneStepCount={doneStepCount} size={shortcutSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  content: { flex: 1, justifyContent: 'space-between' },
});

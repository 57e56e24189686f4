import { useFocusEffect } from '@react-navigation/native';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { ChildScreenLayout } from '../../components/shared/ChildScreenLayout';
import { DinoMessage } from '../../components/shared/DinoMessage';
import { PictureTile } from '../../components/shared/PictureTile';
import { PillButton } from '../../components/shared/PillButton';
import { TileGrid } from '../../components/shared/TileGrid';
import { ROUTES } from '../../config/routeNames';
import { TONES } from '../../config/theme';
import { SCHOOL_WORDS_MENU } from '../../content/schoolWords';
import { classifyEntries, listActivities } from '../../domain/schoolWords';
import { useAudio } from '../../hooks/useAudio';
import { useLocalizedText } from '../../hooks/useLocalizedText';
import {
  useIsContentOpen,
  useSchoolWordEntries,
} from '../../hooks/useSchoolWordActivities';

/** Returns the open activities, then one padlocked tile for all that needs the subscription. */
function useTiles() {
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  const { open, locked } = classifyEntries(
    useSchoolWordEntries(),
    useIsContentOpen(),
  );
  const tiles = listActivities(open).map(activity => ({
    ...activity,
    title: getText(activity.title),
  }));
  // The last activity is a practice round or a handwriting set; both check access.
  const lockedActivity = listActivities(locked).at(-1);
  const lockedTile = {
    ...lockedActivity,
    id: 'school-words.locked',
    title: t('schoolWords.child.moreWords'),
    illustration: SCHOOL_WORDS_MENU.illustration,
    titleAudio: undefined,
    isLocked: true,
  };
  return lockedActivity ? [...tiles, lockedTile] : tiles;
}

/** Greets the child and names each kind of tile in turn. Returns the clip being spoken, or null. */
function useSpokenMenu(tiles) {
  const { speakClips } = useAudio();
  const [spokenClip, setSpokenClip] = useState(null);
  const { greetingAudio, emptyAudio } = SCHOOL_WORDS_MENU;
  const speakMenu = useLatestCallback(() => {
    const clips = [
      tiles.length > 0 ? greetingAudio : emptyAudio,
      ...uniq(tiles.map(({ titleAudio }) => titleAudio)),
    ];
    speakClips(clips, {
      onClipStart: index => setSpokenClip(clips[index]),
    }).then(() => setSpokenClip(null));
  });
  useFocusEffect(speakMenu);
  return spokenClip;
}

export function SchoolWordsScreen({ navigation }) {
  const { t } = useTranslation();
  const { getText, getSubtitle } = useLocalizedText();
  const tiles = useTiles();
  const isEmpty = tiles.length === 0;
  const spokenClip = useSpokenMenu(tiles);

  const getBadge = ({ isLocked, titleAudio }) => {
    if (isLocked) {
      return 'locked';
    }
    return titleAudio === spokenClip ? 'next' : undefined;
  };

  const renderTile = (tile, { index, width }) => (
    <PictureTile
      key={tile.id}
      testID={tile.id}
      title={tile.title}
      illustration={tile.illustration}
      badge={getBadge(tile)}
      width={width}
      colorIndex={index}
      onPress={() => navigation.navigate(tile.routeName, tile.params)}
    />
  );

  return (
    <ChildScreenLayout
      testID="school-words"
      isScrollable={!isEmpty}
      backdrop="backdrop_playground"
      title={getText(SCHOOL_WORDS_MENU.title)}
      subtitle={getSubtitle(SCHOOL_WORDS_MENU.title)}
    >
      {isEmpty ? (
        <DinoMessage
          testID="no-school-words"
          pose="read"
          title={t('schoolWords.child.emptyTitle')}
          message={t('schoolWords.child.emptyMessage')}
        >
          <PillButton
            testID="add-school-words"
            icon="icon_parent"
            label={t('locked.grownUp')}
            tone={TONES.surface}
            onPress={() => navigation.navigate(ROUTES.schoolWordList)}
          />
        </DinoMessage>
      ) : (
        <TileGrid items={tiles} renderTile={renderTile} />
      )}
    </ChildScreenLayout>
  );
}

import { StyleSheet } from 'react-native';
import { Illustration } from '../../../components/shared/Illustration';
import { ShelfLayout } from '../../../components/shelf/ShelfLayout';
import { STORY_HOUSE } from '../../../content/stories/chinese';

const getCoverProps = (story, tileWidth) => ({
  children: (
    <Illustration
      id={story.illustration}
      size={tileWidth * 0.9}
      style={[styles.cover, { bottom: -tileWidth * 0.06 }]}
    />
  ),
});

export function StoryHouseScreen() {
  return (
    <ShelfLayout
      testID="story-house"
      game={STORY_HOUSE}
      backdrop="backdrop_bedroom"
      getTileProps={getCoverProps}
    />
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute' },
});

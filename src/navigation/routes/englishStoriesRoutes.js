import { ROUTES } from '../../config/routeNames';

export const ENGLISH_STORIES_ROUTES = [
  {
    name: ROUTES.storyReader,
    getComponent: () =>
      require('../../screens/EnglishStoryScreens/StoryReaderScreen')
        .StoryReaderScreen,
  },
  {
    name: ROUTES.soundLesson,
    getComponent: () =>
      require('../../screens/EnglishStoryScreens/SoundLessonScreen')
        .SoundLessonScreen,
  },
];

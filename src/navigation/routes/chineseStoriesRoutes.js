import { ROUTES } from '../../config/routeNames';

export const CHINESE_STORIES_ROUTES = [
  {
    name: ROUTES.storyHouse,
    getComponent: () =>
      require('../../screens/ChineseStoryScreens/StoryHouseScreen')
        .StoryHouseScreen,
  },
  {
    name: ROUTES.chineseStory,
    getComponent: () =>
      require('../../screens/ChineseStoryScreens/ChineseStoryScreen')
        .ChineseStoryScreen,
  },
];

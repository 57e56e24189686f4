import { ROUTES } from '../../config/routeNames';

export const INTERVIEW_ROUTES = [
  {
    name: ROUTES.interviewClass,
    getComponent: () =>
      require('../../screens/InterviewScreens/InterviewClassScreen')
        .InterviewClassScreen,
  },
  {
    name: ROUTES.interviewCategory,
    getComponent: () =>
      require('../../screens/InterviewScreens/InterviewCategoryScreen')
        .InterviewCategoryScreen,
  },
  {
    name: ROUTES.mockInterview,
    getComponent: () =>
      require('../../screens/InterviewScreens/MockInterviewScreen')
        .MockInterviewScreen,
  },
];

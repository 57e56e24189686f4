import {
  getLoopedDistance,
  getRoadLayout,
  getRoadOffset,
  projectRoadPoint,
} from './roadProjection';

const ROAD = getRoadLayout(390, 844);

test.each([0, 2, 5])(
  'a tap on the right lane %i ahead has offset 1',
  distanceAhead => {
    expect(
      getRoadOffset(ROAD, projectRoadPoint(ROAD, 1, distanceAhead)),
    ).toBeCloseTo(1);
  },
);

test.each([-2, 7])('what is %i ahead is out of view', distanceAhead => {
  expect(projectRoadPoint(ROAD, 0, distanceAhead).opacity).toBe(0);
});

test('passed scenery returns near the horizon', () => {
  expect(getLoopedDistance(0, 0.5)).toBeCloseTo(5.5);
});

import { migrateState } from './migrations';

const MIGRATIONS = {
  2: state => ({ ...state, steps: [...state.steps, 2] }),
  3: state => ({ ...state, steps: [...state.steps, 3] }),
};
const createState = version => ({ _persist: { version }, steps: [] });

test.each([
  [1, [2, 3]],
  [2, [3]],
  [3, []],
])(
  'state of version %i goes through migrations %j',
  (version, expectedSteps) => {
    expect(migrateState(createState(version), 3, MIGRATIONS).steps).toEqual(
      expectedSteps,
    );
  },
);

test('state from a newer release is refused', () => {
  expect(() => migrateState(createState(4), 3, MIGRATIONS)).toThrow(
    'version 4 is newer',
  );
});

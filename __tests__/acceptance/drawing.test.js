import { screen, within } from '@testing-library/react-native';
import range from 'lodash/range';
import { createScribble, storeDrawing } from '../../dev/samples/artToysSamples';
import { ROUTES } from '../../src/config/routeNames';
import { getClipKey } from '../../src/content/clips';
import { DRAWING_TOY } from '../../src/content/playZone/artToys';
import { MAXIMUM_POINT_COUNT, decodeMarks } from '../../src/domain/drawing';
import { answerParentGate, pressTestId } from '../support/actions';
import { advanceTime, relaunchApp, renderApp } from '../support/renderApp';
import { restPalm, touchGesture } from '../support/touchGesture';

const GALLERY = { routeName: ROUTES.drawingGallery };
const FIRST_DRAWING = { routeName: ROUTES.drawing, params: { drawingId: 1 } };
const LINE = [
  { x: 20, y: 20 },
  { x: 120, y: 90 },
];

const drawStroke = (points = LINE) => touchGesture('drawing-gesture', points);
const getDrawingKeys = ({ storage }) =>
  [...storage.rows.keys()].filter(key => key.startsWith('drawings/'));
const getStoredMarks = ({ storage }) =>
  decodeMarks(storage.rows.get('drawings/mei/1/0'));

async function askToDiscard(drawingId) {
  await pressTestId('pick-discard');
  await pressTestId(`drawing-${drawingId}`);
}

test('a drawing survives a restart and reopens from the gallery', async () => {
  const services = await renderApp(GALLERY);
  await pressTestId('new-drawing');
  await pressTestId('tool-blue');
  await drawStroke();

  await relaunchApp(services, GALLERY);
  await pressTestId('drawing-1');

  expect(
    within(screen.getByTestId('drawing-paper')).getByTestId('stroke-blue-26'),
  ).toBeVisible();
});

test('the gallery shows a new drawing on return', async () => {
  await renderApp(GALLERY);
  await pressTestId('new-drawing');
  await drawStroke();

  await pressTestId('back');
  await advanceTime(1);

  expect(
    within(screen.getByTestId('drawing-1')).getByTestId('stroke-red-26'),
  ).toBeVisible();
});

test('brushes, the eraser and stamps each store their own mark', async () => {
  const services = await renderApp(FIRST_DRAWING);

  for (const toolId of ['thin', 'eraser', 'stamp']) {
    await pressTestId(`tool-${toolId}`);
    await drawStroke();
  }

  expect(getStoredMarks(services)).toMatchObject([
    { colorId: 'red', width: 10 },
    { colorId: 'white', width: 80 },
    { stampId: 'star' },
  ]);
});

test('a finger draws beside a resting palm, which leaves no mark', async () => {
  const services = await renderApp(FIRST_DRAWING);

  await restPalm('drawing-gesture', { x: 250, y: 250 }, drawStroke);

  expect(getStoredMarks(services).map(({ points }) => points.length)).toEqual([
    LINE.length,
  ]);
});

test('undo removes the last mark from storage', async () => {
  const services = await renderApp({ ...FIRST_DRAWING, sample: 'strokes10' });

  await pressTestId('undo');

  expect(getStoredMarks(services)).toEqual(createScribble(9));
});

test('a very long stroke continues as a second mark from the same point', async () => {
  const services = await renderApp(FIRST_DRAWING);

  await drawStroke(
    range(MAXIMUM_POINT_COUNT + 20).map(y => ({ x: y % 2 ? 20 : 80, y })),
  );

  const [first, second] = getStoredMarks(services);
  expect(first.points).toHaveLength(MAXIMUM_POINT_COUNT);
  expect(second.points[0]).toEqual(first.points.at(-1));
});

test('the child is told before the paper is full', async () => {
  const services = await renderApp({
    ...FIRST_DRAWING,
    sample: 'nearlyFullPaper',
  });

  expect(screen.getByText('This paper is nearly full')).toBeVisible();
  expect(services.spokenKeys.at(-1)).toBe(
    getClipKey(DRAWING_TOY.speech.paperNearlyFull),
  );
});

test('a full paper takes no more marks and loses none', async () => {
  const services = await renderApp({ ...FIRST_DRAWING, sample: 'fullPaper' });
  const storedKeys = getDrawingKeys(services);

  await drawStroke();

  expect(screen.getByText('This paper is full!')).toBeVisible();
  expect(getDrawingKeys(services)).toEqual(storedKeys);
});

test('a full gallery says so, gives no new paper and deletes nothing', async () => {
  const services = await renderApp({ ...GALLERY, sample: 'fullGallery' });

  await pressTestId('new-drawing');

  expect(screen.getByTestId('notice-galleryFull')).toBeVisible();
  expect(screen.queryByTestId('drawing-paper')).toBeNull();
  expect(getDrawingKeys(services)).toHaveLength(20);
});

test('throwing a picture away makes room in a full gallery', async () => {
  const services = await renderApp({ ...GALLERY, sample: 'fullGallery' });

  await askToDiscard(7);
  await pressTestId('discard-drawing');
  await pressTestId('new-drawing');

  expect(getDrawingKeys(services)).not.toContain('drawings/mei/7/0');
  expect(screen.getByTestId('drawing-paper')).toBeVisible();
});

test('the heart keeps the picture', async () => {
  const services = await renderApp({ ...GALLERY, sample: 'artist' });

  await askToDiscard(2);
  await pressTestId('keep-drawing');

  expect(getDrawingKeys(services)).toHaveLength(3);
});

test('a failed read offers no paper, and a retry opens the stored drawing', async () => {
  const { storage } = await renderApp({ ...GALLERY, sample: 'artist' });
  jest
    .spyOn(storage, 'getMany')
    .mockRejectedValueOnce(new Error('Read failed'));

  await pressTestId('drawing-1');
  expect(screen.queryByTestId('drawing-paper')).toBeNull();
  await pressTestId('retry');

  expect(screen.getByTestId('stamp-star')).toBeVisible();
});

test('a damaged drawing is left untouched', async () => {
  const { storage } = await renderApp({
    ...FIRST_DRAWING,
    sample: 'damagedDrawing',
  });

  expect(screen.getByTestId('drawing-read-error')).toBeVisible();
  expect(storage.rows.get('drawings/mei/1/0')).toBe('red,26,0a1');
});

test('a failed write marks the parent button until a retry saves the stroke', async () => {
  const services = await renderApp(FIRST_DRAWING);
  const write = jest
    .spyOn(services.storage, 'setMany')
    .mockRejectedValue(new Error('Disk full'));

  await drawStroke();
  await pressTestId('back');
  expect(screen.getByTestId('badge-warning')).toBeVisible();
  write.mockRestore();
  await advanceTime(5000);

  expect(screen.queryByTestId('badge-warning')).toBeNull();
  expect(getStoredMarks(services)).toHaveLength(1);
});

/** Draws a stroke that cannot be saved, and opens the Parent area. Returns the spy that fails the write. */
async function openParentAreaWithUnsavedStroke({ storage }) {
  const { setMany } = storage;
  const write = jest
    .spyOn(storage, 'setMany')
    .mockImplementation(rows =>
      'drawings/mei/1/0' in rows
        ? Promise.reject(new Error('Disk full'))
        : setMany(rows),
    );
  await drawStroke();
  await pressTestId('back');
  await pressTestId('parent-button');
  await answerParentGate();
  return write;
}

test('the warning of an unsaved stroke stays when a setting is saved', async () => {
  await openParentAreaWithUnsavedStroke(await renderApp(FIRST_DRAWING));

  await pressTestId('volumeDown');

  expect(screen.getByTestId('write-failed')).toBeVisible();
});

test('Try again saves an unsaved stroke', async () => {
  const services = await renderApp(FIRST_DRAWING);
  const write = await openParentAreaWithUnsavedStroke(services);
  write.mockRestore();

  await pressTestId('retry-write');

  expect(getStoredMarks(services)).toHaveLength(1);
});

test('deleting a profile deletes its drawings and keeps a sibling’s', async () => {
  const services = await renderApp({
    sample: 'siblings',
    routeName: ROUTES.parentArea,
    actions: ['mei', 'sibling1'].map(profileId =>
      storeDrawing({ profileId, drawingId: 1, marks: createScribble(30) }),
    ),
  });
  await answerParentGate();

  for (const testId of [
    'edit-profile-mei',
    'delete-profile',
    'dialog-confirm',
  ]) {
    await pressTestId(testId);
  }

  expect(getDrawingKeys(services)).toEqual([
    'drawings/sibling1/1/0',
    'drawings/sibling1/1/1',
  ]);
});

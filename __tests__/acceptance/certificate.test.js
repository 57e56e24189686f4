import { screen } from '@testing-library/react-native';
import { createDocumentStandIns } from '../../dev/standIns/documentStandIns';
import { updateProfile } from '../../src/state/profilesSlice';
import { ROUTES } from '../../src/config/routeNames';
import { answerParentGate, pressTestId } from '../support/actions';
import { renderApp } from '../support/renderApp';

async function openCertificate(options) {
  const services = await renderApp({
    sample: 'reportOneGame',
    routeName: ROUTES.certificate,
    ...options,
  });
  await answerParentGate();
  return services.documents;
}

async function shareCertificate(options) {
  const documents = await openCertificate(options);
  await pressTestId('share-certificate');
  return documents.sharedFiles[0];
}

const getPreviewText = () =>
  screen.getByTestId('certificate-preview').props['aria-label'];

test('there is no certificate before an item of a course is completed', async () => {
  await openCertificate({ sample: 'free' });

  expect(screen.getByTestId('certificate-empty')).toBeVisible();
});

test.each([
  ['en', /美美.*progress in the K2 course.*10 March 2027/],
  ['zhHant', /美美.*K2 課程.*2027年3月10日/],
])(
  'in %s, the preview and the PDF have the name, the course and the date',
  async (language, expected) => {
    const { html } = await shareCertificate({ language });

    expect(getPreviewText()).toMatch(expected);
    expect(html).toMatch(expected);
  },
);

test('a whole course earns a certificate of completion', async () => {
  await openCertificate({ sample: 'reportCourseCompleted' });

  expect(getPreviewText()).toContain('has completed the K2 course');
});

test('the certificate of an earlier class can be chosen', async () => {
  await openCertificate({ sample: 'reportCourseCompleted' });

  await pressTestId('certificate-course-K1');

  expect(getPreviewText()).toContain('the K1 course');
});

test('a child who has just moved up sees the certificate of the earlier class', async () => {
  await openCertificate({
    actions: [updateProfile({ id: 'mei', classLevel: 'K3' })],
  });

  expect(getPreviewText()).toContain('the K2 course');
});

test('the nickname is escaped in the page and absent from the file name', async () => {
  const { html, fileName } = await shareCertificate({
    actions: [updateProfile({ id: 'mei', nickname: 'A&B<3' })],
  });

  expect(html).toContain('>A&amp;B&lt;3<');
  expect(fileName).toBe('dino-steps-certificate-K2');
});

// react-native-html-to-pdf logs the page on Android, and logcat keeps its first 4 KB.
test('the nickname comes after an embedded font, beyond what logcat keeps', async () => {
  const { html } = await shareCertificate();

  const [textBeforeNickname] = html.split('美美');

  expect(textBeforeNickname).toContain('asset:font/');
});

test('a failure offers a retry, which shares the certificate', async () => {
  const documents = await openCertificate();
  jest.spyOn(documents, 'sharePdf').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressTestId('share-certificate');
  expect(screen.getByTestId('certificate-failed')).toBeVisible();

  await pressTestId('share-certificate');

  expect(screen.queryByTestId('certificate-failed')).toBeNull();
  expect(documents.sharedFiles).toHaveLength(1);
});

test('leaving the screen deletes the shared file', async () => {
  const documents = await openCertificate();
  await pressTestId('share-certificate');

  await pressTestId('back');

  expect(documents.sharedFiles).toEqual([]);
});

test('leaving the screen aborts a PDF in progress, so no sheet opens outside the gate', async () => {
  const documents = await openCertificate({
    services: createDocumentStandIns({ documents: 'pending' }),
  });
  const sharePdf = jest.spyOn(documents, 'sharePdf');
  await pressTestId('share-certificate');

  await pressTestId('back');

  expect(sharePdf.mock.lastCall[0].signal.aborted).toBe(true);
});

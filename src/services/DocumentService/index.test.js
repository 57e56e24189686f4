import * as fileSystem from '@dr.pogodin/react-native-fs';
import { Image, Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { formatDocument, formatIllustration, formatText } from './documentHtml';
import { createDocumentServices } from '.';

// Each reader resolves the path that it was given, in place of the file's content.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  MainBundlePath: '/Dino Steps.app',
  exists: jest.fn(async () => true),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
  readFile: async path => `file(${path})`,
  readFileAssets: async path => `assets(${path})`,
  readFileRes: async name => `resource(${name})`,
}));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({ filePath: '/cache/sheet123.pdf' })),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

async function shareDocument({
  platform = 'android',
  pictureUri = 'src_assets_dino',
  text = 'Mei',
  signal = new AbortController().signal,
} = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: pictureUri });
  const { documents } = createDocumentServices();
  const html = formatDocument({
    fontFamilies: ['Andika'],
    pages: [formatIllustration({ id: 'dino_wave' }) + formatText({ text })],
  });
  await documents.sharePdf({ html, fileName: 'sheet', signal });
  return generatePDF.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('Android embeds fonts from its assets and pictures from its resources', async () => {
  const { html } = await shareDocument({ platform: 'android' });

  expect(html).toContain('"data:font/ttf;base64,assets(fonts/Andika.ttf)"');
  expect(html).toContain('webp;base64,resource(src_assets_dino.webp)"');
});

test('iOS embeds fonts and pictures from the app bundle', async () => {
  const { html } = await shareDocument({
    platform: 'ios',
    pictureUri: 'file:///Dino%20Steps.app/dino.webp',
  });

  expect(html).toContain('base64,file(/Dino Steps.app/Andika.ttf)"');
  expect(html).toContain('base64,file(file:///Dino Steps.app/dino.webp)"');
});

test('text is escaped, even when it looks like an asset reference', async () => {
  const { html } = await shareDocument({ text: '<b>"asset:font/x"' });

  expect(html).toContain('>&lt;b&gt;&quot;asset:font/x&quot;<');
});

test('the page is A4 without padding', async () => {
  expect(await shareDocument()).toMatchObject({
    width: 595,
    height: 842,
    padding: 0,
  });
});

test('the PDF is shared from the cache directory, and cancelling does not reject', async () => {
  await shareDocument();

  expect(Share.open).toHaveBeenCalledWith({
    url: `file://${fileSystem.moveFile.mock.lastCall[1]}`,
    type: 'application/pdf',
    failOnCancel: false,
  });
  expect(fileSystem.moveFile).toHaveBeenCalledWith(
    '/cache/sheet123.pdf',
    '/cache/documents/sheet.pdf',
  );
});

test('an aborted request opens no sheet and deletes its file', async () => {
  await shareDocument({ signal: { aborted: true } });

  expect(Share.open).not.toHaveBeenCalled();
  expect(fileSystem.unlink.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    fileSystem.moveFile.mock.invocationCallOrder[0],
  );
});

test('files of an earlier launch are deleted when the service is created', async () => {
  createDocumentServices();
  await fileSystem.exists.mock.results[0].value;

  expect(fileSystem.unlink).toHaveBeenCalledWith('/cache/documents');
});

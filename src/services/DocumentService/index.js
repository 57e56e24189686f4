import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import noop from 'lodash/noop';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { COLORS } from '../../config/theme';
import { BUNDLED_ASSET_LOADERS } from './bundledAssets';
import { PAGE_SIZE, embedAssets } from './documentHtml';

// Android's share provider serves no private directory but the cache.
const OUTPUT_DIRECTORY = `${CachesDirectoryPath}/documents`;

async function deleteOutputDirectory() {
  if (await exists(OUTPUT_DIRECTORY)) {
    await unlink(OUTPUT_DIRECTORY);
  }
}

/** Never rejects: the next launch or share deletes whatever remains. */
function deleteSharedFiles() {
  return deleteOutputDirectory().catch(noop);
}

/** Renders `html` on A4 pages, and returns the path of the only file in OUTPUT_DIRECTORY. */
async function writePdf(html, fileName) {
  // The default on iOS is a grey page with a 10-point padding.
  const { filePath } = await generatePDF({
    html: await embedAssets(html, BUNDLED_ASSET_LOADERS),
    fileName,
    ...PAGE_SIZE,
    padding: 0,
    bgColor: COLORS.surface,
  });
  // The library writes to a temporary directory, and Android appends random digits to the name.
  const outputPath = `${OUTPUT_DIRECTORY}/${fileName}.pdf`;
  await deleteOutputDirectory();
  await mkdir(OUTPUT_DIRECTORY);
  await moveFile(filePath, outputPath);
  return outputPath;
}

/**
 * Opens the system's print and share sheet on a PDF of `html`, a result of
 * formatDocument. `fileName` has no extension and must not name the child.
 * Resolves when the user shares or cancels, or without a sheet if `signal`
 * aborts first. The file outlives the call, because Android resolves before the
 * chosen app has read it.
 */
async function sharePdf({ html, fileName, signal }) {
  const outputPath = await writePdf(html, fileName);
  if (signal.aborted) {
    await deleteSharedFiles();
    return;
  }
  await Share.open({
    url: `file://${outputPath}`,
    type: 'application/pdf',
    failOnCancel: false,
  });
}

export function createDocumentServices() {
  // A file remains if the app was closed on the screen that shared it.
  deleteSharedFiles();
  return { documents: { sharePdf, deleteSharedFiles } };
}

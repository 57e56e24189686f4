import { getAssetByID } from 'react-native-web/dist/modules/AssetRegistry';
import { ILLUSTRATION_LOADERS } from '../../src/assets/illustrationManifest';
import { embedAssets } from '../../src/services/DocumentService/documentHtml';

async function fetchDataUrl(path) {
  const blob = await (await fetch(path)).blob();
  return new Promise(resolve => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });
}

const PREVIEW_ASSET_LOADERS = {
  font: fontFamily =>
    fetchDataUrl(`/assets/src/assets/fonts/${fontFamily}.ttf`),
  illustration: id => {
    const { httpServerLocation, name, type } = getAssetByID(
      ILLUSTRATION_LOADERS[id](),
    );
    return fetchDataUrl(`${httpServerLocation}/${name}.${type}`);
  },
};

async function openInNewTab(html) {
  const page = await embedAssets(html, PREVIEW_ASSET_LOADERS);
  window.open(URL.createObjectURL(new Blob([page], { type: 'text/html' })));
}

const OUTCOMES = {
  opened: openInNewTab,
  recorded: async () => {},
  pending: () => new Promise(() => {}),
  failed: () => Promise.reject(new Error('Scripted sharePdf failure')),
};

/**
 * Stands in for the PDF and the share sheet. `documents` is a key of OUTCOMES.
 * `sharedFiles` holds each `{ html, fileName }` that would be on the phone's disk.
 */
export function createDocumentStandIns({ documents: outcome = 'opened' }) {
  const sharedFiles = [];
  return {
    documents: {
      sharedFiles,
      sharePdf: async ({ html, fileName }) => {
        await OUTCOMES[outcome](html);
        sharedFiles.push({ html, fileName });
      },
      deleteSharedFiles: async () => {
        sharedFiles.length = 0;
      },
    },
  };
}

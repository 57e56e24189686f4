import {
  MainBundlePath,
  readFile,
  readFileAssets,
  readFileRes,
} from '@dr.pogodin/react-native-fs';
import { Image, Platform } from 'react-native';
import { ILLUSTRATION_LOADERS } from '../../assets/illustrationManifest';

// On Android a picture's URI is a drawable resource name; on iOS it is a file URL.
const READERS_BY_PLATFORM = {
  android: {
    readFont: fileName => readFileAssets(`fonts/${fileName}`, 'base64'),
    readPicture: uri => readFileRes(`${uri}.webp`, 'base64'),
  },
  ios: {
    readFont: fileName => readFile(`${MainBundlePath}/${fileName}`, 'base64'),
    readPicture: uri => readFile(decodeURI(uri), 'base64'),
  },
};

async function loadFontUrl(fontFamily) {
  const { readFont } = READERS_BY_PLATFORM[Platform.OS];
  return `data:font/ttf;base64,${await readFont(`${fontFamily}.ttf`)}`;
}

async function loadIllustrationUrl(id) {
  const { readPicture } = READERS_BY_PLATFORM[Platform.OS];
  const { uri } = Image.resolveAssetSource(ILLUSTRATION_LOADERS[id]());
  // A debug build has no bundled pictures; the web view loads them from Metro.
  return uri.startsWith('http')
    ? uri
    : `data:image/webp;base64,${await readPicture(uri)}`;
}

/** The `assetLoaders` of embedAssets that read the app's own bundle. */
export const BUNDLED_ASSET_LOADERS = {
  font: loadFontUrl,
  illustration: loadIllustrationUrl,
};

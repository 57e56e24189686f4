// Renders the app icons and launch images of both native projects from branding/.
const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');
const { writeFileIfChanged } = require('./shared/generatedFiles');
const { PROJECT_DIRECTORY } = require('./shared/paths');

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_CATALOG = 'ios/DinoSteps/Images.xcassets';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

const BACKGROUND = 'branding/icon_background.svg';
const HEAD = 'branding/dino_head.svg';
const MONOCHROME_HEAD = 'branding/dino_head_monochrome.svg';
const LAUNCH_DINO = 'artwork/dino/dino_wave.svg';

// An image is a list of centred layers; `scale` is a fraction of the image's edge.
const APP_ICON_LAYERS = [{ source: BACKGROUND }, { source: HEAD, scale: 0.9 }];
// Launchers may crop an adaptive icon to a circle of 66 dp, and the splash icon to one of 192 dp.
const ADAPTIVE_HEAD_SCALE = 0.56;
const ANDROID_IMAGES = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    dp: 48,
    layers: APP_ICON_LAYERS,
    cornerRadius: 0.22,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_background',
    dp: 108,
    layers: [{ source: BACKGROUND }],
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    dp: 108,
    layers: [{ source: HEAD, scale: ADAPTIVE_HEAD_SCALE }],
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    dp: 108,
    layers: [{ source: MONOCHROME_HEAD, scale: ADAPTIVE_HEAD_SCALE }],
  },
  {
    type: 'drawable',
    name: 'launch_dino',
    dp: 288,
    layers: [{ source: LAUNCH_DINO, scale: 0.54 }],
  },
];

function listImages() {
  const androidImages = Object.entries(ANDROID_DENSITIES).flatMap(
    ([density, pixelsPerDp]) =>
      ANDROID_IMAGES.map(({ type, name, dp, ...image }) => ({
        ...image,
        outputPath: `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
        pixels: dp * pixelsPerDp,
      })),
  );
  const iosLaunchImages = [2, 3].map(scale => ({
    outputPath: `${IOS_CATALOG}/LaunchDino.imageset/LaunchDino@${scale}x.png`,
    pixels: 180 * scale,
    layers: [{ source: LAUNCH_DINO }],
  }));
  const iosIcon = {
    outputPath: `${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    pixels: 1024,
    layers: APP_ICON_LAYERS,
    // The App Store rejects an icon with an alpha channel.
    isOpaque: true,
  };
  return [...androidImages, ...iosLaunchImages, iosIcon];
}

function formatLayer({ source, scale = 1 }, pixels) {
  const size = pixels * scale;
  const offset = (pixels - size) / 2;
  return fs
    .readFileSync(path.join(PROJECT_DIRECTORY, source), 'utf8')
    .replace(
      '<svg',
      `<svg x="${offset}" y="${offset}" width="${size}" height="${size}"`,
    );
}

async function writeImage({
  outputPath,
  pixels,
  layers,
  cornerRadius = 0,
  isOpaque,
}) {
  const size = `width="${pixels}" height="${pixels}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>
    <clipPath id="corners"><rect ${size} rx="${pixels * cornerRadius}"/></clipPath>
    <g clip-path="url(#corners)">${layers.map(layer => formatLayer(layer, pixels)).join('')}</g>
  </svg>`;
  const png = await sharp(Buffer.from(svg))
    .flatten(Boolean(isOpaque))
    .png()
    .toBuffer();
  writeFileIfChanged(path.join(PROJECT_DIRECTORY, outputPath), png);
}

async function buildIcons() {
  const images = listImages();
  await Promise.all(images.map(writeImage));
  console.log(`Rendered ${images.length} icons and launch images`);
}

buildIcons();

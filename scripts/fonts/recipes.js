require('../shared/registerBabel');
const { FONTS, KAI_HONG_KONG_CHARACTERS } = require('../../src/config/fonts');
const { listInterfaceCharacters, listKaiCharacters } = require('./characters');

// Debian's fonts-sil-andika, fonts-cns11643-kai and fonts-arphic-ukai.
const SYSTEM_FONTS_DIRECTORY = '/usr/share/fonts/truetype';

// Section 2a of the Arphic Public License requires this in the modified file.
// Update the date when KAI_HONG_KONG_CHARACTERS changes.
const UKAI_MODIFICATION_NOTICE =
  'Modified from AR PL UKai HK 0.2.20080216.2 on 2027-01-10 by Dino Steps: reduced to a subset of its characters, hinting and vertical metrics removed, outlines scaled and moved to line up with TW-Kai, and renamed. This file is freely available under the Arphic Public License.';

function resolveGoogleFont(relativePath) {
  return require.resolve(`@expo-google-fonts/${relativePath}`);
}

/**
 * Returns one recipe per bundled font. A recipe without `characters` copies its
 * source; one with `description` renames the subset to `name`.
 */
function listFontRecipes() {
  const interfaceCharacters = listInterfaceCharacters().join('');
  return [
    {
      name: FONTS.chinese,
      sourcePath: resolveGoogleFont(
        'chiron-goround-tc/500Medium/ChironGoRoundTC_500Medium.ttf',
      ),
      characters: interfaceCharacters,
    },
    {
      name: FONTS.chineseBold,
      sourcePath: resolveGoogleFont(
        'chiron-goround-tc/700Bold/ChironGoRoundTC_700Bold.ttf',
      ),
      characters: interfaceCharacters,
    },
    {
      name: FONTS.latin,
      sourcePath: resolveGoogleFont('fredoka/500Medium/Fredoka_500Medium.ttf'),
    },
    {
      name: FONTS.latinBold,
      sourcePath: resolveGoogleFont(
        'fredoka/600SemiBold/Fredoka_600SemiBold.ttf',
      ),
    },
    // Andika has a Reserved Font Name, so it must ship unmodified.
    {
      name: FONTS.taughtLatin,
      sourcePath: `${SYSTEM_FONTS_DIRECTORY}/andika/Andika-Regular.ttf`,
    },
    {
      name: FONTS.taughtLatinBold,
      sourcePath: `${SYSTEM_FONTS_DIRECTORY}/andika/Andika-Bold.ttf`,
    },
    {
      name: FONTS.kai,
      sourcePath: `${SYSTEM_FONTS_DIRECTORY}/cns11643/TW-Kai-98_1.ttf`,
      characters: listKaiCharacters().join(''),
      description: 'A renamed subset of TW-Kai (CNS 11643).',
    },
    {
      name: FONTS.kaiHongKong,
      sourcePath: `${SYSTEM_FONTS_DIRECTORY}/arphic/ukai.ttc`,
      faceIndex: 1,
      characters: KAI_HONG_KONG_CHARACTERS,
      description: UKAI_MODIFICATION_NOTICE,
      // In font units. UKai's characters are larger and higher than the TW-Kai ones beside them.
      alignment: {
        scale: 0.95,
        offsetX: 26,
        offsetY: -92,
        ascent: 820,
        descent: -204,
      },
    },
  ];
}

module.exports = { listFontRecipes };

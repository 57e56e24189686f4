import fs from 'node:fs';
import path from 'node:path';
import * as fontkit from 'fontkit';
import {
  isChineseCharacter,
  readSourceCharacters,
} from '../../scripts/fonts/characters';
import { FONTS_DIRECTORY, PROJECT_DIRECTORY } from '../../scripts/shared/paths';
import { FONTS, KAI_HONG_KONG_CHARACTERS } from '../../src/config/fonts';

const IPA_SYMBOL = /[æðŋθ\u0250-\u02ff]/u;
const LATIN_LETTER = /[A-Za-z\u00c0-\u024f]/u;
const FONT_NAMES = Object.values(FONTS);
const SHIPPED_CHARACTERS = readSourceCharacters('src').filter(character =>
  /\S/.test(character),
);

function openFont(name) {
  return fontkit.create(
    fs.readFileSync(path.join(FONTS_DIRECTORY, `${name}.ttf`)),
  );
}

/** A subsetter can keep a character's mapping and lose its outline, so check both. */
function findCharactersWithoutOutline(fontName, characters) {
  const font = openFont(fontName);
  return [...characters].filter(character => {
    const glyph = font.glyphForCodePoint(character.codePointAt(0));
    return glyph.id === 0 || glyph.path.commands.length === 0;
  });
}

describe('font files', () => {
  test('the directory holds exactly the fonts that the app names', () => {
    expect(fs.readdirSync(FONTS_DIRECTORY).sort()).toEqual(
      FONT_NAMES.map(name => `${name}.ttf`).sort(),
    );
  });

  test.each(FONT_NAMES)('%s is the PostScript name of its file', name => {
    expect(openFont(name).postscriptName).toBe(name);
  });

  // Android needs no list: its build copies the whole directory.
  test.each([
    ['ios/DinoSteps/Info.plist', name => `<string>${name}.ttf</string>`],
    [
      'ios/DinoSteps.xcodeproj/project.pbxproj',
      name => `/* ${name}.ttf in Resources */,`,
    ],
  ])('%s registers every font', (filePath, formatEntry) => {
    const text = fs.readFileSync(
      path.join(PROJECT_DIRECTORY, filePath),
      'utf8',
    );
    expect(
      FONT_NAMES.filter(name => !text.includes(formatEntry(name))),
    ).toEqual([]);
  });

  test('the UKai subset carries the notice that its licence requires', () => {
    expect(openFont(FONTS.kaiHongKong).getName('description')).toMatch(
      /^Modified from AR PL UKai HK .* on \d{4}-\d\d-\d\d/,
    );
  });
});

describe('glyph coverage (npm run build:fonts)', () => {
  test.each([FONTS.chinese, FONTS.chineseBold])(
    '%s draws every shipped character except IPA',
    name => {
      const characters = SHIPPED_CHARACTERS.filter(
        character => !IPA_SYMBOL.test(character),
      );
      expect(findCharactersWithoutOutline(name, characters)).toEqual([]);
    },
  );

  test.each([FONTS.taughtLatin, FONTS.taughtLatinBold])(
    '%s draws every shipped Latin letter and IPA symbol',
    name => {
      const characters = SHIPPED_CHARACTERS.filter(
        character => IPA_SYMBOL.test(character) || LATIN_LETTER.test(character),
      );
      expect(findCharactersWithoutOutline(name, characters)).toEqual([]);
    },
  );

  // TW-Kai ends at U+FFFF. Characters beyond it, such as those of colloquial
  // Cantonese, are spoken and never taught in writing.
  test('Kai draws every Chinese character of the content up to U+FFFF', () => {
    const characters = readSourceCharacters('src/content').filter(
      character =>
        isChineseCharacter(character) && character.codePointAt(0) <= 0xffff,
    );
    expect(findCharactersWithoutOutline(FONTS.kai, characters)).toEqual([]);
  });

  test('the Hong Kong Kai draws every character assigned to it', () => {
    expect(
      findCharactersWithoutOutline(FONTS.kaiHongKong, KAI_HONG_KONG_CHARACTERS),
    ).toEqual([]);
  });
});

/** Writes a font and a glyph map that hold only the Ionicons named in the source. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

const IONICONS_DIRECTORY = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
// The migrations name the icons of the built-in categories.
const SOURCE_DIRECTORIES = ['src', 'server/migrations'];
const SOURCE_FILE_PATTERN = /\.(tsx?|py)$/;
const STRING_LITERAL_PATTERN = /(?<=['"])[a-z-]+(?=['"])/g;

function findStringLiterals(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => SOURCE_FILE_PATTERN.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((source) => source.match(STRING_LITERAL_PATTERN) ?? []);
}

async function generateIcons(): Promise<void> {
  const fullFont = readFileSync(`${IONICONS_DIRECTORY}/Fonts/Ionicons.ttf`);
  const fullGlyphMap = JSON.parse(
    readFileSync(`${IONICONS_DIRECTORY}/glyphmaps/Ionicons.json`, 'utf8'),
  ) as Record<string, number>;

  const literals = new Set(SOURCE_DIRECTORIES.flatMap(findStringLiterals));
  const glyphMap = Object.fromEntries(
    Object.entries(fullGlyphMap).filter(([name]) => literals.has(name)),
  );
  const characters = String.fromCodePoint(...Object.values(glyphMap));

  writeFileSync('assets/fonts/Ionicons.json', `${JSON.stringify(glyphMap, null, 2)}\n`);
  writeFileSync('assets/fonts/Ionicons.ttf', await subsetFont(fullFont, characters));
}

void generateIcons();

import path from 'node:path';

import { FONT_FAMILIES } from '@/constants/typography';

const USED_FONT_NAMES = [...Object.values(FONT_FAMILIES), 'Ionicons'];
const FONT_PATH_PATTERN = /\.(ttf|otf|woff2?)$/;

/** Expo names an exported asset `<name>.<hash>.<extension>`. */
function isUsedFont(fontPath: string): boolean {
  return USED_FONT_NAMES.some((name) => path.basename(fontPath).startsWith(`${name}.`));
}

export function assertOnlyUsedFonts(filePaths: string[]): void {
  const unusedFontPaths = filePaths.filter(
    (filePath) => FONT_PATH_PATTERN.test(filePath) && !isUsedFont(filePath),
  );
  if (unusedFontPaths.length > 0) {
    throw new Error(`The website contains unused fonts: ${unusedFontPaths.join(', ')}`);
  }
}

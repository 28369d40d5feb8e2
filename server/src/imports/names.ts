const APOSTROPHES = /[ʻʼ‘’'`´ʹ′]/g;

/** Text as it is stored: one kind of space, none doubled or at the ends, nothing invisible. */
export const tidy = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[\u200B-\u200D\u2060\u00AD]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Equal for two spellings of a name that differ in case, spacing, dashes or apostrophes. */
export const nameKey = (name: string): string =>
  tidy(name)
    .toLowerCase()
    .replace(APOSTROPHES, "'")
    .replace(/[‐-―−]/g, '-')
    .replaceAll('ё', 'е');

/** Equal for two spellings of a header or a keyword: only letters and digits count. */
export const wordKey = (word: string): string => nameKey(word).replace(/[^\p{L}\p{N}]/gu, '');

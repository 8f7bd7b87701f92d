export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Accents, and the optional vowel marks of Hebrew and Arabic. */
const COMBINING_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u064b-\u065f\u0670]/g;
/** These letters have no canonical decomposition, so removing combining marks leaves them. */
const BASE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};
const UNDECOMPOSED_LETTERS = /[øłđıæœßς]/g;
/** Digits and the Latin, Greek and Cyrillic letters: scripts that put spaces between words. */
const WORD_CHARACTER = /[0-9a-z\u00df-\u00f6\u00f8-\u024f\u0370-\u04ff]/;

/** Removes case and accents, so that "ines" equals "Inês". */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Splits `text` around each occurrence of one of `terms` that starts a word. */
export function splitByMatches(text: string, terms: readonly string[]): TextSegment[] {
  const characters = Array.from(text.normalize('NFC'));
  const foldedCharacters = characters.map(foldText);
  const foldedText = foldedCharacters.join('');
  const characterIndexByOffset = foldedCharacters.flatMap((folded, index) =>
    Array<number>(folded.length).fill(index),
  );

  const matchedIndexes = new Set<number>();
  for (const term of terms.map(foldText).filter(Boolean)) {
    for (const offset of findWordStarts(foldedText, term)) {
      for (const index of characterIndexByOffset.slice(offset, offset + term.length)) {
        matchedIndexes.add(index);
      }
    }
  }

  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const isMatch = matchedIndexes.has(index);
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}

/** Returns the offsets at which `term` starts a word. Both arguments are folded. */
export function findWordStarts(text: string, term: string): number[] {
  const offsets: number[] = [];
  for (let offset = text.indexOf(term); offset >= 0; offset = text.indexOf(term, offset + 1)) {
    const isInsideWord =
      WORD_CHARACTER.test(text.charAt(offset - 1)) && WORD_CHARACTER.test(term.charAt(0));
    if (!isInsideWord) offsets.push(offset);
  }
  return offsets;
}

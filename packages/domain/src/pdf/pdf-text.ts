const STAND_INS: Record<string, string> = {
  '\u2212': '-',
  '\u2010': '-',
  '\u2011': '-',
  '\u202f': '\u00a0',
  '≥': '>=',
  '≤': '<=',
  '→': '->',
  '′': "'",
  Ł: 'L',
  ł: 'l',
  Đ: 'D',
  đ: 'd',
  ı: 'i'
};

const INVISIBLE =
  /[\u0300-\u036f\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufe0f]/;

/**
 * A PDF's built-in fonts hold the Western European letters. Any other loses
 * its accent or, failing that, becomes a question mark.
 */
export function toPrintable(
  text: string,
  canPrint: (character: string) => boolean
): string {
  function simplify(character: string): string {
    if (canPrint(character) || character === '\n') {
      return character;
    }

    if (INVISIBLE.test(character)) {
      return '';
    }

    const parts = character.normalize('NFKD');

    return (
      STAND_INS[character] ??
      (parts === character
        ? character.replace(/\S+/, '?').replace(/\s/, ' ')
        : Array.from(parts, simplify).join(''))
    );
  }

  return Array.from(text.normalize('NFC'), simplify).join('');
}

/** Breaks at spaces, and inside a word only where it is wider than a line. */
export function wrapText(
  text: string,
  width: number,
  measure: (text: string) => number
): string[] {
  return text.split('\n').flatMap(paragraph => {
    const lines: string[] = [];
    let line = '';
    let used = 0;

    for (const character of paragraph) {
      used += measure(character);

      if (used > width && character !== ' ' && line !== '') {
        const cut = line.lastIndexOf(' ') + 1 || line.length;

        lines.push(line.slice(0, cut).trimEnd());
        line = line.slice(cut);
        used = measure(line + character);
      }

      line += character;
    }

    return [...lines, line.trimEnd()];
  });
}

/** In points, with +y up. */
export interface Box {
  left: number;
  bottom: number;
  right: number;
  top: number;
}

export interface Word {
  text: string;
  /** Where its baseline starts. */
  x: number;
  y: number;
  right: number;
  size: number;
  /** Words and circles are numbered together, as they are painted. */
  order: number;
}

export interface Circle {
  x: number;
  y: number;
  diameter: number;
  isFilled: boolean;
  /** Only what lies in here is seen. */
  clip: Box;
  order: number;
}

export interface PdfPage {
  words: Word[];
  circles: Circle[];
}

export function isInBox({ x, y }: { x: number; y: number }, box: Box): boolean {
  return x >= box.left && x <= box.right && y >= box.bottom && y <= box.top;
}

/** From the top of the page down, each from left to right. */
export function groupIntoLines(words: readonly Word[]): Word[][] {
  const lines: Word[][] = [];

  for (const word of [...words].sort((a, b) => b.y - a.y)) {
    const line = lines.at(-1);
    const first = line?.[0];

    if (
      line &&
      first &&
      first.y - word.y < 0.4 * Math.min(first.size, word.size)
    ) {
      line.push(word);
    } else {
      lines.push([word]);
    }
  }

  return lines.map(line => line.sort((a, b) => a.x - b.x));
}

export function joinWords(words: readonly Word[]): string {
  return words.map(({ text }) => text).join(' ');
}

export function getPageText({ words }: Pick<PdfPage, 'words'>): string {
  return groupIntoLines(words).map(joinWords).join('\n');
}

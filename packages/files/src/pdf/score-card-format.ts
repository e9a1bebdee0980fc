import { mapInSteps } from '@shooting/domain/steps';
import {
  readEachCard,
  type CardLabel,
  type FileCard
} from '../cards/file-card';
import type { Format } from '../format';
import type { PdfPage } from './pdf-page';

interface ScoreCardReader<Page> {
  name: string;
  isScoreCard: (page: PdfPage) => boolean;
  readPage: (page: PdfPage) => Page;
  /** A card may take several pages. */
  splitCards: (pages: Page[]) => Page[][];
  readLabel: (pages: Page[]) => CardLabel;
  readCard: (pages: Page[], label: CardLabel) => FileCard;
}

export function defineScoreCardFormat<Page>(
  reader: ScoreCardReader<Page>
): Format {
  return {
    name: reader.name,
    recognises: ({ pages }) => pages.some(reader.isScoreCard),
    *read(file) {
      const pages = yield* mapInSteps(
        file.pages.filter(reader.isScoreCard),
        [1, 1],
        reader.readPage
      );

      return yield* readEachCard(
        reader.splitCards(pages),
        reader.readLabel,
        reader.readCard
      );
    }
  };
}

import {
  grayscale,
  PDFDocument,
  StandardFonts,
  type PDFPage
} from '@cantoo/pdf-lib';
import { getFace } from '@shooting/domain/disciplines/faces';
import { sumShots } from '@shooting/domain/scoring/totals';
import { countInnerTens, splitIntoTens, type Hit } from './maker-files';

const FACE = getFace('10m-air-pistol');

async function startPdf() {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);

  return {
    document,
    addPage() {
      const page = document.addPage();

      return {
        page,
        write: (text: string | number, x: number, y: number) =>
          page.drawText(String(text), { x, y, font, size: 8 })
      };
    }
  };
}

/** An air pistol target with numbered rings and holes. A miss leaves no hole. */
function drawTarget(
  page: PDFPage,
  hits: readonly Hit[],
  x: number,
  y: number,
  pointsPerMm: number
) {
  FACE.ringDiametersMm.forEach((diameter, at) => {
    page.drawCircle({
      x,
      y,
      size: (diameter * pointsPerMm) / 2,
      borderColor: grayscale(0),
      borderWidth: 0.3
    });
    page.drawText(String(10 - at), {
      x: x - (diameter * pointsPerMm) / 2 + 1,
      y: y - 2,
      size: 4
    });
  });
  hits.forEach(({ xMm, yMm, value }, at) => {
    const centre = { x: x + xMm * pointsPerMm, y: y + yMm * pointsPerMm };

    if (value > 0) {
      page.drawCircle({
        ...centre,
        size: 2.25 * pointsPerMm,
        color: grayscale(0.6)
      });
      page.drawText(String(at + 1), { ...centre, size: 3 });
    }
  });
}

const withStar = (text: string | number, { isX }: Hit) =>
  `${text}${isX ? '*' : ''}`;

/** Built from a description of Meyton's layout, with an overview and a picture for each series. */
export async function writeMeytonPdf(
  hits: readonly Hit[],
  { printed = sumShots(hits, 'whole'), mode = 'Wertung' } = {}
) {
  const { document, addPage } = await startPdf();
  const { page, write } = addPage();

  write('LP 40', 40, 800);
  write('StandNr: 4', 200, 800);
  write(mode, 300, 800);
  write('10.03.2026 18:00', 450, 800);
  write('Shooter, A', 200, 780);
  write(
    `Ergebnis: ${printed} (${sumShots(hits, 'decimal').toFixed(1)})`,
    200,
    750
  );
  write(`Innenzehner: ${countInnerTens(hits)}`, 200, 735);
  drawTarget(page, hits, 100, 715, 0.8);
  splitIntoTens(hits).forEach((series, at) => {
    const top = 620 - 140 * at;

    drawTarget(page, series, 100, top - 40, 0.7);
    write(`Serie ${at + 1}: ${sumShots(series, 'whole')}`, 200, top);
    series.forEach((hit, place) =>
      write(
        withStar(hit.value.toFixed(1), hit),
        200 + 50 * (place % 5),
        top - 16 * Math.floor(1 + place / 5)
      )
    );
    write('beste Teiler 9.5 (3.) 10.2 (7.)', 200, top - 55);
    write('Trefferlage 1.2 mm rechts, 0.4 mm hoch', 200, top - 68);
    write('Streuwert 7.1', 200, top - 81);
  });
  write('ID: 0a1b2c3d', 40, 30);
  write('Meyton Elektronik', 450, 30);

  return document.save();
}

/** Four series a page, each with a row of whole values or with a table that adds the decimals. */
export async function writeSiusPdf(
  hits: readonly Hit[],
  layout: 'rows' | 'tables'
) {
  const { document, addPage } = await startPdf();

  for (let from = 0; from < hits.length; from += 40) {
    const { page, write } = addPage();

    write('12 Shooter A', 60, 780);
    write(
      `Total: ${sumShots(hits, 'whole')}-${countInnerTens(hits)}*`,
      460,
      780
    );
    splitIntoTens(hits.slice(from, from + 40)).forEach((series, at) => {
      const left = 56 + 241 * (at % 2);
      const top = 750 - 215 * Math.floor(at / 2);

      if (layout === 'tables') {
        ['Nr', 'Wert', 'Sec'].forEach((text, column) =>
          write(text, left + 150 + 28 * column, top - 20)
        );
      }

      series.forEach((hit, place) => {
        const whole = withStar(Math.floor(hit.value), hit);

        if (layout === 'rows') {
          write(whole, left + 6 + 24 * place, top - 210);
        } else {
          [place + 1, whole, hit.value.toFixed(1)].forEach((text, column) =>
            write(text, left + 154 + 28 * column, top - 34 - 14 * place)
          );
        }
      });
      drawTarget(
        page,
        series,
        left + (layout === 'rows' ? 120 : 70),
        top - 100,
        0.85
      );
      write(
        `${sumShots(series, 'whole')}-${countInnerTens(series)}*`,
        left + 205,
        top - 195
      );
      write(0, left + 20, top - 195);
    });
    write('© SIUS, www.sius.com', 60, 60);
    write('10.03.2026 18:00', 450, 60);
  }

  return document.save();
}

/** Each series at its own zoom, with its shots in two columns. */
export async function writeMegalinkPdf(hits: readonly Hit[]) {
  const { document, addPage } = await startPdf();
  const { page, write } = addPage();

  write('Lane', 90, 820);
  write(4, 90, 805);
  write('Shooter A', 150, 805);
  splitIntoTens(hits).forEach((series, at) => {
    const left = 30 + 280 * (at % 2);
    const top = 770 - 350 * Math.floor(at / 2);

    write(`Series ${at + 1}`, left, top);
    drawTarget(page, series, left + 140, top - 125, 1.5 - 0.2 * at);
    series.forEach(({ value, isX }, place) =>
      write(
        `${10 * at + place + 1}: ${value.toFixed(1)}${isX ? 'x' : ''}`,
        left + 90 * Math.floor(place / 5),
        top - 260 - 15 * (place % 5)
      )
    );
    write(`Series ${sumShots(series, 'whole')}`, left + 190, top - 275);
    write(
      `Total ${sumShots(hits.slice(0, 10 * at + 10), 'whole')}`,
      left + 190,
      top - 305
    );
  });
  write('MLRes ISSF 10m Pistol', 260, 10);
  write('18:00 - 10.03.2026', 500, 10);

  return document.save();
}

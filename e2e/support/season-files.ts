import { dayNumber } from '@shooting/domain/dates/plain-date';
import { FACES } from '@shooting/domain/disciplines/faces';
import { seededRandom } from '@shooting/testing/sample/seeded-random';
import { drawCard } from '@shooting/testing/target-photo/draw-card';
import sharp from 'sharp';
import { shotRows, SIGHTERS } from '@shooting/testing/files/siusdata-text';

/** Five sighters and thirty nines, beside a neighbour's card. */
export function rangeFile(date: string) {
  const day = dayNumber(date) - dayNumber(`${date.slice(0, 4)}-01-01`);
  const rows = [
    ...shotRows(5, { ...SIGHTERS, day }),
    ...shotRows(30, { day }),
    ...shotRows(30, { day, startNumber: 2, lane: 1 })
  ];

  return {
    name: `${date.replaceAll('-', '')}.csv`,
    mimeType: 'text/csv',
    buffer: Buffer.from(rows.join('\r\n'))
  };
}

/** A match, and a row whose discipline must be asked for. */
export function resultsSheet() {
  const rows = [
    'Fecha;Modalidad;Puntos;Competición',
    '14/02/2026;Pistola Standard;541;Copa de invierno',
    '21/02/2026;Liga social;528;'
  ];

  return {
    name: 'tiradas.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(rows.join('\r\n'))
  };
}

/** Two tens, two nines and an eight. */
export async function cardPhoto() {
  const { width, height, data } = drawCard(
    {
      face: FACES['25m-precision'],
      holes: [
        { xMm: 5, yMm: -6 },
        { xMm: -14, yMm: 10 },
        { xMm: 36, yMm: 18 },
        { xMm: -12, yMm: -38 },
        { xMm: 46, yMm: -46 }
      ],
      holeDiameterMm: 5.6,
      backing: 'light'
    },
    seededRandom(1).next
  );
  const buffer = await sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg({ quality: 95 })
    .toBuffer();

  return { name: 'blanco.jpg', mimeType: 'image/jpeg', buffer };
}

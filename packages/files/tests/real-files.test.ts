import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { describe, test } from 'node:test';
import { sumShots } from '@shooting/domain/scoring/totals';
import { listScored, type FileCard } from '../src/cards/file-card';
import { readCards } from './support/read';

interface Expected {
  shooterOrLane: string | null;
  face: string;
  totalDecimal: number | null;
  firstShots: { xMm: number; yMm: number; value: number }[];
}

const DATA = process.env.REAL_DATA_DIR;

function load(file: string) {
  return readFileSync(join(DATA ?? '', 'scoreboards', file));
}

function count({ shots, clockMs }: FileCard) {
  const scored = listScored(shots);

  return {
    shotCount: scored.length,
    warmupShots: shots.length - scored.length,
    totalRings: sumShots(scored, 'whole'),
    totalDecimal: scored.some(shot => shot.hasDecimal)
      ? sumShots(scored, 'decimal')
      : null,
    innerTens: scored.filter(shot => shot.isX).length,
    date: clockMs ? new Date(clockMs).toISOString().slice(0, 10) : null
  };
}

describe(
  'real files of other makers',
  { skip: !DATA && 'REAL_DATA_DIR is not set' },
  () => {
    const files = JSON.parse(load('expected.json').toString()) as {
      file: string;
      cards: Expected[];
    }[];

    for (const { file, cards: expected } of files.filter(
      each => !each.file.startsWith('megalink-live')
    )) {
      test(file, async () => {
        const { cards, refused } = await readCards(load(file), basename(file));
        const slackMm = file.endsWith('.pdf') ? 0.1 : 0.001;

        assert.deepEqual(refused, []);
        assert.equal(cards.length, expected.length);

        expected.forEach(
          ({ shooterOrLane, face, firstShots, ...figures }, at) => {
            const card = cards[at] as FileCard;
            const scored = listScored(card.shots);

            assert.deepEqual(count(card), figures);
            assert(scored.every(shot => shot.xMm !== undefined));

            if (shooterOrLane?.startsWith('lane')) {
              assert.equal(`lane ${card.lane}`, shooterOrLane);
            }

            // TargetScan's air pistol scores as 50 m rifle does, so the user is asked.
            if (
              face.startsWith('10m') &&
              (shooterOrLane || face.endsWith('rifle'))
            ) {
              assert.equal(card.disciplineCode, face.replaceAll(' ', '-'));
            }

            firstShots.forEach((shot, place) => {
              const { value, xMm = NaN, yMm = NaN } = scored[place] ?? {};

              assert.equal(value, shot.value);
              assert(
                Math.hypot(xMm - shot.xMm, yMm - shot.yMm) <= slackMm,
                `${xMm}, ${yMm}`
              );
            });
          }
        );
      });
    }

    test('three finished exercises on one lane are three cards', async () => {
      const { cards } = await readCards(load('sius-csv/20251008.csv'));

      assert.deepEqual(
        cards.map(card => [card.startNumber, count(card).shotCount]),
        [
          [1, 8],
          [2, 4],
          [2, 8],
          [2, 10]
        ]
      );
      assert.equal(cards.map(count)[0]?.totalDecimal, 78.4);
    });

    test('a SIUS result report', async () => {
      const { cards } = await readCards(load('sius-report/air-rifle.csv'));

      assert.deepEqual(cards.map(count), [
        {
          shotCount: 80,
          warmupShots: 0,
          totalRings: 800,
          totalDecimal: 841.1,
          innerTens: 73,
          date: '2026-10-21'
        }
      ]);
      assert.equal(cards[0]?.disciplineCode, '10m-air-rifle');
    });
  }
);

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isPellet, isSameCalibre } from '../../src/gear/calibres';

/** A row for each cartridge. */
const SPELLINGS = [
  "4.5 mm | 4,5 mm | 4'5 | 4,50mm | 4.49 | .177 | 0.177 | .177 (4.5 mm) | Balines 4,5",
  '5.5 mm | 5,52 mm | .22 (5,5 mm)',
  '.22 LR | 22lr | 22 L.R. | 0.22 Long Rifle | cal. 22 largo | 5,6 mm lfB | .22 LR HV',
  '.22 Short | 22 corto | .22 kurz',
  '.22 Long',
  '.22 WMR | 22 Magnum | .22 Win Mag',
  '.22 Hornet',
  '.22-250 Rem | 22-250',
  '.223 Rem | .223 | 223 Remington',
  '5.56x45 | 5,56 x 45 mm',
  '.32 S&W Long | 32 SWL | .32 WC | 32 Wadcutter | .32 S&W largo',
  '.32 ACP | 7,65 mm | 7.65 Browning | .32 Auto',
  '7.65 Parabellum',
  '.38 Special | 38 SPL | .38 Especial | 38 SP WC',
  '.38 Super',
  '.357 Magnum | 357 Mag',
  '9 mm | 9mm Parabellum | 9x19 | 9 × 19 mm | 9 m/m PB | Luger 9 mm | 9mm FMJ 124gr',
  '9 mm Corto | 9x17 | .380 ACP | 9 mm Kurz | 9mm Short | 9 mm Browning Court',
  '9 mm Largo',
  '9x18 | 9 mm Makarov',
  '9x21',
  '.45 ACP | 45 Auto',
  '.30-06 | 30-06 Springfield | 7,62x63',
  '.308 Win | .308 | 308 Winchester',
  '12/70 | cal. 12 | 12 gauge'
].map(row => row.split(' | '));

test('the spellings of a cartridge match each other and no other', () => {
  for (const own of SPELLINGS) {
    for (const other of SPELLINGS) {
      for (const [a, b] of own.flatMap(a => other.map(b => [a, b]))) {
        assert.equal(isSameCalibre(a, b), own === other, `${a} and ${b}`);
      }
    }
  }
});

test('".22" covers the rimfire cartridges and no others', () => {
  const covered = ['.22 LR', '.22 Short', '.223 Rem', '.22 Hornet', '5.5 mm'];

  for (const size of ['cal. 22', '5,6 mm', '5,6 mm (.22)', '.22 (5,6 mm)']) {
    assert.deepEqual(
      covered.filter(calibre => isSameCalibre(size, calibre)),
      ['.22 LR', '.22 Short'],
      size
    );
  }
});

test('an empty calibre is unknown', () => {
  assert.equal(isSameCalibre('.22 LR', ' '), undefined);
});

test('only the sizes of air guns are pellets', () => {
  assert.deepEqual(
    ['.177', '5,5 mm', '.22', '.45', '5.56', ''].filter(isPellet),
    ['.177', '5,5 mm']
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  parseCents,
  parseDecimal,
  parseWholeNumber,
  type TypedNumber
} from '../../src/numbers/typed-number';

function check(
  parse: (text: string) => TypedNumber,
  cases: Record<string, number | string>
) {
  for (const [text, expected] of Object.entries(cases)) {
    const { value, problem } = parse(text);

    assert.equal(problem ?? value, expected, `"${text}"`);
  }
}

test('whole numbers', () => {
  check(parseWholeNumber, {
    '1.000': 1000,
    '1,000': 1000,
    '1 000': 1000,
    '1\u00a0000': 1000,
    '1.250.000': 1_250_000,
    ' 60 ': 60,
    '-3': -3,
    '+3': 3,
    '-0': 0,
    '60,0': 60,
    '1,5': 'not-whole',
    '0.500': 'not-whole',
    '1.00.0': 'not-a-number',
    '1e3': 'not-a-number',
    '-': 'not-a-number',
    ' ': 'empty'
  });
});

test('decimals', () => {
  check(parseDecimal, {
    '0,18': 0.18,
    '0.18': 0.18,
    ',5': 0.5,
    '0.019': 0.019,
    '1.250,5': 1250.5,
    '1,250.5': 1250.5,
    '1 250': 1250,
    '1.250': 'ambiguous',
    '.': 'not-a-number',
    '1,2,3': 'not-a-number'
  });
  check(text => parseDecimal(text, 100), { '1.250': 1.25 });
});

test('money', () => {
  check(parseCents, {
    '9,50': 950,
    '9.5 €': 950,
    '€ 19.99': 1999,
    '1.250,00': 125_000,
    '1250': 125_000,
    '1.250': 'ambiguous',
    '0,019': 'too-many-decimals'
  });
});

test("a number reads back as any locale's own digits write it", () => {
  for (const locale of ['ar-EG', 'mr-IN', 'fa-IR', 'bn-BD', 'my-MM', 'ne-NP']) {
    assert.equal(parseWholeNumber((1500).toLocaleString(locale)).value, 1500);
    assert.equal(parseCents((1234.56).toLocaleString(locale)).value, 123_456);
    assert.equal(parseDecimal((-0.019).toLocaleString(locale)).value, -0.019);
  }
});

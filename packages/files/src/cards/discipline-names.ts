import { nameKey } from '@shooting/domain/gear/names';

const PISTOL = /pistol|\bp\b/;
const RIFLE = /rifle|carabina|gewehr|fusil|\bc\b/;
const AIR = /\bair|luft|neum.tica|\b10 ?m/;
const THREE_POSITIONS =
  /\b3 ?(?:p\b|pos|x ?[1-4]0)|(?:three|tres) pos|dreistell/;
const PRONE = /prone|tendid|liegend|match ingl|english match/;

/** The first rule whose patterns all match decides. A dot stands for a letter whose accent was lost. */
const RULES: [code: string | null, ...patterns: RegExp[]][] = [
  ['f-class-100m', /\bf.?class|clase f/, /\b100/],
  ['f-class-50m', /\bf.?class|clase f/, /\b50(?!\d)/],
  ['bench-rest-25m', /bench|\bbr.?\d/, /25(?!\d)/],
  ['bench-rest-50m', /bench|\bbr.?\d/, /50(?!\d)/],
  ['300m-rifle-3p', /\b300 ?m/, THREE_POSITIONS],
  ['300m-rifle-prone', /\b300 ?m/, PRONE],
  // Other events, whose names would pass for one below.
  [null, /\b(?:15|100|300) ?m|\d ?y|\bf.?class|bench|running|m.vil/],
  [null, AIR, /standard|est.ndar|velocidad|rapid/],
  [null, AIR, THREE_POSITIONS],
  ['10m-air-pistol-final', /\bfinal/, PISTOL, AIR],
  ['10m-air-rifle-final', /\bfinal/, RIFLE, AIR],
  ['10m-air-pistol-final', /\bfinal/, /\b(?:lp|ap|pa)\b/],
  ['10m-air-rifle-final', /\bfinal/, /\b(?:lg|ar|ca)\b/],
  [null, /\bfinal/],
  ['10m-air-pistol', PISTOL, AIR],
  ['10m-air-rifle', RIFLE, AIR],
  ['10m-air-pistol', /\b(?:lp|ap|pa|pac)(?:\b|\d)/],
  ['10m-air-rifle', /\b(?:lg|lga|ar|ca)(?:\b|\d)/],
  ['25m-9mm-pistol', /\b9 ?mm/],
  [
    '25m-centre-fire',
    /cent(?:re|er).?fire|\bf(?:uego)?\b.*central|zentralfeuer|\b(?:pfc|cfp)\b/
  ],
  [
    '25m-rapid-fire',
    /rapid.?fire|velocidad|tiro r.pido|schnellfeuer|\b(?:rfp|osp)\b/
  ],
  ['50m-rifle-3p', THREE_POSITIONS],
  ['50m-rifle-prone', PRONE],
  [null, RIFLE],
  ['25m-standard-pistol', /standar|est.ndar|\b(?:std|stp)\b/],
  ['50m-pistol', PISTOL, /\b(?:free|libre|freie|50 ?m)/],
  ['25m-pistol', PISTOL, /sport|deportiva|\b25(?: ?m|$)/],
  ['25m-pistol', /^(?:deportiva|spopi)\b/]
];

/** The built-in discipline that shooters mean by this name, in English, Spanish or a German range's shorthand. */
export function guessDisciplineByName(name = ''): string | null {
  const key = nameKey(name.slice(0, 100).replace(/[-_]/g, ' '));

  return (
    RULES.find(([, ...patterns]) =>
      patterns.every(pattern => pattern.test(key))
    )?.[0] ?? null
  );
}

/** The 40 of `LG 40`, and the 60 of `3x20` or `30+30`. A bare 10, 25, 50 or 100 may be a distance, and `19/20` is a season. */
export function findShotCountInName(name: string): number | undefined {
  const key = nameKey(name.slice(0, 100));
  const [, parts, each] = /\b([23]) ?x ?([1-4]0)\b/.exec(key) ?? [];
  const [, half] = /^[^+]*\b([1-3][05]) ?\+ ?\1\b[^+]*$/.exec(key) ?? [];
  const [, count] =
    /(\d{1,3})[ -]?(?:shots?\b|disp|d\b|tiros|schuss)/.exec(key) ??
    /\bl[gp]a? ?(\d{2,3})$/.exec(key) ??
    /\b(?:l[gp]a?|a[pr]|[pc]a) ?([2-46]0)[mwj]?\b(?![/-]\d)/.exec(key) ??
    /(?:^|\D)(20|30|40|60|80|120)\)?$/.exec(
      key.replace(/(?:(?:20)?19[/-]|\b(?:u|sub).?)20\)?$/, '')
    ) ??
    [];

  if (half) {
    return 2 * Number(half);
  }

  return parts ? Number(parts) * Number(each) : Number(count) || undefined;
}

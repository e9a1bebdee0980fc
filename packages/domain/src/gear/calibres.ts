/** Words that say how a cartridge is loaded, or nothing, and not which one it is. */
const FILLER =
  /\b(mm|cal|calibre|caliber|ga|gauge|fmj|jhp|hp|lrn|rn|hv|sv|match|target|standard|subsonic[ao]?|\d+ (gr|grains?))\b/g;

const SYNONYMS = new Map([
  ['corto', 'short'],
  ['court', 'short'],
  ['kurz', 'short'],
  ['largo', 'long'],
  ['spl', 'special'],
  ['spc', 'special'],
  ['sp', 'special'],
  ['especial', 'special'],
  ['mag', 'magnum'],
  ['rem', 'remington'],
  ['win', 'winchester'],
  ['auto', 'acp'],
  ['wadcutter', 'wc']
]);

/**
 * The names of one cartridge, first match first. A name of one word stands
 * alone; a longer one also belongs to the family that its first word names.
 */
const CARTRIDGES: readonly (readonly [RegExp, string])[] = [
  [/^(177|4\.4[89]|4\.5[0-3]?)( |$)(?!x)/, '4.5'],
  [/^5\.5[0-3]?( |$)(?!x)/, '5.5'],
  [/^22 (\S+ )?5\.5( |$)/, '5.5'],
  [/^(22|5\.6) (22 )?(lr|l r|lfb|long rifle)( |$)|^5\.6 x 15( |$)/, '22 lr'],
  [/^(22|5\.6) short/, '22 short'],
  [/^22 (wmr|magnum|winchester magnum)/, '22 wmr'],
  [/^(5\.6( 22)?|22 5\.6)$/, '22'],
  [/^22 hornet/, '22-hornet'],
  [/^22 250/, '22-250'],
  [/^25 acp|^6\.35( browning| x 1[56].*)?$/, '25 acp'],
  [/^32 (s w |sw )?(long|l|wc)( |$)|^32 swl/, '32 sw long'],
  [/^32 (s w|sw)$/, '32 sw'],
  [/^32 acp|^7\.65( browning| x 17.*)?$/, '32 acp'],
  [/^38 (special|wc)/, '38 special'],
  [/^9 (9 )?(browning )?(short|x 17)|^380( acp|$)/, '9x17'],
  [/^9 (9 )?(makarov|x 18)/, '9x18'],
  [/^9$|^9 (9 )?(x 19|parabellum|para|pb|p|luger|nato)( |$)/, '9x19'],
  [/^308( winchester|$)/, '308 winchester'],
  [/^30 0?6( |$)|^7\.62 x 63/, '30-06']
];

function splitWords(calibre: string): string[] {
  const words =
    calibre
      .toLowerCase()
      .replace(/(\d)[,'’](?=\d)/g, '$1.')
      .replace(/[×*]/g, 'x')
      .replace(/m\/m/g, 'mm')
      .replace(/\b0(?=\.)/g, '')
      // In Spain ".22 largo" is the Long Rifle, not the .22 Long.
      .replace(/22\s*largo(\s*rifle)?/, '22 lr')
      .match(/\d+(\.\d+)?|[a-zñáéíóú]+/g) ?? [];
  const kept = (words.join(' ').replace(FILLER, '').match(/\S+/g) ?? []).map(
    word => SYNONYMS.get(word) ?? word
  );
  // "Luger 9 mm" is "9 mm Luger".
  const size = Math.max(
    0,
    kept.findIndex(word => /\d/.test(word))
  );

  return [...kept.slice(size), ...kept.slice(0, size)];
}

function identifyCartridge(calibre: string): string[] {
  const words = splitWords(calibre);
  const text = words.join(' ');

  return (
    CARTRIDGES.find(([names]) => names.test(text))?.[1].split(' ') ?? words
  );
}

/**
 * "9 mm" is "9x19" and not "9 mm Corto"; ".22" covers ".22 LR" and ".22 Short",
 * which differ. Undefined when either is unknown.
 */
export function isSameCalibre(a = '', b = ''): boolean | undefined {
  const first = identifyCartridge(a);
  const second = identifyCartridge(b);

  return first.length > 0 && second.length > 0
    ? first.every((word, at) => word === (second[at] ?? word))
    : undefined;
}

export function isPellet(calibre: string | undefined): boolean {
  return ['4.5', '5.5'].some(pellet => isSameCalibre(pellet, calibre));
}

/** Equal for names that differ only in case, accents or spacing. */
export function nameKey(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function calibreParts(calibre: string): string[] {
  return (
    calibre
      .toLowerCase()
      .replace(/,/g, '.')
      .replace(/×/g, 'x')
      .replace(/\bcal(ibre|iber)?\b|\b0(?=\.)/g, '')
      .replace(/long\s*rifle|l\.\s*r\b/g, 'lr')
      .replace(/([a-z])\./g, '$1 ')
      .match(/\d+(\.\d+)?|[a-z]+/g) ?? []
  );
}

/**
 * ".22 LR" is "22lr", and ".22" covers both but not ".223". Undefined when
 * either is unknown.
 */
export function isSameCalibre(a = '', b = ''): boolean | undefined {
  const first = calibreParts(a);
  const second = calibreParts(b);

  return first.length > 0 && second.length > 0
    ? first.every((part, at) => part === (second[at] ?? part))
    : undefined;
}

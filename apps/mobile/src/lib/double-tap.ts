/** The part of a press that matters here. A keyboard or a screen reader gives no position. */
interface Press {
  nativeEvent?: {
    pageX?: number;
    pageY?: number;
    pointerType?: string;
    /** A browser's count of clicks in a row. */
    detail?: number;
  };
}

const MAX_GAP_MS = 400;
const MAX_DRIFT = 20;

let last = { at: 0, x: NaN, y: NaN, repeats: false };

/**
 * Notes a press, and is true for the second half of a double tap. It goes by the place on the
 * screen, since the first tap often puts another control under the finger.
 */
export function isSecondTap(
  press: Press | undefined,
  repeats = false
): boolean {
  const {
    pageX: x = NaN,
    pageY: y = NaN,
    pointerType,
    detail
  } = press?.nativeEvent ?? {};
  const at = performance.now();
  const isDouble =
    pointerType === 'mouse' || detail === 0
      ? (detail ?? 0) > 1
      : at - last.at < MAX_GAP_MS &&
        Math.hypot(x - last.x, y - last.y) < MAX_DRIFT;
  const isIgnored = isDouble && !(repeats && last.repeats);

  last = { at, x, y, repeats };

  return isIgnored;
}

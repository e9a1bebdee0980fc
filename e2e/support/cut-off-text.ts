import type { Page } from '@playwright/test';

/** Runs in the page. */
function findFaults(): string[] {
  const SLACK = 1.5;

  function rectsOf(node: Text, from = 0, to = node.length): DOMRect[] {
    const range = new Range();

    range.setStart(node, from);
    range.setEnd(node, to);

    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  /** Follows the text outwards, on each axis as far as the first view that scrolls. */
  function overflows(words: DOMRect[], owner: Element): boolean {
    let across = true;
    let down = true;

    for (let box: Element | null = owner; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      const edge = box.getBoundingClientRect();
      const scrolls = (overflow: string) => /auto|scroll/.test(overflow);
      const hasEdge =
        style.overflow !== 'visible' ||
        style.backgroundColor !== 'rgba(0, 0, 0, 0)' ||
        box.matches('button, [role="tab"], body');

      across &&= !scrolls(style.overflowX);
      down &&= !scrolls(style.overflowY);

      const sticksOut = ({ left, right, top, bottom, height }: DOMRect) =>
        (across && (left < edge.left - SLACK || right > edge.right + SLACK)) ||
        // A line's box is taller than its letters.
        (down &&
          (top < edge.top - height / 5 || bottom > edge.bottom + height / 5));

      if (hasEdge && style.display !== 'contents' && words.some(sticksOut)) {
        return true;
      }
    }

    return false;
  }

  function faultOf(node: Text, owner: Element): string | undefined {
    const words = [...node.data.matchAll(/[\p{L}\p{N}]+([.,:]\p{N}+)*/gu)].map(
      ({ 0: word, index }) => rectsOf(node, index, index + word.length)
    );

    if (overflows(words.flat(), owner)) {
      return 'cut off';
    }

    const isBroken = ([first, ...rest]: DOMRect[]) =>
      rest.some(({ top }) => first && top > first.top + SLACK);

    return words.some(isBroken) ? 'broken inside a word' : undefined;
  }

  const faults = new Set<string>();
  const nodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);

  while (nodes.nextNode()) {
    const node = nodes.currentNode as Text;
    const owner = node.parentElement?.closest('[dir="auto"]:not(textarea)');
    const fault =
      owner?.checkVisibility({
        opacityProperty: true,
        visibilityProperty: true
      }) && faultOf(node, owner);

    if (fault) {
      faults.add(`${fault}: ${node.data}`);
    }
  }

  if (document.documentElement.scrollWidth > window.innerWidth) {
    faults.add('the page scrolls sideways');
  }

  return [...faults];
}

/**
 * Texts that end in an ellipsis, leave their box or the screen, or wrap inside a word.
 * What scrolling brings into sight is no fault.
 */
export function cutOffTexts(page: Page): Promise<string[]> {
  return page.evaluate(findFaults);
}

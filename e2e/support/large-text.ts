import type { Page } from '@playwright/test';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page, before the app. */
function scaleTexts(scale: number): void {
  // React Native for web gives every outermost Text a direction.
  const TEXTS = '[dir="auto"], input, textarea';
  const MARK = 'data-scaled';

  /** The cap never reaches the DOM, so it is read from the component's props. */
  function capOf(element: Element): number {
    const [, own] =
      Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ??
      [];
    let fiber = (own as Fiber | undefined)?.return;

    while (fiber && typeof fiber.type !== 'string') {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return fiber.memoizedProps.maxFontSizeMultiplier;
      }

      fiber = fiber.return;
    }

    return Infinity;
  }

  function enlarge(texts: HTMLElement[]): void {
    texts.forEach(text => text.removeAttribute(MARK));
    texts
      .map(text => {
        const { fontSize, lineHeight } = getComputedStyle(text);

        return { text, fontSize, lineHeight };
      })
      .forEach(({ text, fontSize, lineHeight }) => {
        const factor = Math.min(scale, capOf(text));
        const scaled = (size: string) =>
          size === 'normal' ? size : `${parseFloat(size) * factor}px`;

        text.style.setProperty('--scaled-size', scaled(fontSize));
        text.style.setProperty('--scaled-line', scaled(lineHeight));
        text.setAttribute(MARK, '');
      });
  }

  const rules = new CSSStyleSheet();

  rules.replaceSync(`[${MARK}] {
    font-size: var(--scaled-size) !important;
    line-height: var(--scaled-line) !important;
  }`);
  document.adoptedStyleSheets.push(rules);

  const observer = new MutationObserver(changes => {
    const restyled = changes
      .filter(({ type }) => type === 'attributes')
      .map(({ target }) => target as HTMLElement)
      .filter(element => element.matches(TEXTS));

    enlarge([
      ...restyled,
      ...document.querySelectorAll<HTMLElement>(`:is(${TEXTS}):not([${MARK}])`)
    ]);
    observer.takeRecords();
  });

  observer.observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style']
  });
}

/**
 * Does what a phone's text size setting does: texts and inputs grow up to their
 * `maxFontSizeMultiplier`, nothing else does, and the app reads the scale as its `fontScale`.
 * Call it before the page loads.
 */
export async function enlargeText(page: Page, scale = 1.5): Promise<void> {
  await page.addInitScript(scaleTexts, scale);
  // React Native for web fixes `fontScale` at 1.
  await page.route('**/_expo/static/js/**', async route => {
    const response = await route.fetch();
    const script = await response.text();

    await route.fulfill({
      contentType: 'text/javascript',
      body: script.replaceAll(/fontScale:1\b/g, `fontScale:${scale}`)
    });
  });
}

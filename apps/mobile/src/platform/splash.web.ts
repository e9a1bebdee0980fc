const MAX_FONT_WAIT_MS = 3000;

/** The splash is part of public/index.html. It covers the first screen until the fonts are in. */
export function hideSplash(): void {
  const remove = () => document.getElementById('splash')?.remove();

  void document.fonts.ready.then(remove);
  setTimeout(remove, MAX_FONT_WAIT_MS);
}

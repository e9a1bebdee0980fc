/** The splash is part of public/index.html. */
export function hideSplash(): void {
  document.getElementById('splash')?.remove();
}

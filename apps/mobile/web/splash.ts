// Runs before the app's own scripts, and reports on the splash if one of them fails.
document.documentElement.lang =
  navigator.languages
    .map(tag => tag.split('-')[0])
    .find(code => code === 'en' || code === 'es') ?? 'en';

addEventListener(
  'error',
  (event: Event) => {
    if (
      event instanceof ErrorEvent ||
      event.target instanceof HTMLScriptElement
    ) {
      document.getElementById('splash')?.classList.add('failed');
    }
  },
  true
);

@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/preflight.css' layer(base);
@import 'tailwindcss/utilities.css' source(none);
@import 'nativewind/theme';

@source './src';

/* The values are in src/theme/palette.ts and arrive through ThemeProvider. */
@theme inline {
  --color-*: initial;
  --color-page: var(--page);
  --color-card: var(--card);
  --color-raised: var(--raised);
  --color-fill: var(--fill);
  --color-line: var(--line);
  --color-ink: var(--ink);
  --color-soft: var(--soft);
  --color-muted: var(--muted);
  --color-primary: var(--primary);
  --color-on-primary: var(--onPrimary);
  --color-accent: var(--accent);
  --color-selected: var(--selected);
  --color-selected-line: var(--selectedLine);
  --color-success: var(--success);
  --color-warning: var(--warning);
  --color-danger: var(--danger);
  --color-info: var(--info);
  --color-decline: var(--decline);
  --color-primary-tint: var(--primaryTint);
  --color-success-tint: var(--successTint);
  --color-warning-tint: var(--warningTint);
  --color-danger-tint: var(--dangerTint);
  --color-info-tint: var(--infoTint);
}

/* Pixels throughout: a rem is 14 on a phone and 16 in a browser. */
@theme inline {
  --spacing: 4px;
  --radius-*: initial;
  --radius-sm: 8px;
  --radius-md: 12px;
  --radius-lg: 16px;
  --radius-xl: 20px;
  --radius-2xl: 24px;
  --radius-full: 999px;
  --container-*: initial;
  --container-form: 440px;
  --container-page: 720px;
  --text-*: initial;
  --text-display: 44px;
  --text-title: 28px;
  --text-heading: 24px;
  --text-subhead: 19px;
  --text-body: 15px;
  --text-small: 13px;
  --text-caption: 12px;
  --text-micro: 10px;
}

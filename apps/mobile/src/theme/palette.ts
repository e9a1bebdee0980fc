// In JSON because the app's config needs them too, and cannot import TypeScript.
import brand from '@/theme/brand-colors.json';

export type ColorScheme = 'light' | 'dark';

const ORANGE = { primary: brand.orange, onPrimary: '#1A1512' };

const LIGHT = {
  ...ORANGE,
  page: brand.page.light,
  card: '#FFFFFF',
  raised: '#FAFAF8',
  fill: '#EDE8E2',
  line: '#DDD8D2',
  ink: '#1A1512',
  soft: '#3A3330',
  muted: '#6B6460',
  /** Orange that is readable as text; `primary` is for fills and marks. */
  accent: '#B43600',
  selected: '#FFF1E9',
  selectedLine: '#FFB591',
  success: '#167235',
  warning: '#8F5600',
  danger: '#C01534',
  info: '#0065AE',
  decline: '#C63900'
};

const DARK: typeof LIGHT = {
  ...ORANGE,
  page: brand.page.dark,
  card: '#252422',
  raised: '#2E2C2A',
  fill: '#3D3B38',
  line: '#3D3B38',
  ink: '#F0ECE8',
  soft: '#C5BFB8',
  muted: '#9A958F',
  accent: '#FF601B',
  selected: '#311E15',
  selectedLine: '#6A2B0F',
  success: '#34C76A',
  warning: '#F5A623',
  danger: '#F7617D',
  info: '#4DB8FF',
  decline: '#FF7B2E'
};

/** Just under 10%: the most on which a colour's own text keeps its contrast. */
const TINT_ALPHA = '18';

function withTints(base: typeof LIGHT) {
  return {
    ...base,
    primaryTint: base.primary + TINT_ALPHA,
    successTint: base.success + TINT_ALPHA,
    warningTint: base.warning + TINT_ALPHA,
    dangerTint: base.danger + TINT_ALPHA,
    infoTint: base.info + TINT_ALPHA
  };
}

export type Palette = ReturnType<typeof withTints>;

export const PALETTES: Record<ColorScheme, Palette> = {
  light: withTints(LIGHT),
  dark: withTints(DARK)
};

/** The colours that text and icons may take. */
export type Tone = keyof Pick<
  Palette,
  | 'ink'
  | 'soft'
  | 'muted'
  | 'accent'
  | 'onPrimary'
  | 'success'
  | 'warning'
  | 'danger'
  | 'info'
  | 'decline'
>;

export type StatusTone =
  'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info';

/** The ground and the text colour of a badge, a notice or a status disc. */
export const STATUS_COLORS: Record<
  StatusTone,
  { ground: keyof Palette; tone: Tone }
> = {
  neutral: { ground: 'fill', tone: 'soft' },
  accent: { ground: 'primaryTint', tone: 'accent' },
  success: { ground: 'successTint', tone: 'success' },
  warning: { ground: 'warningTint', tone: 'warning' },
  danger: { ground: 'dangerTint', tone: 'danger' },
  info: { ground: 'infoTint', tone: 'info' }
};

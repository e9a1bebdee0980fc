import { analysis } from '@/locales/es/analysis';
import { auth } from '@/locales/es/auth';
import { changes } from '@/locales/es/changes';
import { common } from '@/locales/es/common';
import { costs } from '@/locales/es/costs';
import { disciplines } from '@/locales/es/disciplines';
import { gear } from '@/locales/es/gear';
import { home } from '@/locales/es/home';
import { install } from '@/locales/es/install';
import { imports } from '@/locales/es/imports';
import { licences } from '@/locales/es/licences';
import { progress } from '@/locales/es/progress';
import { recommendations } from '@/locales/es/recommendations';
import { rules } from '@/locales/es/rules';
import { scan } from '@/locales/es/scan';
import { scoreboard } from '@/locales/es/scoreboard';
import { sessions } from '@/locales/es/sessions';
import { settings } from '@/locales/es/settings';
import { sync } from '@/locales/es/sync';
import { timer } from '@/locales/es/timer';

export const es = {
  analysis,
  auth,
  changes,
  common,
  costs,
  disciplines,
  gear,
  home,
  install,
  imports,
  licences,
  progress,
  recommendations,
  rules,
  scan,
  scoreboard,
  sessions,
  settings,
  sync,
  timer
};

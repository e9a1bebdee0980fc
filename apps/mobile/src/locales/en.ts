import { analysis } from '@/locales/en/analysis';
import { auth } from '@/locales/en/auth';
import { changes } from '@/locales/en/changes';
import { common } from '@/locales/en/common';
import { costs } from '@/locales/en/costs';
import { disciplines } from '@/locales/en/disciplines';
import { gear } from '@/locales/en/gear';
import { home } from '@/locales/en/home';
import { install } from '@/locales/en/install';
import { imports } from '@/locales/en/imports';
import { licences } from '@/locales/en/licences';
import { progress } from '@/locales/en/progress';
import { recommendations } from '@/locales/en/recommendations';
import { rules } from '@/locales/en/rules';
import { scan } from '@/locales/en/scan';
import { scoreboard } from '@/locales/en/scoreboard';
import { sessions } from '@/locales/en/sessions';
import { settings } from '@/locales/en/settings';
import { sync } from '@/locales/en/sync';
import { timer } from '@/locales/en/timer';

export const en = {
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

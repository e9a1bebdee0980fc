import { readdirSync, readFileSync } from 'node:fs';
import { BUILT_IN } from '@shooting/domain/disciplines/built-in';
import { getSource } from '@shooting/domain/sessions/session-source';
import type { SampleHistory } from '@shooting/testing/sample/sample-history';
import type { Texts } from './app-texts';

/** An address under /app/, then the names of controls to press, each of which shows something new. */
export type Stop = [address: string, ...presses: string[]];

const ROUTES = new URL(
  '../../apps/mobile/src/navigation/routes/',
  import.meta.url
);
const AUTH_ROUTES = 'auth.routes.ts';

/** Read from the app's route tables, so that a new screen joins the tour by itself. */
const SIGNED_IN_PATHS = readdirSync(ROUTES)
  .filter(file => file !== AUTH_ROUTES)
  .flatMap(
    file =>
      readFileSync(new URL(file, ROUTES), 'utf8').match(
        /(?<=\bpath: ')[^']+/g
      ) ?? []
  );

const hasParams = (path: string) => path.includes(':');

export const SIGNED_OUT_STOPS: Stop[] = [
  ['sign-in'],
  ['sign-up'],
  ['reset-password'],
  ['server']
];

/** Every screen that a new account can open. */
export function emptyStops(): Stop[] {
  return SIGNED_IN_PATHS.filter(
    path => !hasParams(path) && !/\/new$|^settings/.test(path)
  ).map(path => [path]);
}

function newestIds(history: SampleHistory) {
  const newest = (records: { id: string }[]) => records.at(-1)?.id ?? '';
  const sessionsFrom = (source: string) =>
    history.sessions.filter(session => getSource(session) === source);

  return {
    typed: newest(sessionsFrom('manual')),
    synced: newest(sessionsFrom('scoreboard')),
    firearm: newest(history.firearms),
    ammo: newest(history.ammo),
    purchase: newest(history.purchases),
    licence: newest(history.licences)
  };
}

/** Every route of a signed-in user. Throws for one whose params have no example here. */
export function routeStops(history: SampleHistory): Stop[] {
  const ids = newestIds(history);
  const { code, scoring } = BUILT_IN['10m-air-pistol'];
  const examples: Record<string, string[]> = {
    'sessions/:id': [ids.synced],
    'sessions/:id/edit': [ids.typed],
    'sessions/:id/shots': [ids.synced],
    'scoreboard/makers/:maker': ['megalink'],
    'progress/records/:discipline/:record': [code, `seriesBest-${scoring}`],
    'gear/firearms/:id': [ids.firearm],
    'gear/ammo/:id': [ids.ammo],
    'gear/purchases/:id': [ids.purchase],
    'licences/:id': [ids.licence],
    'licences/:id/renew': [ids.licence],
    'disciplines/:id/edit': [history.disciplines[0].id],
    'rules/:id': ['pistols']
  };

  return SIGNED_IN_PATHS.map(path => [
    path.replaceAll(/:\w+/g, () => {
      const value = examples[path]?.shift();

      if (!value) {
        throw new Error(`The tour has no example of ${path}.`);
      }

      return value;
    })
  ]);
}

/** One of each kind of sheet and dialog, and the parts of screens that a press reveals. */
export function revealedStops(history: SampleHistory, texts: Texts): Stop[] {
  const { common, gear, recommendations, sessions, settings, timer } = texts;
  const ids = newestIds(history);

  return [
    ['progress/compare?by=periods'],
    ['progress/compare?by=change'],
    ['progress/compare?by=lots'],
    ['gear?tab=ammo'],
    ['gear?tab=purchases'],
    ['gear?tab=maintenance'],
    [`gear/firearms/${ids.firearm}`, gear.interval.add],
    [`gear/purchases/${ids.purchase}`, gear.lot.count],
    [`licences/${ids.licence}`, texts.licences.limit.add],
    [`licences/${ids.licence}`, texts.licences.permit.add],
    ['licences/new', common.action.save],
    ['sessions/new', common.word.date],
    ['sessions/new', sessions.form.methods.series],
    ['recommendations', recommendations.markDone],
    ['settings', settings.mainDiscipline],
    ['sessions/new', sessions.form.details],
    ['settings', settings.erase.action],
    [`sessions/${ids.typed}`, common.action.moreActions, common.action.delete],
    ['timer', timer.start]
  ];
}

/** Takes a spreadsheet and then a range file, and finds Shooter A at the stand-in's range. */
export function importAndLinkStops({ common, imports }: Texts): Stop[] {
  const { choose } = imports.start;

  return [
    ['scoreboard/makers/sius'],
    ['scoreboard/makers/megalink', 'Riverside', 'Shooter A'],
    [
      'sessions/import',
      choose,
      'Liga social',
      common.discipline['25m-pistol'],
      imports.review.confirm,
      imports.outcome.more,
      choose,
      imports.pick.all,
      common.action.continue
    ]
  ];
}

import { z } from 'zod';
import { disag } from './disag/disag-provider';
import { megalink } from './megalink/megalink-provider';
import { sius } from './sius/sius-provider';

export const PROVIDERS = [sius, disag, megalink] as const;

type AllSettings<List> = List extends readonly [
  { settings: infer Own },
  ...infer Rest
]
  ? Own & AllSettings<Rest>
  : object;

const KEYLESS_IDS = PROVIDERS.flatMap(({ id, hasOwnKey }) =>
  hasOwnKey ? [] : id
);

export function splitProviderIds(list: string): string[] {
  return list
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean);
}

export const PROVIDER_SETTINGS = {
  scoreboardProviders: z
    .string()
    .refine(
      list =>
        splitProviderIds(list).every(named =>
          PROVIDERS.some(({ id }) => id === named)
        ),
      `Expected any of ${KEYLESS_IDS.join(', ')}, separated by commas.`
    )
    .default(''),
  ...(Object.assign(
    {},
    ...PROVIDERS.map(({ settings }) => settings)
  ) as AllSettings<typeof PROVIDERS>)
};

import { z } from 'zod';
import type { ScoreboardProvider } from '../provider';
import type { ProviderHttp } from '../provider-http';

export const origin = z.url({ protocol: /^https?$/ });

interface ProviderTools {
  http: ProviderHttp;
  timeoutMs: number;
  warn: (message: string) => void;
}

export interface ProviderFacts {
  /** Part of every imported session's id, so it can never change. */
  id: string;
  name: string;
  kind: ScoreboardProvider['kind'];
  /** The settings that turn it on, as the operator writes them. */
  setup: string;
  /** A key from its maker turns it on, in place of SCOREBOARD_PROVIDERS. */
  hasOwnKey?: boolean;
}

interface ProviderDefinition<
  Shape extends z.ZodRawShape
> extends ProviderFacts {
  /** These join the server's settings. */
  settings: Shape;
  create: (
    settings: z.infer<z.ZodObject<Shape>>,
    tools: ProviderTools
  ) => ScoreboardProvider | undefined;
}

export function defineProvider<Shape extends z.ZodRawShape>(
  definition: ProviderDefinition<Shape>
) {
  return definition;
}

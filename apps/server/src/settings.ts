import { z } from 'zod';
import { WEB_EXPORT_DIR } from './paths';
import { PROVIDER_SETTINGS } from './scoreboard/providers/provider-list';

/** A fault that the operator can mend, so it is printed without a stack. */
export class SetupError extends Error {
  override name = 'SetupError';
}

const positive = z.coerce.number().int().min(1);
const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6()
]);

/** Each is read from the variable of the same name in capitals: `dataDir` from DATA_DIR. */
const settingsSchema = z.object({
  host: z.string().default('127.0.0.1'),
  port: z.coerce.number().int().min(0).max(65_535).default(3000),
  /** Null keeps the embedded database and the secret key in memory. */
  dataDir: z.string().nullable().default('data'),
  databaseUrl: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// address.')
    .optional(),
  databaseConnections: positive.default(10),
  databaseTimeoutSeconds: positive.max(86_400).default(4),
  maxAccountMb: positive.max(1_000_000).default(200),
  backupPassphrase: z.string().optional(),
  backupRecipients: z.string().optional(),
  backupIdentityFile: z.string().optional(),
  secretKey: z
    .string()
    .regex(/^[\da-f]{64}$/i, 'Expected 64 hexadecimal digits.')
    .optional(),
  webDir: z.string().default(WEB_EXPORT_DIR),
  /** Addresses or ranges, separated by commas, whose X-Forwarded-For is believed. */
  trustProxy: z
    .string()
    .refine(
      list =>
        list.split(',').every(entry => proxy.safeParse(entry.trim()).success),
      "Expected the proxy's addresses or ranges, such as loopback or 10.0.0.0/8."
    )
    .refine(
      list => !/\/0\b/.test(list),
      "A /0 range would let any caller claim any address and pass the rate limits. Name the proxy's own, such as loopback or 10.0.0.0/8."
    )
    .optional(),
  logLevel: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('warn'),
  accessTokenSeconds: positive.default(900),
  refreshTokenDays: positive.default(400),
  rateLimitMinutes: positive.default(15),
  failuresPerAccountAndAddress: positive.default(10),
  failuresPerAccount: positive.default(50),
  failuresPerAddress: positive.default(300),
  signUpsPerAddress: positive.default(1000),
  ...PROVIDER_SETTINGS,
  scoreboardPollMinutes: positive.default(10),
  /** For each server process. */
  scoreboardRequestsPerSecond: positive.default(40),
  scoreboardTimeoutMs: positive.default(10_000),
  /** After this long, one user's import makes way for others and goes on later. */
  scoreboardTurnMs: positive.default(15_000)
});

export type ServerSettings = z.infer<typeof settingsSchema>;

function toVariableName(setting: PropertyKey | undefined): string {
  return String(setting).replace(/[A-Z]/g, '_$&').toUpperCase();
}

export function withDefaults(given: object): ServerSettings {
  const { data, error } = settingsSchema.safeParse(given);

  if (error) {
    throw new SetupError(
      error.issues
        .map(issue => `${toVariableName(issue.path[0])}: ${issue.message}`)
        .join('\n')
    );
  }

  return data;
}

/** An empty variable counts as not set. */
export function settingsFromEnvironment(
  environment: Record<string, string | undefined>
): ServerSettings {
  return withDefaults(
    Object.fromEntries(
      Object.keys(settingsSchema.shape).map(name => [
        name,
        environment[toVariableName(name)]?.trim() || undefined
      ])
    )
  );
}

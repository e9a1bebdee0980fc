import { v5 as uuidFromName } from 'uuid';

const NAMESPACE = '7b1f0c52-3c0e-4b7a-9d55-6a0f2f5e8c41';

/** The same parts give the same id on every device and on the server. */
export function derivedId(...parts: string[]): string {
  return uuidFromName(JSON.stringify(parts), NAMESPACE);
}

export function importedSessionId(
  userId: string,
  provider: string,
  externalId: string
): string {
  return derivedId(userId, provider, externalId);
}

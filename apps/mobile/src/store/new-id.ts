import { getRandomValues } from 'expo-crypto';
import { v4 as uuidFromBytes } from 'uuid';

/** Not `randomUUID`, which a browser withholds from a page served over plain HTTP. */
export function newId(): string {
  return uuidFromBytes({ random: getRandomValues(new Uint8Array(16)) });
}

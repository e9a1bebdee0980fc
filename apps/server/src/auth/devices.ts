import {
  compareDevices,
  MAX_DEVICE_NAME_LENGTH,
  type Device
} from '@shooting/sync/protocol/accounts';
import Bowser from 'bowser';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { grants } from './auth.table';
import { getGrantCutoff } from './grants';

const MAX_USER_AGENT_LENGTH = 300;

interface SignInRequest {
  body: { deviceName?: string | null };
  headers: { 'user-agent'?: string };
}

function describeUserAgent(userAgent: string): string {
  const { browser, os } = Bowser.parse(userAgent);

  return [browser.name, os.name].filter(Boolean).join(', ') || userAgent;
}

/** A phone names itself. A browser or a script is named after its User-Agent header. */
export function getDeviceName({ body, headers }: SignInRequest): string | null {
  const userAgent = headers['user-agent']?.slice(0, MAX_USER_AGENT_LENGTH);
  const name = body.deviceName || (userAgent && describeUserAgent(userAgent));

  return (
    name?.slice(0, MAX_DEVICE_NAME_LENGTH).replace(/\p{C}/gu, '').trim() || null
  );
}

export async function listDevices(
  context: ServerContext,
  userId: string,
  currentId: string
): Promise<Device[]> {
  const newest = await context.db
    .selectDistinctOn([grants.signInId])
    .from(grants)
    .where(
      and(
        eq(grants.userId, userId),
        gt(grants.issuedAt, getGrantCutoff(context))
      )
    )
    .orderBy(grants.signInId, desc(grants.issuedAt));

  return newest
    .map(grant => ({
      id: grant.signInId,
      name: grant.deviceName,
      signedInAt: grant.signedInAt?.toISOString() ?? null,
      lastActiveAt: grant.issuedAt.toISOString(),
      isCurrent: grant.signInId === currentId
    }))
    .sort(compareDevices);
}

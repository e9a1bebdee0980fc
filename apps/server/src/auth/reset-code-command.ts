import { askServer } from '../control/ask-server';
import { FolderInUseError } from '../database/folder-lock';
import { withExistingDatabase } from '../database/open-database';
import { SetupError, type ServerSettings } from '../settings';
import { issueResetCode } from './credentials';

async function issueOnEitherSide(settings: ServerSettings, email: string) {
  try {
    return await withExistingDatabase(settings, async ({ db, migrate }) => {
      await migrate();

      return issueResetCode({ db, now: Date.now }, email);
    });
  } catch (error) {
    if (!(error instanceof FolderInUseError)) {
      throw error;
    }

    return (await askServer<{ code?: string }>(error, '/reset-code', { email }))
      .code;
  }
}

/** Works whether or not the server is running. */
export async function makeResetCode(
  settings: ServerSettings,
  email: string
): Promise<string> {
  const code = await issueOnEitherSide(settings, email.trim().toLowerCase());

  if (!code) {
    throw new SetupError(`There is no account for ${email}.`);
  }

  return code;
}

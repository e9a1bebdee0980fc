import type { Credentials } from '@shooting/api/scoreboard';
import { limitGuesses } from '../../auth/rate-limits';
import { saveSignIn } from '../links.repository';
import { ProviderError } from '../provider';
import { holdTokens, sealTokens } from './sealed-tokens';
import type { AccountContext } from './sync-run';

/** Gives the reason when the sign-in fails, which leaves an earlier link as it is. */
export async function linkAccount(
  context: AccountContext,
  { userId, address }: { userId: string; address: string },
  credentials: Credentials
): Promise<ProviderError | undefined> {
  const { provider, secretKey, now } = context;
  // Refusals are limited, so that the server cannot be used to guess passwords at the provider.
  const answer = await limitGuesses(
    context,
    { account: userId, secret: 'scoreboard', address },
    () =>
      provider.signIn(credentials).catch((error: unknown) => {
        if (!(error instanceof ProviderError)) {
          throw error;
        }

        return error.problem === 'refused' ? undefined : error;
      })
  );

  if (!answer || answer instanceof ProviderError) {
    return answer ?? new ProviderError('refused', 'The password was refused.');
  }

  await saveSignIn(context, {
    userId,
    provider: context.providerId,
    externalUserId: answer.externalUserId,
    accountName: credentials.email,
    sealedTokens: sealTokens(
      secretKey,
      userId,
      holdTokens(answer.tokens, now())
    )
  });

  return undefined;
}

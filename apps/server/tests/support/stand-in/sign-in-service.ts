import { createHash, randomUUID } from 'node:crypto';
import { accountWithToken, tokenFor, type StandInAccount } from './accounts';
import { json, page, redirect, type Reply, type Request } from './http';

export const CLIENT_ID = 'stand-in-client';
/** Nothing listens here: a client reads the code from the redirect. The port is one that URL parsers drop. */
export const REDIRECT_URI = 'https://127.0.0.1:443/login-callback';

interface Attempt {
  query: URLSearchParams;
  /** Escaped in the form, so that a client has to decode it. */
  formToken: string;
  account?: StandInAccount;
}

function loginForm({ formToken }: Attempt): string {
  return `<form action="authorize" method="POST">
    <input type="hidden" name="captcha_token"/>
    <input value="${formToken.replace('&', '&amp;')}" name="form_token" type="hidden"/>
    <input type="text" name="loginId"/><input type="password" name="password"/>
  </form>`;
}

function tokens(account: StandInAccount): Reply {
  return json(200, {
    access_token: tokenFor(account, account.accessToken),
    refresh_token: tokenFor(account, account.refreshToken),
    expires_in: 1799,
    token_type: 'Bearer',
    userId: account.userId
  });
}

/** The authorization code flow with PKCE, behind an HTML form. */
export function createSignInService(
  accounts: ReadonlyMap<string, StandInAccount>,
  getClientSecret: () => string | undefined
) {
  const attempts = new Map<string, Attempt>();
  const codes = new Map<string, Attempt>();

  function begin(query: URLSearchParams): Reply {
    const id = randomUUID();
    const attempt = { query, formToken: `${id}&form` };
    const isValid = Object.entries({
      response_type: 'code',
      client_id: CLIENT_ID,
      redirect_uri: REDIRECT_URI,
      scope: 'openid offline_access',
      code_challenge_method: 'S256'
    }).every(([name, value]) => query.get(name) === value);

    if (!isValid) {
      return json(400, { error: 'invalid_request' });
    }

    attempts.set(id, attempt);

    return page(loginForm(attempt), {
      'set-cookie': `attempt=${id}; Path=/; HttpOnly`
    });
  }

  function submit(attempt: Attempt, form: URLSearchParams): Reply {
    const account = accounts.get(form.get('loginId')?.toLowerCase() ?? '');

    if (form.get('form_token') !== attempt.formToken) {
      return json(400, { error: 'invalid_request' });
    }

    if (account?.password !== form.get('password')) {
      return page(`<p>Invalid login credentials.</p>${loginForm(attempt)}`);
    }

    if (account.challenge) {
      return {
        captcha: page(`<div class="g-recaptcha"></div>${loginForm(attempt)}`),
        'second-factor': redirect('/oauth2/two-factor'),
        consent: page(
          '<form action="/oauth2/consent"><button>Allow</button></form>'
        ),
        locked: page(
          `<p>Your account has been locked.</p>${loginForm(attempt)}`
        ),
        'expired-password': page('<p>Your password has expired.</p>')
      }[account.challenge];
    }

    attempt.account = account;

    return redirect('/oauth2/complete-registration');
  }

  function finish(attempt: Attempt): Reply {
    const code = randomUUID();

    codes.set(code, attempt);

    return redirect(
      `${REDIRECT_URI}?code=${code}&state=${attempt.query.get('state')}`
    );
  }

  function accountOfGrant(form: URLSearchParams): StandInAccount | undefined {
    if (form.get('grant_type') === 'refresh_token') {
      return accountWithToken(
        accounts,
        'refreshToken',
        form.get('refresh_token') ?? ''
      );
    }

    const code = form.get('code') ?? '';
    const attempt = codes.get(code);
    const challenge = createHash('sha256')
      .update(form.get('code_verifier') ?? '')
      .digest('base64url');

    codes.delete(code);

    return form.get('grant_type') === 'authorization_code' &&
      form.get('redirect_uri') === REDIRECT_URI &&
      attempt?.query.get('code_challenge') === challenge
      ? attempt.account
      : undefined;
  }

  function grant(form: URLSearchParams): Reply {
    if (
      form.get('client_id') !== CLIENT_ID ||
      (form.get('client_secret') ?? undefined) !== getClientSecret()
    ) {
      return json(401, { error: 'invalid_client' });
    }

    const account = accountOfGrant(form);

    return account ? tokens(account) : json(400, { error: 'invalid_grant' });
  }

  return ({ method, url, headers, form }: Request): Reply => {
    const attempt = attempts.get(
      /attempt=([\w-]+)/.exec(headers.cookie ?? '')?.[1] ?? ''
    );

    switch (`${method} ${url.pathname}`) {
      case 'GET /oauth2/authorize':
        return begin(url.searchParams);
      case 'POST /oauth2/authorize':
        return attempt ? submit(attempt, form) : { status: 403 };
      case 'GET /oauth2/two-factor':
        return page(
          '<form><label>Enter your code <input name="code"/></label></form>'
        );
      case 'GET /oauth2/complete-registration':
        return redirect('consent');
      case 'GET /oauth2/consent':
        return attempt?.account ? finish(attempt) : { status: 403 };
      case 'POST /oauth2/token':
        return grant(form);
      default:
        return { status: 404 };
    }
  };
}

import { createHash, randomBytes } from 'node:crypto';
import type { Credentials, LinkProblem } from '@shooting/api/scoreboard';
import { parse, type HTMLElement } from 'node-html-parser';
import { CookieJar } from 'tough-cookie';
import { ProviderError, type AccountProvider } from '../../provider';
import type { ProviderHttp } from '../../provider-http';
import type { SiusSettings } from './sius-settings';
import { refuseClientError, requestTokens } from './sius-tokens';

const MAX_REDIRECTS = 8;
const WRONG_PASSWORD = /invalid login credentials/i;
const CAPTCHA = /captcha|turnstile/i;

/** Known by the page's address or words. The first that fits names the stop. */
const STOPS: [RegExp, LinkProblem, string][] = [
  [
    /\blocked\b|account (has been|is) (disabled|suspended)/i,
    'locked',
    'says that the account is locked'
  ],
  [
    /password\W(\w+ ){0,2}expired|expired\Wpassword|password\Wchange|change\W(your )?password/i,
    'password_expired',
    'asks for a new password'
  ],
  [
    /two[- ]?factor|second factor|multi[- ]?factor|\b2fa\b|verification code|authenticator/i,
    'second_factor',
    'asks for a second factor'
  ],
  [
    /consent|(would like|wants) to access|requesting (access|permission)/i,
    'consent',
    'asks for consent'
  ]
];

/** Where a request and its redirects end: at our redirect URI, or on a page. */
interface Landing {
  url: URL;
  page?: HTMLElement;
}

function createSignInError(what: string): ProviderError {
  return new ProviderError('unreadable', `The sign-in ${what}.`);
}

function isSameAddress(a: URL, b: URL): boolean {
  return (
    a.protocol === b.protocol && a.host === b.host && a.pathname === b.pathname
  );
}

/** Keeps cookies, and never leaves the sign-in service. */
function createVisitor(http: ProviderHttp, settings: SiusSettings) {
  const jar = new CookieJar();
  const redirectUri = new URL(settings.redirectUri);

  return async (
    start: URL,
    form?: Record<string, string>
  ): Promise<Landing> => {
    let url = start;

    for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
      const cookie = await jar.getCookieString(url.href);
      const reply = await http({
        url,
        // A refusal is known by its English wording.
        headers: { 'accept-language': 'en', ...(cookie && { cookie }) },
        form: hop === 0 ? form : undefined
      });
      const location = reply.headers.get('location');

      for (const header of reply.headers.getSetCookie()) {
        await jar.setCookie(header, url.href, { ignoreError: true });
      }

      if (!location || reply.status < 300 || reply.status >= 400) {
        if (reply.status >= 400) {
          refuseClientError(reply.text, settings);
        }

        return {
          url,
          page: parse(reply.text, {
            blockTextElements: { script: false, style: false }
          })
        };
      }

      if (!URL.canParse(location, url.href)) {
        throw createSignInError('redirected to an unreadable address');
      }

      url = new URL(location, url);

      if (isSameAddress(url, redirectUri)) {
        return { url };
      }

      if (url.origin !== start.origin) {
        throw createSignInError('redirected to another site');
      }
    }

    throw createSignInError('redirected too often');
  };
}

/** The form has a hidden `captcha_token` even when none is asked for, so only a widget counts. */
function showsCaptcha(page: HTMLElement): boolean {
  return page
    .querySelectorAll('[data-sitekey], div, iframe, img, input')
    .some(
      element =>
        element.hasAttribute('data-sitekey') ||
        (element.getAttribute('type')?.toLowerCase() !== 'hidden' &&
          ['class', 'src', 'name'].some(name =>
            CAPTCHA.test(element.getAttribute(name) ?? '')
          ))
    );
}

function createCaptchaError(): ProviderError {
  return new ProviderError('captcha', 'The sign-in asks for a CAPTCHA.');
}

function readHiddenFields(
  page: HTMLElement | undefined
): Record<string, string> {
  if (page && showsCaptcha(page)) {
    throw createCaptchaError();
  }

  const form = page
    ?.querySelectorAll('form')
    .find(each => /authorize\/?(\?|$)/.test(each.getAttribute('action') ?? ''));

  if (!form) {
    throw createSignInError('page has no form');
  }

  return Object.fromEntries(
    form.querySelectorAll('input').flatMap(input => {
      const name = input.getAttribute('name');

      return name && input.getAttribute('type')?.toLowerCase() === 'hidden'
        ? [[name, input.getAttribute('value') ?? '']]
        : [];
    })
  );
}

function explainStop(url: URL, page: HTMLElement): ProviderError {
  if (WRONG_PASSWORD.test(page.text)) {
    return new ProviderError('refused', 'The password was refused.');
  }

  if (showsCaptcha(page) || CAPTCHA.test(page.text)) {
    return createCaptchaError();
  }

  const action = page.querySelector('form')?.getAttribute('action');

  const shown = `${url.pathname} ${action} ${page.structuredText}`;
  const [, problem, what] = STOPS.find(([words]) => words.test(shown)) ?? [];

  return problem
    ? new ProviderError(problem, `The sign-in ${what}.`)
    : createSignInError('ended on an unknown page');
}

/** The authorization code flow with PKCE, filling in the form as a browser would. */
export async function signInToSius(
  http: ProviderHttp,
  settings: SiusSettings,
  { email, password }: Credentials
): ReturnType<AccountProvider['signIn']> {
  const visit = createVisitor(http, settings);
  const verifier = randomBytes(32).toString('base64url');
  const state = randomBytes(16).toString('base64url');
  const authorize = new URL('/oauth2/authorize', settings.authUrl);
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: settings.clientId,
    redirect_uri: settings.redirectUri,
    scope: 'openid offline_access',
    state,
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256'
  });
  const login = await visit(new URL(`?${query}`, authorize));
  const { url, page } = await visit(authorize, {
    ...readHiddenFields(login.page),
    loginId: email,
    password
  });

  if (page) {
    throw explainStop(url, page);
  }

  const code = url.searchParams.get('code');

  if (!code || (url.searchParams.get('state') ?? state) !== state) {
    throw createSignInError('gave no code for this request');
  }

  const { tokens, userId } = await requestTokens(http, settings, {
    grant_type: 'authorization_code',
    code,
    redirect_uri: settings.redirectUri,
    code_verifier: verifier
  });

  return { externalUserId: userId ?? email.toLowerCase(), tokens };
}

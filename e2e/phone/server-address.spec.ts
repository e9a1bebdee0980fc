import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect } from '@playwright/test';
import { en } from '../support/app-texts';
import { CLUB, signIn, signOut, test } from './fixtures';

const texts = en.auth.server;
const linkTo = (host: string) => `server?address=https%3A%2F%2F${host}`;

test('only an HTTPS host that answers as this server is offered', async ({
  phone
}) => {
  const stranger = createServer((_, response) =>
    response.end('{"status":"ok"}')
  );
  const forwarder = createServer((_, response) =>
    response.writeHead(307, { location: `https://${CLUB}/health` }).end()
  );

  for (const [name, server] of Object.entries({ stranger, forwarder })) {
    await once(server.listen(0, '127.0.0.1').unref(), 'listening');
    phone.hosts.set(
      `https://${name}.example.com`,
      `http://127.0.0.1:${(server.address() as AddressInfo).port}`
    );
  }

  phone.start();

  for (const [address, problem] of [
    ['stranger.example.com', texts.problem.noAnswer],
    [`http://${CLUB}`, texts.problem.insecure],
    ['forwarder.example.com', texts.problem.noAnswer],
    [`${CLUB}@stranger.example.com`, texts.problem.invalid],
    ['unknown.example.com', texts.problem.noAnswer],
    ['\u0441lub.example.com', texts.problem.invalid]
  ] as const) {
    await phone.type(texts.address, address);
    await phone.press(texts.submit);
    await phone.see(problem);
  }

  await phone.type(texts.address, ' Club.Example.com/app/home ');
  await phone.press(texts.submit);
  await phone.see(`Use ${CLUB}?`);

  expect(phone.requests).toEqual(
    ['stranger', 'forwarder', 'unknown', 'club'].map(
      name => `GET https://${name}.example.com/health`
    )
  );
  stranger.close();
  forwarder.close();
});

test('a link suggests a server, and changes nothing until the user agrees', async ({
  phone,
  shooter
}) => {
  const link = `shootingsport://app/${linkTo(CLUB)}`;

  phone.start({ link });
  await phone.see(texts.address);
  expect(phone.requests).toEqual([]);
  await phone.press(texts.submit);
  await phone.press(en.common.action.cancel);

  phone.start();
  await phone.see(texts.address);

  phone.start({ link });
  await phone.press(texts.submit);
  await phone.press(texts.confirm.action);
  await phone.see(texts.change);
  await signIn(phone, shooter);

  await phone.open(linkTo('other.example.com'));
  await phone.see(
    `That link is for other.example.com, and you are signed in at ${CLUB}.`
  );
  await signOut(phone);

  expect(phone.text).toContain(CLUB);
  expect(phone.requests.join()).not.toContain('other.example.com');
});

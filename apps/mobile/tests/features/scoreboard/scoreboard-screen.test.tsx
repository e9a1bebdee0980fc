import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press } from '../../support/press';
import { renderApp } from '../../support/render-app';
import {
  fakeScoreboardServer,
  LINKED,
  PASSWORD,
  UNLINKED
} from './fake-scoreboard-server';

afterEach(() => jest.restoreAllMocks());

test('links after a refused password, and then asks the scoreboard by itself', async () => {
  const server = fakeScoreboardServer(UNLINKED);

  await renderApp({ path: 'scoreboard/makers/sius' });
  fireEvent.changeText(
    await screen.findByLabelText('SIUS e-mail'),
    'shooter@example.com'
  );
  fireEvent.changeText(screen.getByLabelText('SIUS password'), 'wrong');
  await press('Link account');
  await screen.findByText('The scoreboard refused this e-mail and password.');
  expect(server.calls).not.toContain('POST /scoreboard/sync');

  fireEvent.changeText(screen.getByLabelText('SIUS password'), PASSWORD);
  await press('Link account');
  await screen.findByText('Linked');
  await waitFor(() => expect(server.calls).toContain('POST /scoreboard/sync'));
});

test('shows progress, history and what was not imported', async () => {
  fakeScoreboardServer({
    ...LINKED,
    progress: { done: 40, total: 250 },
    history: [
      { at: '2026-11-03T10:00:00Z', added: 2, updated: 1, toReview: 1 }
    ],
    skipped: [
      {
        externalId: 'one',
        name: 'Club night',
        date: null,
        reason: 'unreadable'
      }
    ],
    skippedCount: 1
  });
  await renderApp({ path: 'scoreboard/makers/sius' });

  expect(
    await screen.findByText('2 sessions added, 1 session updated, 1 to review')
  ).toBeVisible();
  expect(screen.getByText('Importing sessions: 40 of 250')).toBeVisible();
  expect(screen.getByText('Its shots could not be read')).toBeVisible();
});

test('an unreachable scoreboard is not called offline, and the link stays', async () => {
  fakeScoreboardServer({ ...LINKED, problem: 'unreachable' });
  await renderApp({ path: 'scoreboard/makers/sius' });

  expect(await screen.findByText('SIUS unreachable')).toBeVisible();
  expect(screen.getByText('Linked')).toBeVisible();
  expect(screen.queryByText(/Offline/)).toBeNull();
});

test('an offline phone says so', async () => {
  await renderApp({ path: 'scoreboard/makers/sius' });

  expect(await screen.findByText(/The link cannot be checked/)).toBeVisible();
  expect(screen.queryByText('SIUS unreachable')).toBeNull();
});

test('an expired link asks again, and can be unlinked', async () => {
  const server = fakeScoreboardServer({
    ...LINKED,
    status: 'expired',
    problem: 'refused'
  });

  await renderApp({ path: 'scoreboard/makers/sius' });
  expect(await screen.findByLabelText('SIUS e-mail')).toHaveDisplayValue(
    'shooter@example.com'
  );

  await press('Unlink');
  await screen.findByText('Unlink SIUS?');
  fireEvent.press(screen.getAllByText('Unlink').at(-1)!);
  await screen.findByText('Link your SIUS account');
  expect(server.calls).toContain('DELETE /scoreboard/link?provider=sius');
});

test('a server with no scoreboard says so and offers the file import', async () => {
  fakeScoreboardServer({ ...UNLINKED, providerName: null });
  await renderApp({ path: 'scoreboard/makers/sius' });

  expect(await screen.findByText('The SIUS link is off')).toBeVisible();
  expect(screen.getByText('Import a range file')).toBeVisible();
  expect(screen.queryByLabelText(/password/)).toBeNull();
});

test('shots that have not come are counted on Home, and a sync is not called "nothing new"', async () => {
  fakeScoreboardServer({ ...LINKED, problem: 'unreachable', waiting: 2 });
  await renderApp({ path: 'home' });
  await screen.findByText('2 waiting at SIUS');
  await press('Details');
  await screen.findByText('Last complete sync');
  await press('Sync now');

  await waitFor(() =>
    expect(screen.getAllByText('2 waiting at SIUS')).toHaveLength(2)
  );
  expect(screen.queryByText(/Nothing new/)).toBeNull();
});

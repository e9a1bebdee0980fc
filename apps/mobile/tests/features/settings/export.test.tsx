import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareFile } from '@/platform/sharing';
import { press } from '../../support/press';
import { renderApp } from '../../support/render-app';

jest.mock('@/platform/sharing', () => ({
  ...jest.requireActual('@/platform/sharing'),
  shareFile: jest.fn(async () => undefined)
}));

test('before the history has arrived, an export asks first and is named as incomplete', async () => {
  await renderApp({ path: 'settings/export' });
  fireEvent.press(
    await screen.findByRole('button', { name: 'Everything (JSON)' })
  );
  await screen.findByText('Export only what is here?');
  expect(shareFile).not.toHaveBeenCalled();

  await press('Export this part');
  await waitFor(() =>
    expect(jest.mocked(shareFile).mock.calls[0]?.[0].name).toMatch(
      /-incomplete\.json$/
    )
  );
});

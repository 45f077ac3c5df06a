import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { device } from '@/__tests__/support/adapters';
import { failRoute, getRequests, hangRoute } from '@/__tests__/support/api/router';
import { ACCESS_NOTES } from '@/__tests__/support/api/routes/showings';
import { emitLiveEvent } from '@/__tests__/support/api/server';
import { setCurrentTime } from '@/__tests__/support/clock';
import {
  goOffline,
  pressButton,
  renderApp,
  restartApp,
  waitUntilStored,
} from '@/__tests__/support/renderApp';
import { addShowing, LATER_TODAY, renderShowing } from '@/__tests__/support/showings';
import type { Showing } from '@/lib/api/schema';
import { endSession } from '@/lib/stores/session';

async function restartOffline(url = '/') {
  await goOffline();
  await restartApp({ url });
  await screen.findByText(/You're offline/);
}

describe('showings', () => {
  it('lists cached items in airplane mode', async () => {
    addShowing();
    await renderApp();
    await screen.findByText('64 Standish St');

    await goOffline();

    expect(screen.getByText('64 Standish St')).toBeOnTheScreen();
  });

  it('disables Request in airplane mode', async () => {
    addShowing();
    await renderApp();
    await screen.findByText('64 Standish St');

    await goOffline();

    expect(screen.getByRole('button', { name: 'Request showing' })).toBeDisabled();
  });

  it('lists cached items after a restart in airplane mode', async () => {
    addShowing();
    await renderApp();
    await waitUntilStored('64 Standish St');

    await restartOffline();

    expect(screen.getByText('64 Standish St')).toBeOnTheScreen();
  });

  it('disables Request after a restart in airplane mode', async () => {
    addShowing();
    await renderApp();
    await waitUntilStored('64 Standish St');

    await restartOffline();

    expect(screen.getByRole('button', { name: 'Request showing' })).toBeDisabled();
  });

  it('renders from the cache before any response', async () => {
    addShowing();
    await renderApp();
    await waitUntilStored('64 Standish St');

    hangRoute('get', '/showings');
    await restartApp();

    expect(await screen.findByText('64 Standish St')).toBeOnTheScreen();
  });

  it('has the details of an unopened showing beyond the first page', async () => {
    for (let index = 0; index < 100; index++) addShowing();
    const { id } = addShowing({ start: '2027-07-01T14:00:00Z', buyerName: 'Dana Ortiz' });
    await renderApp();
    await waitUntilStored(id);

    await restartOffline(`/showing/${id}`);

    expect(screen.getByText('Dana Ortiz')).toBeOnTheScreen();
  });

  it('has a change that arrived after the detail was closed', async () => {
    const showing = await renderShowing();
    await pressButton('Back');
    showing.status = 'cancelled';
    await emitLiveEvent({ topic: 'showing', id: showing.id });
    await screen.findByRole('button', { name: /Cancelled/ });
    await goOffline();

    await pressButton(/64 Standish St/);

    expect(await screen.findByText('This showing was cancelled')).toBeOnTheScreen();
  });

  it('says that a showing was never cached', async () => {
    await renderApp();

    await restartOffline('/showing/1');

    expect(screen.getByText('Not saved on this phone')).toBeOnTheScreen();
  });

  it('disables every write on the detail', async () => {
    await renderShowing({
      start: LATER_TODAY,
      allowedActions: ['cancel', 'reschedule', 'propose', 'reportLate'],
    });

    await goOffline();

    const disabledButtons = screen.getAllByRole('button', { disabled: true });
    expect(disabledButtons.map((button) => button.props.accessibilityLabel)).toEqual([
      'Running late',
      'Propose another time',
      'Cancel showing',
      'Reschedule',
    ]);
  });
});

describe('access notes', () => {
  const THIS_AFTERNOON = {
    start: LATER_TODAY,
    allowedActions: ['viewAccessNotes', 'cancel'],
  } satisfies Partial<Showing>;

  function dumpSecureStorage() {
    return [...device.secureItems.values()].join('\n');
  }

  async function renderWithStoredNotes() {
    const showing = addShowing(THIS_AFTERNOON);
    await renderApp();
    await waitFor(() => expect(dumpSecureStorage()).toContain(ACCESS_NOTES));
    await waitUntilStored(showing.id);
    return showing;
  }

  async function expectNotesRemoved() {
    await waitFor(() => expect(dumpSecureStorage()).not.toContain(ACCESS_NOTES));
  }

  it('are not requested before the showing is confirmed', async () => {
    await renderShowing({ ...THIS_AFTERNOON, status: 'requested', allowedActions: [] });

    expect(screen.getByText(/appear here once the showing is confirmed/)).toBeOnTheScreen();
    expect(getRequests('get', '/showings/{id}/access-notes')).toHaveLength(0);
  });

  it('are readable after a restart in airplane mode, without having been opened', async () => {
    const { id } = await renderWithStoredNotes();

    await restartOffline(`/showing/${id}`);

    expect(await screen.findByText(ACCESS_NOTES)).toBeOnTheScreen();
  });

  it('are readable while the server is slow', async () => {
    const { id } = await renderWithStoredNotes();

    hangRoute('get', '/showings/{id}/access-notes');
    await restartApp({ url: `/showing/${id}` });

    expect(await screen.findByText(ACCESS_NOTES)).toBeOnTheScreen();
  });

  it('offer a retry when they fail to load', async () => {
    failRoute('get', '/showings/{id}/access-notes');
    await renderShowing(THIS_AFTERNOON);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('are never written to AsyncStorage', async () => {
    const showing = await renderShowing(THIS_AFTERNOON);
    await screen.findByText(ACCESS_NOTES);

    showing.buyerName = 'Saved after the notes loaded';
    await emitLiveEvent({ topic: 'showing', id: showing.id });
    await waitUntilStored(showing.buyerName);

    expect(JSON.stringify(jest.mocked(AsyncStorage.setItem).mock.calls)).not.toContain(
      ACCESS_NOTES,
    );
  });

  it('are not stored more than 24 hours ahead', async () => {
    const { id } = addShowing({ ...THIS_AFTERNOON, start: '2027-06-16T14:00:00Z' });

    await renderWithStoredNotes();

    expect(dumpSecureStorage()).not.toContain(id);
  });

  it('are removed when they expire, even offline', async () => {
    await renderWithStoredNotes();

    setCurrentTime('2027-06-15T20:30:00Z');
    await restartOffline();

    await expectNotesRemoved();
  });

  it('are removed when the showing is cancelled', async () => {
    const showing = await renderWithStoredNotes();

    Object.assign(showing, { status: 'cancelled', allowedActions: [] });
    await emitLiveEvent({ topic: 'showing', id: showing.id });

    await expectNotesRemoved();
  });

  it('are removed when the server refuses them', async () => {
    const { id } = await renderWithStoredNotes();

    failRoute('get', '/showings/{id}/access-notes', 'forbidden');
    await emitLiveEvent({ topic: 'showing', id });

    await expectNotesRemoved();
  });

  it('are removed on sign-out', async () => {
    await renderWithStoredNotes();

    act(endSession);

    await expectNotesRemoved();
  });
});

import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { device } from '@/__tests__/support/adapters';
import { failRoute, getRequests, hangRoute } from '@/__tests__/support/api/router';
import { auditEntries, buildAuditEntry } from '@/__tests__/support/api/routes/operator';
import { buildUser } from '@/__tests__/support/builders';
import {
  goOffline,
  pressButton,
  renderApp,
  selectOption,
  toggleSwitch,
  waitForPathname,
} from '@/__tests__/support/renderApp';
import type { User } from '@/lib/api/schema';

function renderProfile(overrides: Partial<User> = {}) {
  return renderApp({ url: '/profile', user: buildUser(overrides) });
}

function findSwitch(name: string) {
  return screen.findByRole('switch', { name });
}

describe('menu', () => {
  it.each(['Priya Nair', 'Harbor Realty', 'License 9512345'])('shows %s', async (text) => {
    await renderProfile();

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it.each([
    ['Edit profile', '/profile/edit'],
    ['Clients', '/clients'],
    ['Calendar link', '/profile/calendar'],
    ['Client portal', '/portal'],
    ['Call center activity', '/profile/call-center'],
    ['Change password', '/profile/password'],
  ])('"%s" opens %s', async (name, expectedPathname) => {
    await renderProfile({ hasPortal: true });

    await pressButton(name);

    await waitForPathname(expectedPathname);
  });

  it("omits the portal for an agent who is nobody's client", async () => {
    await renderProfile({ hasPortal: false });
    await screen.findByText('Clients');

    expect(screen.queryByText('Client portal')).not.toBeOnTheScreen();
  });

  it('dials support even while the server fails', async () => {
    failRoute('get', '/me');
    await renderProfile();

    await pressButton('Call support');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+16175550100');
  });

  it('changes the appearance', async () => {
    await renderProfile();

    await pressButton(/^Appearance/);
    await selectOption('Dark');

    expect(await screen.findByRole('button', { name: 'Appearance, Dark' })).toBeOnTheScreen();
  });

  it('links a data credit to its source', async () => {
    await renderProfile();

    await pressButton('Data credits');
    await userEvent.press(await screen.findByRole('link', { name: /OpenStreetMap/ }));

    expect(Linking.openURL).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
  });

  it('signs out after a confirmation', async () => {
    await renderProfile();

    await pressButton('Sign out');
    await screen.findByRole('button', { name: 'Not now' });
    await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);

    await waitForPathname('/sign-in');
  });
});

describe('notification preferences', () => {
  it.each([
    ['Push notifications', { notifyPush: false }],
    ['Email', { notifyEmail: false }],
    ['Text messages', { notifySms: true }],
  ])('"%s" saves only its own channel', async (name, expectedBody) => {
    await renderProfile();

    await toggleSwitch(name);

    await waitFor(() => expect(getRequests('patch', '/me')[0]?.body).toEqual(expectedBody));
  });

  it('a switch changes before the server answers', async () => {
    hangRoute('patch', '/me');
    await renderProfile({ notifySms: false });

    await toggleSwitch('Text messages');

    expect(
      await screen.findByRole('switch', { name: 'Text messages', checked: true }),
    ).toBeOnTheScreen();
  });

  it('a switch reverts when saving fails', async () => {
    failRoute('patch', '/me');
    await renderProfile({ notifySms: false });

    await toggleSwitch('Text messages');
    await screen.findByText(/Something went wrong/);

    expect(
      await screen.findByRole('switch', { name: 'Text messages', checked: false }),
    ).toBeOnTheScreen();
  });

  it('a switch is disabled offline', async () => {
    await renderProfile();

    await goOffline();

    expect(await findSwitch('Email')).toBeDisabled();
  });

  it('text messages lead to the form while there is no phone', async () => {
    await renderProfile({ phone: undefined });

    await pressButton('Text messages, Add a phone');

    await waitForPathname('/profile/edit');
  });

  it('warn when no channel reaches a closed app', async () => {
    await renderProfile({ notifyEmail: false, notifySms: false });

    expect(await screen.findByText(/while Keyhour is closed/)).toBeOnTheScreen();
  });

  it('enabling push asks for permission', async () => {
    await renderProfile({ notifyPush: false });

    await toggleSwitch('Push notifications');

    await waitFor(() => expect(device.notificationPermission).toBe('granted'));
  });

  it('"Allow" registers a phone that was never asked', async () => {
    await renderProfile();

    await pressButton('Allow');

    await waitFor(() => expect(getRequests('put', '/me/push-token')).toHaveLength(1));
  });

  it("a denied permission leads to the phone's settings", async () => {
    device.notificationPermission = 'denied';
    await renderProfile();

    await pressButton('Open settings');

    expect(device.areSettingsOpen).toBe(true);
  });
});

describe('call center activity', () => {
  const url = '/profile/call-center';

  it('names the operator', async () => {
    auditEntries.push(buildAuditEntry());
    await renderApp({ url });

    expect(await screen.findByText(/8:30 AM · By Sam Rivera/)).toBeOnTheScreen();
  });

  it('opens the showing of an action', async () => {
    auditEntries.push(buildAuditEntry({ entityId: 's1' }));
    await renderApp({ url });

    await pressButton('Requested a showing');

    await waitForPathname('/showing/s1');
  });

  it('offers a call when empty', async () => {
    await renderApp({ url });

    await pressButton('Call support');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+16175550100');
  });
});

describe('as an operator', () => {
  beforeEach(async () => {
    await renderApp({
      url: '/profile',
      actingAgent: buildUser({ name: 'Dana Ortiz', hasPortal: true }),
    });
    await screen.findByText('Only Dana Ortiz can change this profile.');
  });

  it("the agent's private screens are not offered", () => {
    const name = /Edit profile|password|Calendar link|Client portal/;

    expect(screen.queryAllByRole('button', { name })).toHaveLength(0);
  });

  it('the preferences cannot be changed', () => {
    expect(screen.queryAllByRole('switch')).toHaveLength(0);
  });
});

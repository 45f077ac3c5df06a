import { screen } from '@testing-library/react-native';

import { failRoute, getRequests } from '@/__tests__/support/api/router';
import { buildUser } from '@/__tests__/support/builders';
import {
  fillField,
  goOffline,
  pressButton,
  renderApp,
  waitForPathname,
} from '@/__tests__/support/renderApp';
import type { User } from '@/lib/api/schema';

async function openForm(name: string, overrides: Partial<User> = {}) {
  await renderApp({ url: '/profile', user: buildUser(overrides) });
  await pressButton(name);
}

describe('profile form', () => {
  async function saveProfile() {
    await pressButton('Save');
    await waitForPathname('/profile');
    return getRequests('patch', '/me')[0]?.body;
  }

  it('sends only the changed fields', async () => {
    await openForm('Edit profile');

    await fillField('Office', 'Beacon Homes');

    expect(await saveProfile()).toEqual({ officeName: 'Beacon Homes' });
  });

  it('shows a saved name in Profile', async () => {
    await openForm('Edit profile');

    await fillField('Name', 'Priya Nair-Ortiz');
    await saveProfile();

    expect(await screen.findByText('Priya Nair-Ortiz')).toBeOnTheScreen();
  });

  it('formats a phone number', async () => {
    await openForm('Edit profile');

    await fillField('Mobile phone', '617.555.0188');

    expect(screen.getByLabelText('Mobile phone')).toHaveDisplayValue('(617) 555-0188');
  });

  it.each(['SL3123456', 's.0123456', '225-104 B'])('accepts the license %s', async (licenseNo) => {
    await openForm('Edit profile', { licenseNo: undefined, canEditLicenseNo: true });

    await fillField('License number', licenseNo);

    expect(await saveProfile()).toEqual({ licenseNo });
  });

  it('shows a license from the roster without a field', async () => {
    await openForm('Edit profile', { canEditLicenseNo: false });

    expect(await screen.findByText('9512345')).toBeOnTheScreen();
    expect(screen.queryByLabelText('License number')).not.toBeOnTheScreen();
  });

  it("shows the server's error for a field", async () => {
    failRoute('patch', '/me', 'invalid_input', { fields: { phone: 'Add the area code.' } });
    await openForm('Edit profile');

    await fillField('Mobile phone', '555');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Add the area code.');
  });

  it('saves the typed text on retry after a failure', async () => {
    const restoreRoute = failRoute('patch', '/me');
    await openForm('Edit profile');
    await fillField('Office', 'Beacon Homes');
    await pressButton('Save');
    await screen.findByRole('alert');

    restoreRoute();
    await pressButton('Try again');

    expect(await screen.findByText('Beacon Homes')).toBeOnTheScreen();
  });

  it('has nothing to save after a change is undone', async () => {
    await openForm('Edit profile');

    await fillField('Name', 'Priya');
    await fillField('Name', 'Priya Nair');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('cannot be saved offline', async () => {
    await openForm('Edit profile');
    await fillField('Name', 'Priya');

    await goOffline();

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks before discarding a change', async () => {
    await openForm('Edit profile');
    await fillField('Name', 'Priya');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('password form', () => {
  async function submitPassword() {
    await fillField('New password', 'new password');
    await pressButton('Save password');
  }

  it('sends the current and the new password', async () => {
    await openForm('Change password');

    await fillField('Current password', 'old password');
    await submitPassword();
    await waitForPathname('/profile');

    expect(getRequests('put', '/me/password')[0]?.body).toEqual({
      currentPassword: 'old password',
      password: 'new password',
    });
  });

  it('sets a first password', async () => {
    await openForm('Set a password', { hasPassword: false, requiresCurrentPassword: false });

    await submitPassword();

    expect(await screen.findByRole('button', { name: 'Change password' })).toBeOnTheScreen();
  });

  it('omits the current password after a sign-in by code', async () => {
    await openForm('Change password', { requiresCurrentPassword: false });
    await screen.findByLabelText('New password');

    expect(screen.queryByLabelText('Current password')).not.toBeOnTheScreen();
  });

  it.each(['currentPassword', 'password'])("shows the server's error for %s", async (field) => {
    failRoute('put', '/me/password', 'invalid_input', { fields: { [field]: 'Check this one.' } });
    await openForm('Change password');

    await submitPassword();

    expect(await screen.findByRole('alert')).toHaveTextContent('Check this one.');
  });
});

import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { device } from '@/__tests__/support/adapters';
import { failRoute, getRequests, hangRoute } from '@/__tests__/support/api/router';
import { accounts } from '@/__tests__/support/api/routes/auth';
import { sessions } from '@/__tests__/support/api/sessions';
import { buildUser } from '@/__tests__/support/builders';
import {
  dumpAsyncStorage,
  fillField,
  goOffline,
  pressButton,
  renderApp,
  restartApp,
  shortenRequestTimeout,
  waitForPathname,
  waitUntilStored,
} from '@/__tests__/support/renderApp';

const user = buildUser({ email: 'priya+mls@example.com' });
const PASSWORD = 'correct horse battery';

beforeEach(async () => {
  accounts.push({ user, password: PASSWORD, code: '042817' });
  await renderApp({ user: null });
});

async function submitPassword(password = PASSWORD) {
  await fillField('Email', user.email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function expectSignedIn() {
  await waitForPathname('/showings');
}

describe('with a password', () => {
  it('opens Showings', async () => {
    await submitPassword();

    expect(await screen.findByRole('heading', { name: 'Showings' })).toBeOnTheScreen();
  });

  it('stays signed in after a restart', async () => {
    await submitPassword();
    await expectSignedIn();

    await restartApp();

    await expectSignedIn();
  });

  it('keeps the token in secure storage only', async () => {
    await submitPassword();
    await waitUntilStored(user.name);

    const { token } = sessions[0]!;
    expect(device.secureItems.get('session')).toContain(token);
    expect(await dumpAsyncStorage()).not.toContain(token);
  });

  it('explains a wrong password and keeps what was typed', async () => {
    await submitPassword('wrong');

    expect(await screen.findByRole('alert', { name: /don't match/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.email);
  });

  it('asks for empty fields without sending a request', async () => {
    await pressButton('Sign in');

    expect(screen.getByText('Enter your email address.')).toBeOnTheScreen();
    expect(screen.getByText(/Enter your password/)).toBeOnTheScreen();
    expect(getRequests('post', '/auth/login')).toHaveLength(0);
  });

  it("shows the server's message for an invalid field", async () => {
    failRoute('post', '/auth/login', 'invalid_input', {
      fields: { email: 'Enter a valid email.' },
    });

    await submitPassword();

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a valid email.');
  });

  it('submits once on a double tap', async () => {
    await fillField('Email', user.email);
    await fillField('Password', PASSWORD);
    const button = screen.getByRole('button', { name: 'Sign in' });

    fireEvent.press(button);
    fireEvent.press(button);

    await expectSignedIn();
    expect(getRequests('post', '/auth/login')).toHaveLength(1);
  });

  it('shows a spinner while the server is slow', async () => {
    hangRoute('post', '/auth/login');

    await submitPassword();

    expect(await screen.findByRole('button', { name: 'Sign in', busy: true })).toBeOnTheScreen();
  });

  it('offers a retry after a timeout', async () => {
    const restoreTimeout = shortenRequestTimeout();
    const releaseRoute = hangRoute('post', '/auth/login');
    await submitPassword();
    await screen.findByText(/taking too long/);
    restoreTimeout();
    releaseRoute();

    await pressButton('Try again');

    await expectSignedIn();
  });

  it('reveals the password on request', async () => {
    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('is disabled offline', async () => {
    await goOffline();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });
});

describe('with a code', () => {
  beforeEach(async () => {
    await fillField('Email', ` ${user.email} `);
    await pressButton('Email me a code');
  });

  it('signs in as soon as the sixth digit is typed', async () => {
    await userEvent.type(await screen.findByLabelText('Six-digit code'), '042817');

    await expectSignedIn();
  });

  it('accepts a code pasted with separators', async () => {
    await fillField('Six-digit code', ' 042-817 ');

    await expectSignedIn();
  });

  it('explains a wrong code', async () => {
    await fillField('Six-digit code', '111111');

    expect(await screen.findByRole('alert', { name: /wrong or has expired/ })).toBeOnTheScreen();
  });

  it('asks for all six digits', async () => {
    await fillField('Six-digit code', '042');
    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter all six digits.');
  });

  it('sends a new code on request', async () => {
    await pressButton('Send a new code');

    await screen.findByText('A new code is on its way.');
    expect(getRequests('post', '/auth/code/request')).toHaveLength(2);
  });
});

import { screen } from '@testing-library/react-native';

import { failRoute } from '@/__tests__/support/api/router';
import { buildFieldError, MANAGE_URL, renderManage } from '@/__tests__/support/manage';
import { fillField, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { INCOMING_REQUEST, renderShowing } from '@/__tests__/support/showings';

const MESSAGE = 'Check this value.';

async function submitInvalidText(label: string, buttonName: string | RegExp) {
  await fillField(label, 'invalid');
  await pressButton(buttonName);
  await screen.findAllByText(MESSAGE);
}

async function expectEditToClearError(label: string) {
  await fillField(label, 'corrected');
  expect(screen.queryAllByText(MESSAGE)).toHaveLength(0);
}

describe("editing a field clears the server's error", () => {
  it('in Sign in', async () => {
    failRoute('post', '/auth/code/request', 'invalid_input', buildFieldError('email', MESSAGE));
    await renderApp({ user: null });
    await submitInvalidText('Email', 'Email me a code');

    await expectEditToClearError('Email');
  });

  it('in Edit profile', async () => {
    failRoute('patch', '/me', 'invalid_input', buildFieldError('officeName', MESSAGE));
    await renderApp({ url: '/profile/edit' });
    await submitInvalidText('Office', 'Save');

    await expectEditToClearError('Office');
  });

  it('in Change password', async () => {
    failRoute('put', '/me/password', 'invalid_input', buildFieldError('password', MESSAGE));
    await renderApp({ url: '/profile/password' });
    await submitInvalidText('New password', /^Save/);

    await expectEditToClearError('New password');
  });

  it('in a cancellation', async () => {
    failRoute('post', '/showings/{id}/cancel', 'invalid_input', buildFieldError('reason', MESSAGE));
    await renderShowing({ allowedActions: ['cancel'] });
    await pressButton('Cancel showing');
    await submitInvalidText('Reason (optional)', 'Yes, cancel it');

    await expectEditToClearError('Reason (optional)');
  });

  it('in a decline', async () => {
    failRoute(
      'post',
      '/showings/{id}/decision',
      'invalid_input',
      buildFieldError('reason', MESSAGE),
    );
    await renderShowing(INCOMING_REQUEST);
    await pressButton('Decline');
    await submitInvalidText('Reason (optional)', 'Decline request');

    await expectEditToClearError('Reason (optional)');
  });

  it('in Access notes', async () => {
    const details = buildFieldError('accessNotes', MESSAGE);
    failRoute('patch', '/listings/{mls}/settings', 'invalid_input', details);
    await renderManage({}, { url: `${MANAGE_URL}/access-notes` });
    await submitInvalidText('Access notes', 'Save');

    await expectEditToClearError('Access notes');
  });

  it('in a contact', async () => {
    failRoute(
      'post',
      '/listings/{mls}/contacts',
      'invalid_input',
      buildFieldError('name', MESSAGE),
    );
    await renderManage({}, { url: `${MANAGE_URL}/contact` });
    await submitInvalidText('Name', 'Save');

    await expectEditToClearError('Name');
  });

  it('in a block', async () => {
    const details = buildFieldError('reason', MESSAGE);
    failRoute('post', '/listings/{mls}/block-preview', 'invalid_input', details);
    await renderManage({}, { url: `${MANAGE_URL}/add-block` });
    await submitInvalidText('Reason (optional)', 'Block this time');

    await expectEditToClearError('Reason (optional)');
  });
});

it("clears the closing time's error when the opening time changes", async () => {
  const details = buildFieldError('closeHour', MESSAGE);
  failRoute('patch', '/listings/{mls}/settings', 'invalid_input', details);
  await renderManage();
  await pressButton(/^Showing hours/);
  await pressButton('Save');
  await screen.findByText(MESSAGE);

  await pressButton('Decrease Opening time');

  expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
});

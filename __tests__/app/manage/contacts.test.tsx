import { screen } from '@testing-library/react-native';

import { failRoute } from '@/__tests__/support/api/router';
import { buildContact, contacts } from '@/__tests__/support/api/routes/contacts';
import { buildFieldError, MANAGE_URL, renderManage } from '@/__tests__/support/manage';
import {
  fillField,
  pressButton,
  selectOption,
  toggleSwitch,
  waitForPathname,
} from '@/__tests__/support/renderApp';

const CONTACTS_URL = `${MANAGE_URL}/contacts`;
const EMPTY_TITLE = 'No owners or occupants yet';

function renderContacts() {
  return renderManage({}, { url: CONTACTS_URL });
}

describe('list', () => {
  it('explains an empty list', async () => {
    await renderContacts();

    expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  it('does not show a failed load as an empty list', async () => {
    failRoute('get', '/listings/{mls}/contacts');
    await renderContacts();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TITLE)).not.toBeOnTheScreen();
  });

  it.each([
    ['Could not be reached', { isUnreachable: true }],
    ['Must confirm', { mustConfirm: true }],
  ])('marks a contact "%s"', async (label, overrides) => {
    contacts.push(buildContact(overrides));
    await renderContacts();

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });
});

describe('adding', () => {
  beforeEach(async () => {
    await renderContacts();
    await pressButton('Add a person');
  });

  it('masks the phone number', async () => {
    await fillField('Mobile phone', '617.555.0188');

    expect(screen.getByLabelText('Mobile phone')).toHaveDisplayValue('(617) 555-0188');
  });

  it('turns on the channel of a filled field', async () => {
    await fillField('Email', 'olivia@example.com');

    expect(screen.getByRole('switch', { name: 'Send emails' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Send texts' })).not.toBeChecked();
  });

  it('leaves off a channel that the agent turned off', async () => {
    await fillField('Mobile phone', '617');
    await toggleSwitch('Send texts');

    await fillField('Mobile phone', '6175550188');

    expect(screen.getByRole('switch', { name: 'Send texts' })).not.toBeChecked();
  });

  it('saves every field', async () => {
    await selectOption('Owner');
    await fillField('Name', 'Olivia Park');
    await fillField('Email', 'olivia@example.com');
    await toggleSwitch('Must confirm');

    await pressButton('Save');

    await waitForPathname(CONTACTS_URL);
    expect(contacts).toMatchObject([
      {
        kind: 'owner',
        name: 'Olivia Park',
        email: 'olivia@example.com',
        notifySms: false,
        notifyEmail: true,
        mustConfirm: true,
      },
    ]);
  });

  it('names the invalid field at the button', async () => {
    failRoute(
      'post',
      '/listings/{mls}/contacts',
      'invalid_input',
      buildFieldError('name', 'This is required.'),
    );

    await pressButton('Save');

    expect(await screen.findByText('Check the name')).toBeOnTheScreen();
  });

  it('keeps a refused contact, with the error at the field and at the button', async () => {
    const message = 'Turn on texts or email, so we can reach them.';
    failRoute(
      'post',
      '/listings/{mls}/contacts',
      'invalid_input',
      buildFieldError('notifySms', message),
    );
    await fillField('Name', 'Olivia Park');

    await pressButton('Save');

    expect(await screen.findAllByText(message)).toHaveLength(2);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Olivia Park');
  });
});

describe('editing', () => {
  beforeEach(async () => {
    contacts.push(buildContact());
    await renderContacts();
    await pressButton('Edit Helen Brooks');
  });

  it('shows the change in the list', async () => {
    await fillField('Name', 'Helen Brooks-Hale');

    await pressButton('Save');

    expect(await screen.findByText('Helen Brooks-Hale')).toBeOnTheScreen();
  });

  it('removes the contact after asking', async () => {
    await pressButton('Remove from this listing');

    await pressButton('Remove');

    expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  it('explains why the only confirming contact cannot be removed', async () => {
    const message = 'This is the only person who confirms showings.';
    failRoute(
      'delete',
      '/listings/{mls}/contacts/{id}',
      'invalid_input',
      buildFieldError('mustConfirm', message),
    );
    await pressButton('Remove from this listing');

    await pressButton('Remove');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

it('reports a link to an unknown contact', async () => {
  await renderManage({}, { url: `${MANAGE_URL}/contact?id=unknown` });

  expect(await screen.findByText('Person not found')).toBeOnTheScreen();
});

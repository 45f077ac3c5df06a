import { screen } from '@testing-library/react-native';

import { failRoute, getRequests } from '@/__tests__/support/api/router';
import { buildContact, contacts } from '@/__tests__/support/api/routes/contacts';
import {
  buildFieldError,
  MANAGE_URL,
  renderManage,
  waitForSettingsChange,
} from '@/__tests__/support/manage';
import {
  fillField,
  pressButton,
  selectOption,
  waitForPathname,
} from '@/__tests__/support/renderApp';

const OCCUPANT_MODE = 'Occupant and I approve';

it('saves an approval mode in one tap', async () => {
  await renderManage();

  await selectOption('Confirm automatically');

  expect(await waitForSettingsChange()).toEqual({ approvalMode: 'auto' });
});

it('turns on occupant approval at once if a contact must confirm', async () => {
  contacts.push(buildContact({ mustConfirm: true }));
  await renderManage();
  await screen.findByRole('button', { name: 'Owners and occupants, 1' });

  await selectOption(OCCUPANT_MODE);

  expect(await waitForSettingsChange()).toEqual({ approvalMode: 'agentOccupant' });
});

describe('without a contact who must confirm', () => {
  async function selectOccupantMode() {
    await renderManage();
    await screen.findByRole('button', { name: /^Owners and occupants, / });
    await selectOption(OCCUPANT_MODE);
    await screen.findByRole('heading', { name: 'Who must confirm?' });
  }

  it('adds one and then turns on occupant approval', async () => {
    await selectOccupantMode();
    await fillField('Name', 'Olivia Park');
    await fillField('Mobile phone', '6175550188');

    await pressButton('Turn on occupant approval');

    expect(await screen.findByRole('radio', { name: OCCUPANT_MODE, checked: true })).toBeEnabled();
    expect(contacts).toMatchObject([{ name: 'Olivia Park', kind: 'occupant', mustConfirm: true }]);
  });

  it('lets an existing contact be the one', async () => {
    contacts.push(buildContact());
    await selectOccupantMode();
    await selectOption('Helen Brooks');

    await pressButton('Turn on occupant approval');

    expect(await waitForSettingsChange()).toEqual({ approvalMode: 'agentOccupant' });
    expect(contacts).toMatchObject([{ name: 'Helen Brooks', kind: 'owner', mustConfirm: true }]);
  });

  it('keeps the mode if the contact is refused', async () => {
    failRoute(
      'post',
      '/listings/{mls}/contacts',
      'invalid_input',
      buildFieldError('name', 'Enter a name.'),
    );
    await selectOccupantMode();

    await pressButton('Turn on occupant approval');

    await screen.findAllByText('Enter a name.');
    expect(getRequests('patch', '/listings/{mls}/settings')).toEqual([]);
  });

  it('keeps the mode if the agent goes back', async () => {
    await selectOccupantMode();

    await pressButton('Back');

    await waitForPathname(MANAGE_URL);
    expect(await screen.findByRole('radio', { name: 'I approve' })).toBeChecked();
  });
});

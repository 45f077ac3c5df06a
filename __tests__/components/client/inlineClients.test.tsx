import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { buildClientLink, clientLinks } from '@/__tests__/support/api/routes/clients';
import { buildUser } from '@/__tests__/support/builders';
import { fillField, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { BuyerPicker } from '@/components/client/BuyerPicker';
import type { Buyer } from '@/components/client/BuyerSheet';
import { SellerSection } from '@/components/client/SellerSection';
import { TextField } from '@/components/ui/TextField';

function ExampleForm() {
  const [notes, setNotes] = useState('');
  const [buyer, setBuyer] = useState<Buyer>();
  return (
    <>
      <TextField label="Notes" value={notes} onChangeText={setNotes} />
      <BuyerPicker isOptional value={buyer} onChange={setBuyer} />
      <SellerSection mlsNumber="73210458" />
    </>
  );
}

async function submitClient() {
  await fillField('Name', 'Ben Okafor');
  await fillField('Email', 'ben@example.com');
  await pressButton('Add and invite');
}

describe('BuyerPicker', () => {
  async function openPicker() {
    await pressButton(/^Buyer \(optional\)/);
  }

  it('chooses a buyer', async () => {
    clientLinks.push(buildClientLink());
    await renderScreen(ExampleForm);
    await openPicker();

    await pressButton('Maya Patel');

    expect(await screen.findByLabelText('Buyer (optional), Maya Patel')).toBeOnTheScreen();
  });

  it('clears an optional buyer', async () => {
    clientLinks.push(buildClientLink());
    await renderScreen(ExampleForm);
    await openPicker();
    await pressButton('Maya Patel');
    await openPicker();

    await pressButton('No buyer');

    expect(await screen.findByLabelText('Buyer (optional), Choose')).toBeOnTheScreen();
  });

  it('says when a search has no match', async () => {
    clientLinks.push(buildClientLink());
    await renderScreen(ExampleForm);
    await openPicker();

    await fillField('Search buyers', 'zoe');

    expect(await screen.findByText(/^No buyers match/)).toBeOnTheScreen();
  });

  it('loads the next page of buyers', async () => {
    clientLinks.push(
      ...Array.from({ length: 26 }, (_, index) => buildClientLink({ name: `Client ${index + 1}` })),
    );
    await renderScreen(ExampleForm);
    await openPicker();

    await pressButton('Show more');

    expect(await screen.findByText('Client 26')).toBeOnTheScreen();
  });

  it('adds and chooses a buyer without losing the form', async () => {
    await renderScreen(ExampleForm);
    await fillField('Notes', 'Second visit');
    await openPicker();
    await pressButton('Add a buyer');

    await submitClient();

    expect(await screen.findByLabelText('Buyer (optional), Ben Okafor')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Second visit');
  });
});

describe('SellerSection', () => {
  it("lists only this listing's sellers", async () => {
    clientLinks.push(
      buildClientLink({ name: 'Helen Park', kind: 'seller', mlsNumber: '73210458' }),
      buildClientLink({ name: 'Victor Silva', kind: 'seller', mlsNumber: '73210311' }),
    );
    await renderScreen(ExampleForm);

    expect(await screen.findByText('Helen Park')).toBeOnTheScreen();
    expect(screen.queryByText('Victor Silva')).toBeNull();
  });

  it('adds a seller without losing the form', async () => {
    await renderScreen(ExampleForm);
    await fillField('Notes', 'Side door');
    await pressButton('Add a seller');

    await submitClient();

    expect(
      await screen.findByLabelText('Ben Okafor · ben@example.com · Invited'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Side door');
  });

  it('keeps typed text when its sheet closes', async () => {
    await renderScreen(ExampleForm);
    await pressButton('Add a seller');
    await fillField('Name', 'Ben');
    await pressButton('Close');

    await pressButton('Add a seller');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Ben');
  });

  it('does not let an operator add a seller', async () => {
    await renderApp({
      url: '/example',
      routes: { example: ExampleForm },
      actingAgent: buildUser(),
    });

    await screen.findByText('Only the agent can add a seller.');
    expect(screen.queryByRole('button', { name: 'Add a seller' })).toBeNull();
  });
});

import { screen, userEvent, within } from '@testing-library/react-native';

import { failRoute, getRequests } from '@/__tests__/support/api/router';
import { blocks, buildBlock } from '@/__tests__/support/api/routes/blocks';
import { showings } from '@/__tests__/support/api/routes/showings';
import { buildShowing } from '@/__tests__/support/builders';
import { buildFieldError, MANAGE_URL, renderManage } from '@/__tests__/support/manage';
import {
  fillField,
  pressButton,
  selectOption,
  toggleSwitch,
  waitForPathname,
} from '@/__tests__/support/renderApp';

const BLOCKS_URL = `${MANAGE_URL}/blocks`;

async function openBlockForm(timeZone = 'America/New_York') {
  await renderManage({ timeZone }, { url: BLOCKS_URL });
  await pressButton('Block a time');
}

async function submitBlock(buttonName = 'Block this time') {
  await pressButton(buttonName);
  await waitForPathname(BLOCKS_URL);
  return getRequests('post', '/listings/{mls}/blocks').at(-1)?.body;
}

describe('list', () => {
  it('shows one-time blocks before weekly ones', async () => {
    blocks.push(buildBlock({ repeatsWeekly: true }), buildBlock());
    await renderManage({}, { url: BLOCKS_URL });

    const [firstTitle, secondTitle] = await screen.findAllByText(/Tomorrow|Every Wednesday/);

    expect(firstTitle).toHaveTextContent('Tomorrow');
    expect(secondTitle).toHaveTextContent('Every Wednesday');
  });

  it('deletes a block after asking', async () => {
    blocks.push(buildBlock());
    await renderManage({}, { url: BLOCKS_URL });
    await pressButton('Delete block, Tomorrow, 12:00 – 2:00 PM');

    await pressButton('Delete block');

    expect(await screen.findByText('No blocked times')).toBeOnTheScreen();
  });

  it('leads to booking over a block', async () => {
    blocks.push(buildBlock());
    await renderManage({}, { url: BLOCKS_URL });

    await pressButton('Book');

    await waitForPathname('/listing/73210458/request');
  });
});

describe('form', () => {
  it('lists the new block with its reason', async () => {
    await openBlockForm();
    await fillField('Reason (optional)', 'Family lunch');

    await submitBlock();

    expect(await screen.findByText('Family lunch')).toBeOnTheScreen();
  });

  it("reads the date and times in the listing's zone", async () => {
    await openBlockForm('America/Los_Angeles');
    await selectOption('Friday, June 18');
    await pressButton(/^Ends/);
    await selectOption(':30');
    await pressButton('Use 2:30 PM');

    expect(await submitBlock()).toMatchObject({
      start: '2027-06-18T19:00:00.000Z',
      end: '2027-06-18T21:30:00.000Z',
    });
  });

  it('blocks several whole days', async () => {
    await openBlockForm();
    await selectOption('Friday, June 18');
    await selectOption('Sunday, June 20');
    await toggleSwitch('All day');

    expect(await submitBlock()).toMatchObject({
      start: '2027-06-18T04:00:00.000Z',
      end: '2027-06-21T04:00:00.000Z',
    });
  });

  it('repeats a block weekly', async () => {
    await openBlockForm();
    await toggleSwitch('Repeat weekly');

    expect(await submitBlock()).toMatchObject({ repeatsWeekly: true });
  });

  it('keeps a refused block, with the error at the field and at the button', async () => {
    const message = 'The end must be after the start.';
    failRoute(
      'post',
      '/listings/{mls}/block-preview',
      'invalid_input',
      buildFieldError('end', message),
    );
    await openBlockForm();
    await fillField('Reason (optional)', 'Family lunch');

    await pressButton('Block this time');

    expect(await screen.findAllByText(message)).toHaveLength(2);
    expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('Family lunch');
  });

  it('retries a save that failed after the preview', async () => {
    const restoreRoute = failRoute('post', '/listings/{mls}/blocks');
    await openBlockForm();
    await pressButton('Block this time');
    await screen.findByRole('button', { name: 'Try again' });
    restoreRoute();

    await submitBlock('Try again');

    expect(blocks).toHaveLength(1);
  });
});

describe('overlapping showings', () => {
  const noonShowing = buildShowing({ start: '2027-06-16T16:00:00Z' });
  const laterShowing = buildShowing({ start: '2027-06-16T17:00:00Z' });

  beforeEach(async () => {
    showings.push(noonShowing, laterShowing);
    await openBlockForm();
    await pressButton('Block this time');
    await screen.findByText('2 showings are in this time');
  });

  it('keeps them by default', async () => {
    expect(await submitBlock('Block and keep the showings')).toMatchObject({
      cancelShowingIds: [],
    });
  });

  it('cancels only the chosen one', async () => {
    const choices = within(screen.getByLabelText('Priya Nair, Tomorrow, 1:00 – 1:30 PM'));
    await userEvent.press(choices.getByRole('radio', { name: 'Cancel it' }));

    expect(await submitBlock('Block and cancel 1 showing')).toMatchObject({
      cancelShowingIds: [laterShowing.id],
    });
  });

  it('marks all of them for cancellation in one tap', async () => {
    await pressButton('Mark all to cancel');

    expect(await submitBlock('Block and cancel 2 showings')).toMatchObject({
      cancelShowingIds: [noonShowing.id, laterShowing.id],
    });
  });

  it('saves nothing if the agent changes the time instead', async () => {
    await pressButton('Change the time');

    expect(screen.queryByText('2 showings are in this time')).not.toBeOnTheScreen();
    expect(blocks).toEqual([]);
  });
});

import { screen, waitFor } from '@testing-library/react-native';

import { failRoute, hangRoute } from '@/__tests__/support/api/router';
import { buildFieldError, renderManage, waitForSettingsChange } from '@/__tests__/support/manage';
import { pressButton, selectOption, toggleSwitch } from '@/__tests__/support/renderApp';

describe('limits', () => {
  it.each([
    ['Minimum notice, 2 hours', '24 hours', { minNoticeMin: 1440 }],
    ['Showings at once, 1', '2', { maxConcurrent: 2 }],
    ['Buffer between showings, None', '15 min', { bufferMin: 15 }],
    ['Daily maximum, No limit', '4', { maxPerDay: 4 }],
  ])('changes "%s" to %s', async (row, option, expectedChange) => {
    await renderManage();
    await pressButton(row);

    await selectOption(option);

    expect(await waitForSettingsChange()).toEqual(expectedChange);
  });

  it('offers a saved value that is not a preset', async () => {
    await renderManage({ minNoticeMin: 90 });

    await pressButton(/^Minimum notice/);

    expect(await screen.findByRole('radio', { name: '1 hr 30 min' })).toBeChecked();
  });

  it('shows a choice before the server answers', async () => {
    hangRoute('patch', '/listings/{mls}/settings');
    await renderManage();
    await pressButton(/^Daily maximum/);

    await selectOption('4');

    expect(await screen.findByRole('button', { name: 'Daily maximum, 4' })).toBeOnTheScreen();
  });

  it('restores the saved value after a failure', async () => {
    failRoute('patch', '/listings/{mls}/settings', 'invalid_input', { message: 'Not allowed.' });
    await renderManage();
    await pressButton(/^Daily maximum/);

    await selectOption('4');

    expect(await screen.findByText('Not allowed.')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Daily maximum, No limit' })).toBeEnabled();
  });
});

describe('hours', () => {
  it('saves both hours together', async () => {
    await renderManage();
    await pressButton('Showing hours, 9 AM – 6 PM');
    await pressButton('Increase Opening time');
    await pressButton('Decrease Closing time');

    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Showing hours, 10 AM – 5 PM' }),
    ).toBeEnabled();
  });

  it('keeps refused hours beside their error', async () => {
    const message = 'Closing time must be after opening time.';
    failRoute(
      'patch',
      '/listings/{mls}/settings',
      'invalid_input',
      buildFieldError('closeHour', message),
    );
    await renderManage({ closeHour: 10 });
    await pressButton(/^Showing hours/);
    await pressButton('Decrease Closing time');
    await pressButton('Decrease Closing time');

    await pressButton('Save');

    expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
    expect(screen.getByText('8 AM')).toBeOnTheScreen();
  });
});

describe('pause', () => {
  it('pauses showings', async () => {
    await renderManage();

    await toggleSwitch('Pause showings');

    expect(await screen.findByText('Showings are paused')).toBeOnTheScreen();
  });

  it('resumes from the notice', async () => {
    await renderManage({ paused: true });

    await pressButton('Resume');

    await waitFor(() =>
      expect(screen.getByRole('switch', { name: 'Pause showings' })).not.toBeChecked(),
    );
  });
});

describe('time zone', () => {
  it('overrides the zone', async () => {
    await renderManage();
    await pressButton('Time zone, Eastern time');

    await selectOption('Arizona time');

    expect(await waitForSettingsChange()).toEqual({ timeZone: 'America/Phoenix' });
  });

  it('removes the override', async () => {
    await renderManage({ timeZone: 'America/Chicago', isTimeZoneOverridden: true });
    await pressButton('Time zone, Central time');

    await selectOption('Automatic');

    expect(await waitForSettingsChange()).toEqual({ timeZone: '' });
  });

  it("labels the hours when the zone differs from the phone's", async () => {
    await renderManage({ timeZone: 'America/Los_Angeles' });

    expect(await screen.findByText('9 AM – 6 PM PDT')).toBeOnTheScreen();
  });
});

describe('feedback', () => {
  it('shows the questions', async () => {
    await renderManage();

    await pressButton(/^Feedback questions/);

    expect(await screen.findByText('How is the price?')).toBeOnTheScreen();
  });

  it('changes the sharing default', async () => {
    await renderManage();
    await pressButton('Feedback questions, I choose to share');

    await selectOption('Share right away');

    expect(await waitForSettingsChange()).toEqual({ feedbackShare: true });
  });
});

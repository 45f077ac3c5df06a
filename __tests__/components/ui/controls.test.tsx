import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, BackHandler, Text } from 'react-native';

import { EXAMPLE, serveExample } from '@/__tests__/support/exampleRoutes';
import {
  fillField,
  goOffline,
  pressButton,
  renderApp,
  selectOption,
  toggleSwitch,
  waitForPathname,
} from '@/__tests__/support/renderApp';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { AppText } from '@/components/ui/AppText';
import { DatePicker, type DateRange, DateRangePicker } from '@/components/ui/DatePicker';
import { PhoneField } from '@/components/ui/MaskedField';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Photo } from '@/components/ui/Photo';
import { SearchField } from '@/components/ui/SearchField';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { TimePicker } from '@/components/ui/TimePicker';
import { DARK_COLORS } from '@/constants/theme';
import { setAppearance } from '@/lib/stores/appearance';

/** Renders a controlled component, and returns a mock that receives each new value. */
async function renderControl<Value>(
  initialValue: Value,
  renderElement: (value: Value, onChange: (value: Value) => void) => ReactElement,
) {
  const onChange = jest.fn();
  await renderScreen(function Control() {
    const [value, setValue] = useState(initialValue);
    return renderElement(value, (nextValue) => {
      setValue(nextValue);
      onChange(nextValue);
    });
  });
  return onChange;
}

describe('TextField', () => {
  function renderComments() {
    return renderControl('', (value, onChange) => (
      <TextField label="Comments" characterLimit={1000} value={value} onChangeText={onChange} />
    ));
  }

  it('counts an emoji as one character', async () => {
    await renderComments();

    await fillField('Comments', '🏠'.repeat(1000));

    expect(screen.getByText('1,000 / 1,000')).toBeOnTheScreen();
  });

  it('keeps text that is over the limit', async () => {
    await renderComments();

    await fillField('Comments', 'a'.repeat(1001));

    expect(screen.getByText('1,001 / 1,000')).toBeOnTheScreen();
  });
});

describe('PhoneField', () => {
  it.each([
    ['617.555.0142', '(617) 555-0142'],
    ['1 617 555 0142', '1 (617) 555-0142'],
    ['+44 20 7946 0958', '+442079460958'],
    ['617555014299', '617555014299'],
  ])('formats %s as %s', async (typedText, expectedText) => {
    await renderControl('', (value, onChange) => (
      <PhoneField label="Phone" value={value} onChangeText={onChange} />
    ));

    await fillField('Phone', typedText);

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue(expectedText);
  });
});

describe('SearchField', () => {
  function renderSearch(query: string) {
    return renderControl(query, (value, onChange) => (
      <SearchField label="Search" query={value} onSearch={onChange} />
    ));
  }

  it('searches once after typing pauses, and leaves the text as typed', async () => {
    const onSearch = await renderSearch('');
    const field = await screen.findByRole('searchbox');

    fireEvent.changeText(field, 'el');
    fireEvent.changeText(field, 'elm ');

    await waitFor(() => expect(onSearch.mock.calls).toEqual([['elm']]));
    expect(field).toHaveProp('value', 'elm ');
  });

  it('clears at once', async () => {
    const onSearch = await renderSearch('elm');

    await pressButton('Clear search');

    expect(onSearch).toHaveBeenCalledWith('');
  });
});

describe('date and time pickers', () => {
  function renderDatePicker() {
    return renderControl('2027-06-20', (value, onChange) => (
      <DatePicker value={value} onChange={onChange} minDate="2027-06-15" />
    ));
  }

  it('reports the tapped day on a phone west of UTC', async () => {
    const onChange = await renderDatePicker();

    await selectOption('Tuesday, June 15');

    expect(onChange).toHaveBeenCalledWith('2027-06-15');
  });

  it('disables the days before minDate', async () => {
    await renderDatePicker();

    expect(await screen.findByRole('radio', { name: 'Monday, June 14' })).toBeDisabled();
  });

  it.each([
    ['Friday, June 18', { start: '2027-06-16', end: '2027-06-18' }],
    ['Tuesday, June 15', { start: '2027-06-15' }],
  ])('turns June 16 and then %s into %j', async (secondDay, expectedRange) => {
    const onChange = await renderControl<DateRange>({}, (value, setValue) => (
      <DateRangePicker value={value} onChange={setValue} minDate="2027-06-01" />
    ));

    await selectOption('Wednesday, June 16');
    await selectOption(secondDay);

    expect(onChange).toHaveBeenLastCalledWith(expectedRange);
  });

  it('reads 12:30 PM as half past noon', async () => {
    const onChange = await renderControl(9 * 60, (value, setValue) => (
      <TimePicker value={value} onChange={setValue} />
    ));

    for (const name of ['12', ':30', 'PM']) await selectOption(name);

    expect(onChange).toHaveBeenLastCalledWith(12 * 60 + 30);
  });
});

describe('DiscardGuard', () => {
  beforeEach(async () => {
    serveExample();
    await renderApp(EXAMPLE);
    await fillField('Draft', 'Unsaved');
    await pressButton('Back');
  });

  it('stays on the form on "Keep editing"', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Draft')).toHaveDisplayValue('Unsaved');
  });

  it('leaves on "Discard"', async () => {
    await pressButton('Discard');

    await waitForPathname('/showings');
  });
});

it('closes a ModalSheet, and not the screen, on Android back', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderControl(true, (isOpen, setIsOpen) => (
    <ModalSheet title="Filters" isOpen={isOpen} onClose={() => setIsOpen(false)}>
      {null}
    </ModalSheet>
  ));
  await screen.findByRole('heading', { name: 'Filters' });
  const [, handleBackPress] = addListener.mock.lastCall!;

  act(() => expect(handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true));

  expect(screen.queryByRole('heading', { name: 'Filters' })).not.toBeOnTheScreen();
});

it('hides a ModalSheet when a link opens another screen', async () => {
  await renderControl(true, (isOpen, setIsOpen) => (
    <ModalSheet title="Filters" isOpen={isOpen} onClose={() => setIsOpen(false)}>
      {null}
    </ModalSheet>
  ));
  await screen.findByText('Filters');

  act(() => router.navigate('/confirm/token'));

  expect(screen.queryByText('Filters', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it("announces a TextField's error", async () => {
  await renderControl('', (value, onChange) => (
    <TextField label="Name" value={value} onChangeText={onChange} error={value && 'Too short.'} />
  ));

  await fillField('Name', 'A');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Name: Too short.');
});

it("announces a Stepper's new value, and not its initial one", async () => {
  await renderControl(1, (value, onChange) => (
    <Stepper label="guests" min={1} max={2} value={value} onChange={onChange} />
  ));

  await pressButton('Increase guests');

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([['2']]);
});

it('stops a Stepper at its maximum', async () => {
  await renderControl(1, (value, onChange) => (
    <Stepper label="guests" min={1} max={2} value={value} onChange={onChange} />
  ));

  await pressButton('Increase guests');

  expect(screen.getByRole('button', { name: 'Increase guests' })).toBeDisabled();
});

it('toggles a SwitchRow on a press', async () => {
  await renderControl(false, (value, onChange) => (
    <SwitchRow label="Email" value={value} onChange={onChange} />
  ));

  await toggleSwitch('Email');

  expect(screen.getByRole('switch', { name: 'Email' })).toBeChecked();
});

it('disables a SwitchRow that writes while offline', async () => {
  await renderControl(true, (value, onChange) => (
    <SwitchRow isWrite label="Email" value={value} onChange={onChange} />
  ));

  await goOffline();

  expect(screen.getByRole('switch', { name: 'Email' })).toBeDisabled();
});

it('replaces a broken Photo with a fallback', async () => {
  await renderScreen(() => <Photo label="Front" uri="https://photos.example.com/broken.jpg" />);

  fireEvent(await screen.findByLabelText('Front'), 'error', { nativeEvent: { error: 'HTTP 404' } });

  expect(screen.getByRole('img', { name: 'No photo' })).toBeOnTheScreen();
});

it('applies the chosen appearance', async () => {
  await renderScreen(() => <AppText>Sample</AppText>);

  await act(async () => setAppearance('dark'));

  expect(screen.getByText('Sample')).toHaveStyle({ color: DARK_COLORS.text });
});

it('recovers from a render error on "Try again"', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderContent = jest.fn((): ReactElement => {
    throw new Error('render failed');
  });
  await renderScreen(() => renderContent());
  await screen.findByText('Something went wrong');
  renderContent.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Try again');

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});

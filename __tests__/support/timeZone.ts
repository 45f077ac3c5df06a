import { MINUTE_MS, toLocalTime } from '@/lib/format/zone';

const spies: jest.SpyInstance[] = [];

afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

/** Changes the zone and UTC offset that the phone reports. Setting `TZ` has no effect inside Jest. */
export function setPhoneTimeZone(timeZone: string) {
  const options = new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions();

  function getTimezoneOffset(this: Date) {
    const { date, minuteOfDay } = toLocalTime(this.getTime(), timeZone);
    return Math.floor((this.getTime() - Date.parse(date)) / MINUTE_MS) - minuteOfDay;
  }

  spies.push(
    jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue(options),
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(getTimezoneOffset),
  );
}

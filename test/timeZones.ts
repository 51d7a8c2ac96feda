/** Each zone with its UTC offset on 10 January 2027, in the minutes that `getTimezoneOffset` returns. */
const TIME_ZONES = [
  ['Pacific/Auckland', -780],
  ['America/Los_Angeles', 480],
  ['Asia/Hong_Kong', -480],
];

/** Defines the tests of `defineTests` once for each zone, with the process set to that zone. */
export function describeInTimeZones(defineTests) {
  describe.each(TIME_ZONES)('in %s', (timeZone, expectedOffsetMinutes) => {
    beforeAll(() => {
      globalThis.setProcessTimeZone(timeZone);
      expect(new Date(2027, 0, 10).getTimezoneOffset()).toBe(expectedOffsetMinutes);
    });
    afterAll(() => globalThis.setProcessTimeZone());
    defineTests();
  });
}

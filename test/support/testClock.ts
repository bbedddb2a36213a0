/** Monday 1 March 2027, 12:00 GST. Tests start here so that the real time of day cannot matter. */
export const TEST_START = '2027-03-01T08:00:00.000Z';

/** A running clock that a test can set or move forward. */
export class TestClock {
  private offsetMs = Date.parse(TEST_START) - Date.now();

  getNow() {
    return new Date(Date.now() + this.offsetMs).toISOString();
  }

  setNow(instant: string) {
    this.offsetMs = Date.parse(instant) - Date.now();
  }
}

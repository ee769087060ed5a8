// Far from midnight and from a change of the clocks, with a whole minute to run.
const START = Date.parse('2027-01-20T12:00:00+01:00')

const realNow = Date.now

// Starts the clock at the same time for each test, so that none depends on when it is run.
export function restartClock() {
  const offset = START - realNow()
  Date.now = () => realNow() + offset
}

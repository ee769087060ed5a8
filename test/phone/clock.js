// Far from midnight and from a change of the clocks, with a whole minute to run.
const START = Date.parse('2027-01-20T12:00:00+01:00')

const realNow = Date.now

// The clock runs on from that time. The test server's clock follows it.
export function setClock(time) {
  const offset = time - realNow()
  Date.now = () => realNow() + offset
}

// Each test starts at the same time, so that none depends on when it is run.
export const restartClock = () => setClock(START)

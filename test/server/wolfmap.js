import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { resolve } from 'node:path'

import { RAISED_CEILINGS } from './startServer.js'

// The checkout's `wolfmap`. Tests and scripts run from the project's root.
export const WOLFMAP = [process.execPath, resolve('server/cli.js')]

// The child sees none of this process's settings, and in `cwd` none of the checkout's `.env`.
function launch(args, { cwd, env, command: [program, ...leading] = WOLFMAP }) {
  const child = spawn(program, [...leading, ...args], {
    cwd,
    env: { PATH: process.env.PATH, ...env }
  })
  const output = { stdout: '', stderr: '' }
  for (const stream of Object.keys(output)) {
    child[stream].setEncoding('utf8').on('data', text => (output[stream] += text))
  }
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }))
  return { child, output, ended }
}

// Resolves to `{ exitCode, stdout, stderr }`.
export function runWolfmap(args, { input, ...options }) {
  const { child, ended } = launch(args, options)
  child.stdin.end(input)
  return ended
}

// `wolfmap serve` as a process of its own, on a free port.
export async function spawnServer({ args = [], env, ...options }) {
  const { child, output, ended } = launch(['serve', ...args], {
    ...options,
    env: { PORT: '0', ...RAISED_CEILINGS, ...env }
  })
  const failure = await Promise.race([ended, once(child.stdout, 'data').then(() => null)])
  if (failure) throw new Error(`The server did not start: ${failure.stderr}`)

  return {
    url: output.stdout.match(/https?:\S+/)[0],
    pid: child.pid,
    output,
    stop(signal = 'SIGTERM') {
      child.kill(signal)
      return ended
    }
  }
}

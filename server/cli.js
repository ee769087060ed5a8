#!/usr/bin/env node
import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { Argument, InvalidArgumentError, program } from 'commander'

import * as data from './commands/data.js'
import * as decisions from './commands/decisions.js'
import * as review from './commands/review.js'
import { serve } from './commands/serve.js'
import { status } from './commands/status.js'
import { parseEndTime, parseTime } from './commands/times.js'
import { OperatorError } from './errors.js'
import { PAUSABLE } from './services/reports/limits.js'
import { parseSettings, readEnvironment } from './settings.js'
import { isDamageError } from './storage/database.js'
import { databaseIn } from './storage/dataFolder.js'

const inPackage = path => fileURLToPath(new URL(`../${path}`, import.meta.url))

// Each command is given the settings, then its arguments, then its options.
const command = (usage, description, run) =>
  program
    .command(usage)
    .description(description)
    .action(async (...args) => {
      const settings = parseSettings(readEnvironment())
      try {
        await run(settings, ...args)
      } catch (error) {
        if (!isDamageError(error)) throw error
        throw new OperatorError(
          `${databaseIn(settings.dataDir)} is damaged. ` +
            'Move wolfmap.sqlite* and photos away, and restore a backup.'
        )
      }
    })

const JSON_OPTION = ['--json', 'print JSON']
const YES_OPTION = ['--yes', 'do not ask']

// A filter that is given twice would otherwise lose its first value, and match more than was meant.
const once = parse => (text, previous) => {
  if (previous !== undefined) throw new InvalidArgumentError('Give each filter only once.')
  return parse(text)
}

// An unset shell variable must not become a filter that matches everything.
function notBlank(text) {
  if (text.trim() === '') throw new InvalidArgumentError('It is empty.')
  return text
}

const withFilters = subcommand =>
  subcommand
    .option(
      '--since <time>',
      'sent at or after this: 2h, 21:15 or 2027-01-06T20:15Z',
      once(parseTime)
    )
    .option(
      '--until <time>',
      'sent at or before this; a date includes that day',
      once(parseEndTime)
    )
    .option('--source <source>', 'sent by this source', once(notBlank))
    .option('--text <word>', 'with this in the notes, in any case', once(notBlank))

program
  .name('wolfmap')
  .showSuggestionAfterError(false)
  .description(
    "Ulvekort's server. Settings come from the environment or ./.env. " +
      'An id or a source may be shortened to a unique prefix.'
  )
  .version(JSON.parse(readFileSync(inPackage('package.json'))).version)

program.commandsGroup('Running:')
command('serve', 'run the API and print its address', (settings, { web, memory }) =>
  serve(settings, { memory, webRoot: web && inPackage('web/dist') })
)
  .option('--web', 'also serve the browser build at /')
  .option('--memory', 'keep everything in memory, and nothing on disk')
command('status', 'say what needs a person, and exit with 2 if anything does', status)
command('pause', 'refuse new reports or flags until resumed', decisions.pause).addArgument(
  new Argument('<what...>').choices(PAUSABLE)
)
command('resume', 'accept reports and flags again', decisions.resume).addArgument(
  new Argument('[what...]').choices(PAUSABLE).default(PAUSABLE, 'both')
)

program.commandsGroup('Looking:')
command('review', 'list what awaits a decision, offensive first', review.review).option(
  ...JSON_OPTION
)
withFilters(command('list', 'list reports, newest first', review.list)).option(...JSON_OPTION)
command('show <id...>', 'show reports with their flags and decisions', review.show).option(
  ...JSON_OPTION
)
command('disputed', 'show disputed reports, oldest first', review.disputed).option(...JSON_OPTION)
command('blocked', 'list blocked sources', review.blocked)

program.commandsGroup('Deciding:')
command('dismiss [id...]', "dismiss reports' flags", decisions.dismiss)
  .option(
    '--since <time>',
    'dismiss the flags set since then, except offensive ones',
    once(parseTime)
  )
  .option('--offensive', 'with --since, also dismiss offensive flags that nobody has looked at')
command(
  'approve <id...>',
  'dismiss the flags, and let no later ones turn it red',
  decisions.approve
)
command('uphold <id...>', 'keep a disputed report red', decisions.uphold)
command('redact <id...>', 'erase a part, and keep the report', decisions.redact)
  .option('--notes', 'erase the notes')
  .option('--photo', 'erase the photo')
withFilters(
  command('remove [id...]', 'delete reports, by id or by filter', decisions.remove)
).option(...YES_OPTION)
command(
  'block <source...>',
  "refuse a source's reports and flags, and dismiss its flags",
  decisions.block
).option('--remove-reports', 'also remove what it sent')
command('unblock <source...>', 'let a source report and flag again', decisions.unblock)

program.commandsGroup('Data:')
command('export', 'print the anonymised reports as Darwin Core CSV', data.exportData)
command(
  'backup <dir>',
  'copy database and photos to a folder, replacing the last copy',
  data.backup
).option('--force', 'even if the last copy is damaged, or has reports that this database has lost')
command('restore <dir>', 'fill an empty data folder from a backup', data.restore)
command(
  'accept-clock',
  'bring retention in step with the clock at once',
  data.acceptClockNow
).option(...YES_OPTION)
command(
  'reset-secret',
  'replace a lost secret; old codes and blocks stop working',
  data.resetSecret
).option(...YES_OPTION)

// The reader may stop early, as in `wolfmap export | head`. The command or server still finishes.
process.stdout.on('error', error => {
  if (error.code === 'EPIPE') return
  console.error(`error: Cannot write the output (${error.code}).`)
  process.exitCode = 1
})

await program.parseAsync().catch(error => {
  program.error(error instanceof OperatorError ? `error: ${error.message}` : error.stack)
})

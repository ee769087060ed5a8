#!/usr/bin/env node
import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { program } from 'commander'

import { backup, exportData, resetSecret, restore } from './commands/data.js'
import { block, blocked, dismiss, disputed, remove, show, unblock } from './commands/review.js'
import { serve } from './commands/serve.js'
import { parseSettings, readEnvironment } from './settings.js'

const inPackage = path => fileURLToPath(new URL(`../${path}`, import.meta.url))

// Each command is given the settings, then its arguments, then its options.
const command = (usage, description, run) =>
  program
    .command(usage)
    .description(description)
    .action((...args) => run(parseSettings(readEnvironment()), ...args))

program
  .name('wolfmap')
  .showSuggestionAfterError(false)
  .description("Ulvekort's server. Settings come from the environment or ./.env.")
  .version(JSON.parse(readFileSync(inPackage('package.json'))).version)

command('serve', 'run the API and print its address', (settings, { web, memory }) =>
  serve(settings, { memory, webRoot: web && inPackage('web/dist') })
)
  .option('--web', 'also serve the browser build at /')
  .option('--memory', 'keep everything in memory, and nothing on disk')

command('disputed', 'list disputed reports, oldest first', disputed).option('--json', 'print JSON')
command('show <id>', 'show a report with its flags', show).option('--json', 'print JSON')
command('dismiss <id>', "dismiss a report's flags", dismiss)
command('remove <id>', 'delete a report, as its code would', remove)
command('block <source>', "refuse a source's reports and flags, and dismiss its flags", block)
command('unblock <source>', 'let a source report and flag again', unblock)
command('blocked', 'list blocked sources', blocked)

command('export', 'print the anonymised reports as Darwin Core CSV', exportData)
command('backup <dir>', 'copy database and photos to a folder, replacing the last copy', backup)
command('restore <dir>', 'fill an empty data folder from a backup', restore)
command(
  'reset-secret',
  'replace a lost secret; old codes and blocks stop working',
  resetSecret
).option('--yes', 'do not ask')

// As in `wolfmap export | head`.
process.stdout.on('error', error => process.exit(error.code === 'EPIPE' ? 0 : 1))

await program.parseAsync().catch(error => program.error(`error: ${error.message}`))

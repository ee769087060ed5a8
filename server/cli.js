#!/usr/bin/env node
import { fileURLToPath } from 'node:url'
import { program } from 'commander'

import { serve } from './commands/serve.js'
import { parseSettings, readEnvironment } from './settings.js'

const WEB_ROOT = fileURLToPath(new URL('../web/dist', import.meta.url))

program
  .name('wolfmap')
  .command('serve')
  .option('--web')
  .option('--memory')
  .action(({ web, memory }) =>
    serve(parseSettings(readEnvironment()), { memory, webRoot: web && WEB_ROOT })
  )

await program.parseAsync()

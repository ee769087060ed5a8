import { execFileSync } from 'node:child_process'

export const LAUNCH_OPTIONS = {
  executablePath:
    process.env.CHROMIUM ?? execFileSync('sh', ['-c', 'command -v chromium']).toString().trim()
}

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'da-DK',
  timezoneId: 'Europe/Copenhagen'
}

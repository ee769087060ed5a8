import { privacyPolicy, termsOfUse } from '../../legal/index.js'

const PAGES = { '/privacy': privacyPolicy, '/terms': termsOfUse }

const STYLE = `
  :root { color-scheme: light dark }
  body { font: 1.0625rem/1.55 system-ui, sans-serif; max-width: 40rem; margin: auto; padding: 16px }
  main { overflow-wrap: anywhere; hyphens: auto }
  h1, h2 { line-height: 1.25 }
  h1 { font-size: 1.5rem }
  h2 { font-size: 1.2rem; margin: 2rem 0 0 }
  p { white-space: pre-line }`

const element = (name, text) =>
  `<${name}>${text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`)}</${name}>`

const renderSection = ({ title, text }) =>
  [element('h2', title), ...text.split('\n\n').map(paragraph => element('p', paragraph))].join('\n')

const renderPage = ({ title, sections }) => `<!doctype html>
<html lang="da">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${element('title', `${title} – Ulvekort`)}
<style>${STYLE}
</style>
<main>
${element('h1', title)}
${sections.map(renderSection).join('\n')}
</main>
</html>
`

// The stores need the app's policy and terms at public addresses.
export async function legalPages(server, { settings }) {
  for (const [path, documentFor] of Object.entries(PAGES)) {
    const document = documentFor(settings.operator)
    const page = renderPage(document)
    const content = { 'text/html': { schema: { type: 'string' } } }
    const schema = {
      summary: `Read the page "${document.title}"`,
      response: { 200: { description: 'The same Danish text as in the app', content } }
    }
    server.get(path, { schema }, async (request, reply) => {
      reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache')
      return page
    })
  }
}

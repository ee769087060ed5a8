import { privacyPolicy, termsOfUse } from '../../legal/index.js'
import { testServer } from '../../test/server/fixtures.js'

const OPERATOR = { name: 'Ulve & <b>Venner</b>', contact: '<script>ulv@example.org' }
const env = { OPERATOR_NAME: OPERATOR.name, OPERATOR_CONTACT: OPERATOR.contact }

const unescaped = html => html.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))

it.each([
  ['/privacy', privacyPolicy],
  ['/terms', termsOfUse]
])("serves all of the app's text at %s, with the operator as text", async (path, documentFor) => {
  const { headers, body } = await (await testServer({ env })).get(path)
  const { title, sections } = documentFor(OPERATOR)
  const texts = [...String(body).matchAll(/<(?:h1|h2|p)>([^<]*)<\//g)].map(([, text]) => text)

  expect(headers['content-type']).toBe('text/html; charset=utf-8')
  expect(texts.map(unescaped)).toEqual([
    title,
    ...sections.flatMap(section => [section.title, ...section.text.split('\n\n')])
  ])
  expect(String(body)).not.toMatch(/<script|<b>/)
})

import { OperatorError } from '../OperatorError.js'

const SOURCE_LENGTH = 12
// As in Git. A shorter prefix is more likely a slip than a choice.
const MIN_PREFIX_LENGTH = 4

// How the operator sees an install. Null once a report or flag has lost its token.
export const sourceOf = tokenHash => tokenHash && tokenHash.slice(0, SOURCE_LENGTH)

function findOne(noun, typed, startingWith) {
  const prefix = typed.trim().toLowerCase()
  if (prefix.length < MIN_PREFIX_LENGTH) {
    throw new OperatorError(
      `There is no ${noun} "${typed}". Give at least ${MIN_PREFIX_LENGTH} characters.`
    )
  }
  const matches = [...new Set(startingWith(prefix))]
  if (matches.length === 0) throw new OperatorError(`There is no ${noun} ${typed}.`)
  if (matches.length > 1) {
    throw new OperatorError(`${typed} is the start of several ${noun}s: ${matches.join(', ')}.`)
  }
  return matches[0]
}

// Takes one prefix or several, and throws unless each names exactly one thing.
const findEach = (noun, prefixes, startingWith) => [
  ...new Set([prefixes].flat().map(prefix => findOne(noun, prefix, startingWith)))
]

export const findTokenHashes = (store, sources) =>
  findEach('source', sources, store.tokens.startingWith)

// Also finds removed reports, of which only the decisions are left.
export const findIds = (store, prefixes) =>
  findEach('report', prefixes, prefix => [
    ...store.reports.idsStartingWith(prefix),
    ...store.decisions.idsStartingWith(prefix)
  ])

export const findReports = (store, prefixes) =>
  findIds(store, prefixes).map(id => {
    const report = store.reports.byId(id)
    if (!report) throw new OperatorError(`There is no report ${id}. It has been removed.`)
    return report
  })

import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query'

// Calls that outlive the screen which started them, so that whoever looks next sees how they went.
// Each is `{ id }` with `isPending`, `isDone` or a `failure`. An id runs once at a time.
export function useErrands(name) {
  const client = useQueryClient()
  const queryKey = ['errands', name]
  const { data: errands = [] } = useQuery({ queryKey, queryFn: skipToken })

  const dismiss = id =>
    client.setQueryData(queryKey, (all = []) => all.filter(errand => errand.id !== id))

  const note = errand => {
    dismiss(errand.id)
    client.setQueryData(queryKey, all => [...all, errand])
  }

  // Returns whether it was done.
  async function run(id, work) {
    const earlier = client.getQueryData(queryKey)?.find(errand => errand.id === id)
    if (earlier?.isPending) return false

    note({ id, isPending: true })
    const outcome = await work().then(
      () => ({ isDone: true }),
      failure => ({ failure, earlierFailure: earlier?.failure })
    )
    note({ id, ...outcome })
    return !outcome.failure
  }

  return { errands, run, dismiss }
}

import { createContext, useContext, useSyncExternalStore } from 'react'

export const SessionContext = createContext(null)

/** The object returned by `createSession`. */
export function useSession() {
  return useContext(SessionContext)
}

/**
 * `{ reference, pipeline, logbook, logbookProblem }` of the current mode. All are `null` while
 * they open. `logbook` stays `null` when `logbookProblem` names the reason.
 */
export function useServices() {
  const session = useSession()
  return useSyncExternalStore(session.subscribe, session.getServices)
}

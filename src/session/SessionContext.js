import { createContext, useContext, useSyncExternalStore } from 'react'

export const SessionContext = createContext(null)

/** The object returned by `createSession`. */
export function useSession() {
  return useContext(SessionContext)
}

/**
 * `{ reference, pipeline, logbook, logbookProblem }` of the current mode. All are `null` while
 * they open. `logbookProblem` names why `logbook` could not be opened, or is `corrupt` once an open
 * one turns out to be damaged.
 */
export function useServices() {
  const session = useSession()
  return useSyncExternalStore(session.subscribe, session.getServices)
}

import { createContext, useContext } from 'react'

export const PlatformContext = createContext(null)

/** The native services that the entry point handed to `App`. */
export function usePlatform() {
  return useContext(PlatformContext)
}

export { PlatformContext, usePlatform } from './PlatformContext'
export { SessionContext, useServices, useSession } from './SessionContext'

export { DATA_CREDITS } from './dataCredits'
export { getUsRegistration } from './getUsRegistration'
export { openReference } from './openReference'
export { selectRouteLeg } from './selectRouteLeg'

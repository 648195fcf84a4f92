import { DEMO_RECEIVERS } from '../../demo'

export const selectStoredReceivers = (state) => state.receivers.list

/** By receiver id, and kept across restarts. */
export const selectLastMessageTimes = (state) => state.receivers.lastMessageTimes

/** The receivers that supply traffic now: in demo mode, the demo receivers. */
export const selectActiveReceivers = (state) =>
  state.settings.demo ? DEMO_RECEIVERS : state.receivers.list

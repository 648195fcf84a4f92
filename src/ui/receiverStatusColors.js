import { COLORS } from '../styles/tokens'

export const RECEIVER_STATUS_COLORS = {
  connecting: COLORS.primary,
  connected: COLORS.success,
  stale: COLORS.warning,
  offline: COLORS.danger,
  disabled: COLORS.textMuted
}

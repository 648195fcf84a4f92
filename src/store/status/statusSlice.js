import { createSlice, nanoid } from '@reduxjs/toolkit'

const slice = createSlice({
  name: 'status',
  initialState: {
    isAppActive: true,
    hasLocalNetwork: true,
    notificationPermission: 'undetermined',
    /** `diskFull` or `writeFailed` while logging is paused. */
    loggingPauseCause: null,
    /**
     * The data of a pressed notification, until the navigator has opened its aircraft or flight.
     */
    pressedAlert: null,
    toast: null
  },
  reducers: {
    updateStatus(state, { payload: changes }) {
      Object.assign(state, changes)
    },
    /** Takes `{ message, action?: { label, onPress } }`. */
    showToast: {
      prepare: (toast) => ({ payload: { id: nanoid(), ...toast } }),
      reducer(state, { payload: toast }) {
        state.toast = toast
      }
    },
    dismissToast(state) {
      state.toast = null
    }
  }
})

export const { updateStatus, showToast, dismissToast } = slice.actions
export const statusReducer = slice.reducer

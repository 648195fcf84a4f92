import { publishReceiverStatuses } from '../traffic/trafficReducer'
import { deleteReceiver, receiversReducer } from './receiversSlice'

const STATE = { list: [{ id: 'roof' }], lastMessageTimes: { roof: 1000 } }

describe('stored last message time', () => {
  it.each([
    ['connected', 30000, 1000],
    ['connected', 61000, 61000],
    ['offline', 30000, 30000],
    ['connecting', null, 1000]
  ])('of a %s receiver with lastMessageAt %s is %d', (status, lastMessageAt, expectedMs) => {
    const action = publishReceiverStatuses({ roof: { status, lastMessageAt } })
    expect(receiversReducer(STATE, action).lastMessageTimes).toEqual({ roof: expectedMs })
  })

  it('is not kept for a demo receiver', () => {
    const action = publishReceiverStatuses({ demo: { status: 'connected', lastMessageAt: 5 } })
    expect(receiversReducer(STATE, action)).toBe(STATE)
  })

  it('is deleted with its receiver', () => {
    expect(receiversReducer(STATE, deleteReceiver('roof')).lastMessageTimes).toEqual({})
  })
})

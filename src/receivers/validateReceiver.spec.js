import { RECEIVER_DEFAULTS, validateReceiver } from './validateReceiver'

const SHED = { name: 'Shed', host: 'Shed.local', port: 8080 }

function validateFields(overrides) {
  const fields = { ...RECEIVER_DEFAULTS, name: 'Roof', host: 'roof.local', ...overrides }
  return validateReceiver(fields, [SHED])
}

describe('validateReceiver', () => {
  it('normalises typed values', () => {
    const fields = { name: ' Roof ', host: ' ROOF.local', port: ' 8504 ', path: 'data.json ' }
    expect(validateFields(fields)).toEqual({
      kind: 'ok',
      receiver: {
        name: 'Roof',
        host: 'roof.local',
        port: 8504,
        path: '/data.json',
        pollSec: 1,
        enabled: true
      }
    })
  })

  it('takes the port and path from a URL in the host field', () => {
    expect(validateFields({ host: 'http://roof.local/skyaware/' }).receiver).toMatchObject({
      port: 80,
      path: '/skyaware/data/aircraft.json'
    })
  })

  it.each([
    ['name', '  ', 'missingName'],
    ['name', 'x'.repeat(41), 'nameTooLong'],
    ['host', '', 'missingHost'],
    ['port', '', 'invalidPort'],
    ['port', '0', 'invalidPort'],
    ['port', '65536', 'invalidPort'],
    ['port', '80.5', 'invalidPort'],
    ['path', '', 'missingPath'],
    ['path', '/my data.json', 'invalidPath'],
    ['pollSec', 0, 'invalidPollInterval'],
    ['pollSec', 11, 'invalidPollInterval']
  ])('rejects %s %j as %s', (fieldName, value, kind) => {
    expect(validateFields({ [fieldName]: value })).toEqual({
      kind: 'invalid',
      errors: { [fieldName]: { kind } }
    })
  })

  it('counts an emoji as one character of the name', () => {
    expect(validateFields({ name: '📡'.repeat(40) }).kind).toBe('ok')
  })

  it('rejects a duplicate host and port, ignoring case and path', () => {
    expect(validateFields({ host: 'SHED.LOCAL', path: '/data.json' }).errors).toEqual({
      host: { kind: 'duplicateAddress', receiverName: 'Shed' }
    })
  })

  it('accepts the same host on another port', () => {
    expect(validateFields({ host: 'shed.local', port: '8978' }).kind).toBe('ok')
  })
})

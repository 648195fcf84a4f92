import { useState } from 'react'
import { shallowEqual } from 'react-redux'

import { parseReceiverAddress, validateAddress, validateReceiver } from '../../receivers'

const ADDRESS_FIELD_NAMES = ['host', 'port', 'path']

function convertToFields({ name, host, port, path, pollSec, enabled }) {
  return { name, host, port: String(port), path, pollSec, enabled }
}

/** Moves a port or path that was entered in the host field to its own field. */
function splitHostField(fields) {
  const { kind, host, port, path } = parseReceiverAddress(fields.host)
  if (kind !== 'ok') return fields
  return { ...fields, host, port: String(port ?? fields.port), path: path ?? fields.path }
}

/** The state of the receiver form. A field shows its error once it was left or submitted. */
export function useReceiverForm(initialReceiver, otherReceivers) {
  const [initialFields] = useState(() => convertToFields(initialReceiver))
  const [fields, setFields] = useState(initialFields)
  const [touchedFieldNames, setTouchedFieldNames] = useState([])
  const { receiver = null, errors = {} } = validateReceiver(fields, otherReceivers)
  const { address = null } = validateAddress(fields)

  function markFieldsTouched(fieldNames) {
    setTouchedFieldNames((names) => [...new Set([...names, ...fieldNames])])
    if (fieldNames.includes('host')) setFields(splitHostField)
  }

  return {
    fields,
    /** The valid `{ host, port, path }`, or null. */
    address,
    hasChanges: !shallowEqual(fields, initialFields),
    markFieldsTouched,
    getError: (fieldName) => (touchedFieldNames.includes(fieldName) && errors[fieldName]) || null,
    updateFields: (changes) => setFields((current) => convertToFields({ ...current, ...changes })),

    /** Shows the errors of the address. Returns the valid address, or null. */
    submitAddress() {
      markFieldsTouched(ADDRESS_FIELD_NAMES)
      return address
    },

    /** Shows every error. Returns the valid receiver, or null. */
    submitReceiver() {
      markFieldsTouched(Object.keys(fields))
      return receiver
    }
  }
}

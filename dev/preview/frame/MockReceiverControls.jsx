import { useCallback, useEffect, useRef, useState } from 'react'

import { THREE_AIRCRAFT } from '../../mockReceiver/threeAircraft'
import { MOCK_RECEIVERS_PATH } from '../routes'
import { Select, Switch } from './fields'

const DELAY_OPTIONS = { 0: 'None', 2000: '2 s', 8000: '8 s' }

function getTrafficSource({ aircraft, recordingName }) {
  if (recordingName) return 'recording'
  return aircraft ? 'threeAircraft' : 'simulated'
}

function ReceiverSection({ receiver, onChange, onEmergencyChange, onRecording }) {
  const fileInputRef = useRef(null)
  const bindSwitch = (key) => ({
    isOn: receiver[key],
    onChange: (isOn) => onChange({ [key]: isOn })
  })
  const trafficOptions = {
    simulated: 'Los Angeles',
    threeAircraft: '3 aircraft',
    ...(receiver.recordingName && { recording: receiver.recordingName })
  }

  function selectFile({ target }) {
    onRecording(target.files[0])
    target.value = ''
  }

  return (
    <section aria-label={receiver.name}>
      <h2>
        {receiver.name}
        <code>{receiver.address}</code>
        <button onClick={() => fileInputRef.current.click()}>Play file…</button>
      </h2>
      <input ref={fileInputRef} hidden type="file" onChange={selectFile} />
      <Select
        label="Traffic"
        options={trafficOptions}
        value={getTrafficSource(receiver)}
        onChange={(source) =>
          onChange({ recording: null, aircraft: source === 'simulated' ? null : THREE_AIRCRAFT })
        }
      />
      <Select
        label="Delay"
        options={DELAY_OPTIONS}
        value={receiver.delayMs}
        onChange={(delayMs) => onChange({ delayMs: Number(delayMs) })}
      />
      <Switch label="Squawk 7700" isOn={receiver.hasEmergency} onChange={onEmergencyChange} />
      <Switch label="Stopped" {...bindSwitch('isStopped')} />
      <Switch label="Frozen" {...bindSwitch('isFrozen')} />
    </section>
  )
}

export function MockReceiverControls() {
  const [receivers, setReceivers] = useState([])
  const [errorMessage, setErrorMessage] = useState(null)

  const sendRequest = useCallback(async (path, body) => {
    try {
      const response = await fetch(MOCK_RECEIVERS_PATH + path, body && { method: 'POST', body })
      if (!response.ok) throw new Error(await response.text())
      setReceivers(await response.json())
      setErrorMessage(null)
    } catch (error) {
      setErrorMessage(error.message)
    }
  }, [])

  useEffect(() => {
    sendRequest('/')
  }, [sendRequest])

  // An aircraft has one squawk, whichever receiver hears it.
  async function setEmergency(hasEmergency) {
    for (const index of receivers.keys()) {
      await sendRequest(`/${index}`, JSON.stringify({ hasEmergency }))
    }
  }

  return (
    <>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      {receivers.map((receiver, index) => (
        <ReceiverSection
          key={receiver.address}
          receiver={receiver}
          onChange={(changes) => sendRequest(`/${index}`, JSON.stringify(changes))}
          onEmergencyChange={setEmergency}
          onRecording={(file) =>
            sendRequest(`/${index}/recording?name=${encodeURIComponent(file.name)}`, file)
          }
        />
      ))}
    </>
  )
}

import { format } from 'date-fns/format'
import { parse } from 'date-fns/parse'
import { useEffect, useRef } from 'react'
import { createPortal } from 'react-dom'

const INPUT_FORMAT = 'yyyy-MM-dd'

function formatInputValue(timeMs) {
  return Number.isFinite(timeMs) ? format(timeMs, INPUT_FORMAT) : undefined
}

/** The `DatePicker` member of the platform, as a modal dialog with a date input. */
export function DatePicker(props) {
  const { valueMs, minimumMs, maximumMs, title, confirmLabel, cancelLabel } = props
  const dialogRef = useRef(null)

  useEffect(() => dialogRef.current.showModal(), [])

  function confirmDate(formData) {
    props.onConfirm(parse(formData.get('date'), INPUT_FORMAT, valueMs).getTime())
  }

  return createPortal(
    <dialog ref={dialogRef} className="date-picker" onCancel={() => props.onDismiss()}>
      <form action={confirmDate}>
        <label>
          {title}
          <input
            required
            type="date"
            name="date"
            defaultValue={formatInputValue(valueMs)}
            min={formatInputValue(minimumMs)}
            max={formatInputValue(maximumMs)}
          />
        </label>
        <button type="button" onClick={() => props.onDismiss()}>
          {cancelLabel}
        </button>
        <button type="submit">{confirmLabel}</button>
      </form>
    </dialog>,
    document.body
  )
}

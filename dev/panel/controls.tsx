import {ReactElement, useState} from 'react'

import {useBusy} from '@components/useBusy'
import {messageOf} from '@utility/messageOf'

interface ActionProps {
  label: string
  isDisabled?: boolean
  run: () => unknown
}

export const Action = ({label, isDisabled, run}: ActionProps): ReactElement => {
  const [isBusy, press] = useBusy(async () => run())

  return (
    <button disabled={isBusy || isDisabled} onClick={() => press()}>
      {label}
    </button>
  )
}

interface ValueProps<Value> {
  label: string
  value: Value
  onChange: (value: Value) => void
}

export const Toggle = ({label, value, onChange}: ValueProps<boolean>): ReactElement => (
  <label>
    <input type="checkbox" checked={value} onChange={event => onChange(event.target.checked)} />

    {label}
  </label>
)

export const Choice = <Value extends string | number | null>(
  props: ValueProps<Value> & {options: readonly Value[]}
): ReactElement => (
  <label>
    {`${props.label} `}

    <select
      value={props.options.indexOf(props.value)}
      onChange={event => props.onChange(props.options[Number(event.target.value)])}>
      {props.options.map((option, index) => (
        <option key={index} value={index}>
          {option ?? 'none'}
        </option>
      ))}
    </select>
  </label>
)

interface RecordingProps {
  label: string
  loadedName: string | undefined
  onLoad: (name: string, text: string) => void
  onClear: () => void
}

export const RecordingInput = ({label, loadedName, onLoad, onClear}: RecordingProps): ReactElement => {
  const [error, setError] = useState('')

  const loadFile = (file: File | undefined): Promise<void> | undefined =>
    file
      ?.text()
      .then(text => onLoad(file.name, text))
      .then(() => '', messageOf)
      .then(setError)

  if (loadedName) return <Action label={`Eject ${loadedName}`} run={onClear} />

  return (
    <>
      <label>
        {`${label} `}

        <input type="file" accept=".csv" onChange={event => loadFile(event.target.files?.[0])} />
      </label>

      {error && <output>{error}</output>}
    </>
  )
}

import {ReactElement, useState} from 'react'

import {DataControls} from './DataControls'
import {NightControls} from './NightControls'
import {PhoneControls} from './PhoneControls'
import {PulseControls} from './PulseControls'
import {DevHarness} from '../browser/createDevHarness'

const WIDE_WINDOW_QUERY = '(min-width: 820px)'

export const Panel = ({harness}: {harness: DevHarness}): ReactElement => {
  const [isOpen, setIsOpen] = useState(matchMedia(WIDE_WINDOW_QUERY).matches)

  return (
    <details open={isOpen} onToggle={event => setIsOpen(event.currentTarget.open)}>
      <summary>Dev panel</summary>

      {isOpen &&
        [NightControls, PulseControls, DataControls, PhoneControls].map((Controls, index) => (
          <Controls key={index} harness={harness} />
        ))}
    </details>
  )
}

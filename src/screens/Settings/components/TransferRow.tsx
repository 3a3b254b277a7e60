import {ComponentProps, ReactElement} from 'react'

import {LinkRow} from '@components/rows/LinkRow'
import {DATA_TEXT} from '@constants/wording/data'
import {useStoreValue} from '@store/AppContext'
import {TransferJob} from '@store/transfer/createTransferStore'

interface Props extends ComponentProps<typeof LinkRow> {
  job: TransferJob
}

/** Shows the progress of `job`, and is disabled while another job runs. */
export const TransferRow = ({job, detail, ...row}: Props): ReactElement => {
  const running = useStoreValue('transfer', state => state.job)
  const progress = useStoreValue('transfer', state => (state.job === job ? state.progress : 0))

  return (
    <LinkRow
      {...row}
      detail={progress > 0 ? DATA_TEXT.progress(progress) : detail}
      isBusy={running === job}
      isDisabled={running !== null}
    />
  )
}

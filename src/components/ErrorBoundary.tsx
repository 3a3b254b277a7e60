import {Component, ReactNode} from 'react'

import {COMMON_TEXT} from '@constants/wording/common'

import {Page} from './Page'
import {PillButton} from './PillButton'
import {StateMessage} from './StateMessage'

interface State {
  hasCrashed: boolean
}

/** Catches render errors, which would otherwise terminate the app and a running night. */
export class ErrorBoundary extends Component<{children: ReactNode}, State> {
  state: State = {hasCrashed: false}

  static getDerivedStateFromError(): State {
    return {hasCrashed: true}
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children

    return (
      <Page footer={<PillButton label={COMMON_TEXT.tryAgain} onPress={() => this.setState({hasCrashed: false})} />}>
        <StateMessage icon="alert-circle" tone="dawn" title={COMMON_TEXT.crashTitle} body={COMMON_TEXT.crashBody} />
      </Page>
    )
  }
}

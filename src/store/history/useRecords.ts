import {useCallback} from 'react'

import {useIsFocused} from '@react-navigation/native'

import {Sql} from '@service/database/Database'
import {Loadable} from '@utility/Loadable'

import {useServices, useStoreValue} from '../AppContext'
import {useAsyncValue} from '../useAsyncValue'

/** Runs `read`, which must be memoised, and runs it again after each change while the screen is focused. */
export const useRecords = <Value>(read: (sql: Sql) => Promise<Value>): Loadable<Value> => {
  const {database} = useServices()
  const isFocused = useIsFocused()
  const revision = useStoreValue('history', state => (isFocused ? state.revision : null))

  return useAsyncValue(
    useCallback(() => read(database), [read, database]),
    revision
  )
}

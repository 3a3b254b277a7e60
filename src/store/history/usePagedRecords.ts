import {useCallback, useRef, useState} from 'react'

import {Sql} from '@service/database/Database'
import {ignoreErrors} from '@utility/ignoreErrors'
import {Loadable} from '@utility/Loadable'

import {useServices} from '../AppContext'
import {useRecords} from './useRecords'

const PAGE_SIZE = 30

type PageReader<Item> = (sql: Sql, limit: number, after?: Item) => Promise<Item[]>

/** Loads a list page by page. After a change it reloads all loaded rows, which preserves the scroll position. */
export const usePagedRecords = <Item>(readPage: PageReader<Item>): {items: Loadable<Item[]>; loadMore: () => void} => {
  const {database} = useServices()
  const loadedCount = useRef(PAGE_SIZE)
  const firstPage = useRecords(useCallback(sql => readPage(sql, loadedCount.current), [readPage]))
  const [extended, setExtended] = useState<{base: Item[]; items: Item[]} | null>(null)

  if (firstPage.status !== 'ready') return {items: firstPage, loadMore: firstPage.retry}

  const items = extended?.base === firstPage.value ? extended.items : firstPage.value

  const loadMore = async (): Promise<void> => {
    const page = await readPage(database, PAGE_SIZE, items.at(-1))

    if (page.length === 0) return

    loadedCount.current = items.length + page.length
    setExtended({base: firstPage.value, items: [...items, ...page]})
  }

  return {items: {...firstPage, value: items}, loadMore: () => void ignoreErrors(loadMore)}
}

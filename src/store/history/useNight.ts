import {useCallback} from 'react'

import {NightWithPulse} from '@data/models/Night'
import {readNight} from '@service/history/readNights'
import {Loadable} from '@utility/Loadable'

import {useRecords} from './useRecords'

export const useNight = (nightId: string): Loadable<NightWithPulse | null> =>
  useRecords(useCallback(sql => readNight(sql, nightId), [nightId]))

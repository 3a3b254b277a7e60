import {ResolvedSounds, resolveSounds} from '@analysis/premium/resolveSounds'

import {useStoreValue} from '../AppContext'

export const useResolvedSounds = (): ResolvedSounds =>
  resolveSounds(
    useStoreValue('settings', state => state.settings),
    useStoreValue('premium', state => state.access)
  )

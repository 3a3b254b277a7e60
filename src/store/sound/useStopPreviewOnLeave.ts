import {useCallback} from 'react'

import {useFocusEffect} from '@react-navigation/native'

import {useActions} from '../AppContext'

export const useStopPreviewOnLeave = (): void => {
  const {stopPreview} = useActions('sound')

  useFocusEffect(useCallback(() => stopPreview, [stopPreview]))
}

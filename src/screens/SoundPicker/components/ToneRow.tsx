import {ReactElement} from 'react'
import {View} from 'react-native'

import {IconButton} from '@components/IconButton'
import {RowBody} from '@components/rows/RowBody'
import {Touchable} from '@components/Touchable'
import {SOUND_TEXT} from '@constants/wording/sound'
import {useActions, useStoreValue} from '@store/AppContext'
import {layout} from '@styles/layout'

interface Props {
  id: string
  name: string
  description: string
  isSelected: boolean
  onSelect: () => void
  onPreview: () => void
}

export const ToneRow = ({id, name, description, isSelected, onSelect, onPreview}: Props): ReactElement => {
  const {stopPreview} = useActions('sound')
  const isPlaying = useStoreValue('sound', state => state.previewId === id)

  const handleSelect = (): void => {
    onSelect()
    if (!isPlaying) onPreview()
  }

  return (
    <View style={layout.row}>
      <Touchable role="radio" aria-checked={isSelected} onPress={handleSelect} style={layout.fill}>
        <RowBody
          icon={isSelected ? 'radio-button-on' : 'radio-button-off'}
          iconTone={isSelected ? 'action' : 'quiet'}
          label={name}
          detail={description}
        />
      </Touchable>

      <IconButton
        icon={isPlaying ? 'stop-circle' : 'play-circle-outline'}
        label={isPlaying ? SOUND_TEXT.stopPreview : SOUND_TEXT.preview(name)}
        tone={isPlaying ? 'action' : 'quiet'}
        size={36}
        onPress={isPlaying ? stopPreview : onPreview}
      />
    </View>
  )
}

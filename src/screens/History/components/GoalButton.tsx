import {ReactElement, useState} from 'react'
import {View} from 'react-native'

import {AppText} from '@components/AppText'
import {Dialog} from '@components/Dialog'
import {IconButton} from '@components/IconButton'
import {PillButton} from '@components/PillButton'
import {useAnnouncement} from '@components/useAnnouncement'
import {COMMON_TEXT} from '@constants/wording/common'
import {TREND_TEXT} from '@constants/wording/trends'
import {GOAL_LIMITS_MIN} from '@data/models/Settings'
import {useActions} from '@store/AppContext'
import {layout} from '@styles/layout'
import {formatDuration} from '@utility/formatDuration'

const STEP_MIN = 15

export const GoalButton = ({goalMin}: {goalMin: number}): ReactElement => {
  const {setPreferences} = useActions('settings')
  const [isOpen, setIsOpen] = useState(false)

  useAnnouncement(isOpen ? formatDuration(goalMin) : undefined)

  return (
    <>
      <PillButton label={TREND_TEXT.goal(formatDuration(goalMin))} variant="link" onPress={() => setIsOpen(true)} />

      {isOpen && (
        <Dialog
          title={TREND_TEXT.goalTitle}
          body={TREND_TEXT.goalBody}
          dismissLabel={COMMON_TEXT.done}
          onDismiss={() => setIsOpen(false)}>
          <View style={layout.row}>
            <IconButton
              icon="remove"
              label={TREND_TEXT.lessGoal}
              isFilled
              isDisabled={goalMin <= GOAL_LIMITS_MIN.min}
              onPress={() => setPreferences({goalMin: goalMin - STEP_MIN})}
            />

            <AppText type="heading" isCentred style={layout.fill}>
              {formatDuration(goalMin)}
            </AppText>

            <IconButton
              icon="add"
              label={TREND_TEXT.moreGoal}
              isFilled
              isDisabled={goalMin >= GOAL_LIMITS_MIN.max}
              onPress={() => setPreferences({goalMin: goalMin + STEP_MIN})}
            />
          </View>
        </Dialog>
      )}
    </>
  )
}

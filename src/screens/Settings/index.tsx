import {ReactElement} from 'react'

import {useNavigation} from '@react-navigation/native'

import {Callout} from '@components/Callout'
import {DatedTitle} from '@components/DatedTitle'
import {Heading} from '@components/Heading'
import {Page} from '@components/Page'
import {LinkRow} from '@components/rows/LinkRow'
import {RowGroup} from '@components/rows/RowGroup'
import {SegmentedPicker} from '@components/SegmentedPicker'
import {FEEDBACK_TEXT} from '@constants/wording/account'
import {ARTICLES} from '@constants/wording/articles'
import {DATA_TEXT} from '@constants/wording/data'
import {SETTINGS_TEXT} from '@constants/wording/settings'
import {TEXT_SCALES} from '@data/models/Settings'
import {useActions, useServices, useStoreValue} from '@store/AppContext'

import {CloudSection} from './components/CloudSection'
import {DataSection} from './components/DataSection'
import {SubscriptionRow} from './components/SubscriptionRow'
import {TrackingSection} from './components/TrackingSection'

const TEXT_SCALE_OPTIONS = TEXT_SCALES.map(value => ({value, label: SETTINGS_TEXT.textScales[value]}))

export const SettingsScreen = (): ReactElement => {
  const navigation = useNavigation()
  const {cloud} = useServices()
  const {setPreferences} = useActions('settings')
  const today = useStoreValue('device', state => state.today)
  const textScale = useStoreValue('settings', state => state.settings.textScale)

  return (
    <Page isTab header={<DatedTitle date={today} title={SETTINGS_TEXT.title} />}>
      <Heading>{SETTINGS_TEXT.textSize}</Heading>

      <SegmentedPicker
        label={SETTINGS_TEXT.textSize}
        options={TEXT_SCALE_OPTIONS}
        value={textScale}
        onChange={next => setPreferences({textScale: next})}
      />

      <TrackingSection />

      <Heading>{SETTINGS_TEXT.accountTitle}</Heading>

      <RowGroup>
        <SubscriptionRow />
      </RowGroup>

      {cloud ? <CloudSection cloud={cloud} /> : <Callout kind="hint" text={DATA_TEXT.noCloud} />}

      <Heading>{SETTINGS_TEXT.dataTitle}</Heading>

      <DataSection />

      <Heading>{SETTINGS_TEXT.aboutTitle}</Heading>

      <RowGroup>
        <LinkRow icon="analytics" label={ARTICLES.Method.title} onPress={() => navigation.navigate('Method')} />

        <LinkRow
          icon="shield-checkmark"
          label={ARTICLES.Privacy.title}
          onPress={() => navigation.navigate('Privacy')}
        />

        {cloud && (
          <LinkRow
            icon="chatbubble-ellipses"
            label={FEEDBACK_TEXT.title}
            onPress={() => navigation.navigate('Feedback')}
          />
        )}
      </RowGroup>
    </Page>
  )
}

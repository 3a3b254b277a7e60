import {ReactElement} from 'react'

import {AppText} from '@components/AppText'
import {BackBar} from '@components/BackBar'
import {Card} from '@components/Card'
import {Page} from '@components/Page'
import {ScreenProps} from '@constants/routes'
import {ARTICLES} from '@constants/wording/articles'

export const ArticleScreen = ({navigation, route}: ScreenProps<keyof typeof ARTICLES>): ReactElement => (
  <Page header={<BackBar title={ARTICLES[route.name].title} onBack={navigation.goBack} />}>
    {ARTICLES[route.name].sections.map(({icon, title, paragraphs}) => (
      <Card key={title} icon={icon} title={title}>
        {paragraphs.map(paragraph => (
          <AppText key={paragraph} tone="quiet">
            {paragraph}
          </AppText>
        ))}
      </Card>
    ))}
  </Page>
)

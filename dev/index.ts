import {Platform} from 'react-native'

// Selected at run time, because the native modules throw when imported in a browser.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') require('./browser/start')
else require('./phone/start')

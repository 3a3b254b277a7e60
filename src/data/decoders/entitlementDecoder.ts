import * as t from 'io-ts'

import {instantDecoder, createNullableDecoder, createEnumDecoder} from './primitives'
import {Entitlement, PLANS} from '../models/Entitlement'

export const entitlementDecoder: t.Type<Entitlement> = t.type({
  premium: t.boolean,
  plan: createNullableDecoder(createEnumDecoder(PLANS)),
  expiresAt: createNullableDecoder(instantDecoder),
  checkedAt: instantDecoder
})

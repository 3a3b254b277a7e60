import {COMMON_TEXT} from './common'

export const PREMIUM_TEXT = {
  name: 'Lullwake Premium',
  title: 'See the pattern in your nights',
  benefits: {
    graphs: 'Weekly and monthly graphs',
    compare: 'Every night, side by side',
    backup: 'Cloud backup and restore',
    sounds: 'The full sound library',
    song: 'Wake to your own song'
  },
  plan: 'Plan',
  plans: {yearly: 'Yearly', monthly: 'Monthly'},
  perMonth: (price: string): string => `${price} a month`,
  billedMonthly: 'Billed each month',
  terms: (price: string, plan: 'yearly' | 'monthly'): string =>
    `Renews at ${price} a ${plan === 'yearly' ? 'year' : 'month'} until you cancel in your app store.`,
  subscribe: 'Subscribe',
  renew: 'Renew Premium',
  restore: 'Restore purchases',
  privacy: 'Privacy',
  unavailable: 'Purchases are unavailable in this version of Lullwake.',
  outcomes: {
    unlocked: 'Premium is on',
    cancelled: 'Purchase cancelled. You were not charged.',
    refused: 'The store refused the purchase. Check your payment method.',
    pending: 'The store has not confirmed the purchase yet. Premium turns on when it does.',
    nothingToRestore: 'There is no active subscription to restore.',
    offline: COMMON_TEXT.noConnection
  }
}

export const premium = {
  title: 'Premium',
  pitch: 'Room for every celebration',
  active: 'Premium is active',
  limit: {
    lists: 'The free plan has up to {{max}} active lists',
    gifts: 'The free plan has up to {{max}} gifts per list',
    savedLists: 'The free plan has up to {{max}} saved lists',
    santas: 'The free plan has {{max}} Secret Santa',
    participants: 'The free plan has up to {{max}} participants',
    people: 'The free plan has up to {{max}} people in the planner',
  },
  benefits: {
    lists: 'Unlimited lists, gifts and saved lists',
    santa: 'Secret Santas of up to {{max}} people',
    planner: 'Unlimited people in the planner',
    pix: 'A Pix panel for money gifts on your lists',
    ads: 'No ads',
  },
  plans: 'Plans',
  plan: {
    annual: {
      name: 'Annual',
      price: '{{price}} a year',
    },
    monthly: {
      name: 'Monthly',
      price: '{{price}} a month',
    },
  },
  subscribe: 'Subscribe',
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  continue: 'Continue',
  renewal:
    'The subscription renews automatically until you cancel it. Cancel under Subscriptions in your app store, at least 24 hours before it renews. If it ends, nothing is deleted.',
  waiting: 'Waiting for the store…',
  timedOut: 'The store is taking too long. A purchase that goes through later still counts.',
  reply: {
    active: 'Your subscription was restored.',
    pending: 'The payment is pending. Premium starts as soon as the store confirms it.',
    cancelled: 'Cancelled. Nothing was charged.',
    none: 'This store account has no active subscription.',
    offline: 'Connection required',
    unavailable: 'The store is not available. Check that you are signed in to it.',
    onHold:
      'Your subscription is paused or has a payment problem. Fix it in Google Play, under Subscriptions.',
    refused: 'The store could not complete this.',
  },
  ended: 'Premium has ended. Nothing was deleted, but what is over the free limits is read-only.',
  understood: 'Got it',
  test: {
    notice: 'Test purchase: nothing is charged in this version.',
    subscribe: 'Subscribe (test)',
    end: 'End the test subscription',
  },
  ad: {
    placeholder: 'Advertisement',
    remove: 'Remove ads',
  },
} as const;

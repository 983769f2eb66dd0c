const WITH_DELUXE = 'It comes with Deluxe and VIP.';
const WITH_VIP = 'It comes with VIP.';

export const text = {
  months_one: '{{count}} month',
  months_other: '{{count}} months',
  every_one: 'every month',
  every_other: 'every {{count}} months',
  planName: '{{tier}} · {{period}}',
  freePlan: 'Free membership',
  manage: 'Manage',
  upgrade: 'Upgrade',
  manageInStore: 'Manage in the store',
  outlook: {
    free: 'More comes with Deluxe and VIP',
    ended: '{{tier}} ended on {{date}}',
    renews: 'Renews {{date}}',
    ends: 'Ends {{date}}',
    switches: 'Changes to {{plan}} on {{date}}',
    paymentFailed: 'Payment failed. Ends {{date}}',
  },
  reasons: {
    likes: { title: 'You’re out of likes', subtitle: 'Deluxe and VIP have no limit.' },
    directMessages: {
      title: 'You’re out of direct messages',
      subtitle: 'Deluxe and VIP have no limit.',
    },
    rewind: { title: 'Rewind a swipe', subtitle: WITH_DELUXE },
    likesYou: { title: 'See who likes you', subtitle: WITH_DELUXE },
    secondChance: { title: 'Get a Second Chance', subtitle: WITH_DELUXE },
    city: { title: 'Explore another city', subtitle: WITH_DELUXE },
    ads: { title: 'Browse without ads', subtitle: WITH_DELUXE },
    incognito: { title: 'Go incognito', subtitle: WITH_VIP },
    lounge: { title: 'Step into the Lounge', subtitle: WITH_VIP },
    upgrade: { title: 'Choose your plan', subtitle: 'Chat with matches is always free.' },
  },
  allowanceReturns: 'You get {{count}} more {{wait}}, at {{time}}.',
  midnight: 'midnight',
  comparison: {
    label: 'What each plan gives',
    likes: 'Likes a day',
    directMessages: 'Direct messages',
    likesYou: 'See who likes you',
    rewind: 'Rewind, Second Chance',
    city: 'Any city, no ads',
    incognito: 'Incognito',
    lounge: 'Gentry Lounge',
    noLimit: 'No limit',
    included: 'In {{tier}}',
    notIncluded: 'Not in {{tier}}',
  },
  paywall: {
    tier: 'Plan',
    period: 'Billing period',
    perMonth: '{{price}} a\u00a0month',
    saving: 'Save {{percent}}%',
    fallsShort: 'Incognito and the Gentry Lounge come only with VIP.',
    yourPlan: 'Your plan',
    buy: {
      join: 'Join {{tier}} for {{price}}',
      upgrade: 'Upgrade to {{tier}} for {{price}}',
      switch: 'Switch to {{tier}} for {{price}}',
    },
    starts: {
      join: 'Renews {{every}} until you cancel.',
      upgrade: 'Starts now in place of your plan, and renews {{every}} until you cancel.',
      switch: 'Starts {{date}}, and renews {{every}} until you cancel.',
      none: 'This is the plan you have.',
    },
    smallPrint: '{{starts}} It belongs to this account and can’t be moved.',
    restore: 'Restore',
    terms: 'Terms',
    privacy: 'Privacy',
  },
  outcome: {
    granted: 'Welcome to {{tier}}.',
    switched: 'Your plan changes at its next renewal.',
    restored: 'Your {{tier}} plan is restored.',
  },
  subscription: {
    title: 'Subscription',
    price: '{{price}} {{every}}',
    priceHint: 'The store’s price for this plan today',
    choose: { free: 'See plans', deluxe: 'Upgrade to VIP', vip: 'Change plan' },
    manageHint: 'Cancel, or change how you pay',
    restore: 'Restore purchases',
    restoreHint: 'If a plan you paid for isn’t showing',
    oneAccount:
      'A plan belongs to the account that bought it and can’t be moved. Deleting your account forfeits it.',
  },
  warnings: {
    paymentFailed: {
      title: 'Your payment didn’t go through',
      body: 'Update your payment method in the store, or your {{tier}} plan ends on {{date}}.',
    },
    suspended: {
      title: 'Your payment didn’t go through',
      body: 'Your {{tier}} plan is on hold. Update your payment method in the store to bring it back.',
    },
    ending: { title: 'Your plan ends soon', body: 'Your {{tier}} plan ends on {{date}}.' },
  },
};

export const errors = {
  purchaseCancelled: 'You canceled the purchase. Nothing was charged.',
  purchaseRefused:
    'The store declined the payment. Nothing was charged. Check your payment method and try again.',
  purchasePending:
    'Your payment is waiting for approval. Your plan starts as soon as the store confirms it.',
  purchaseUnconfirmed:
    'Your payment went through, but we couldn’t start your plan yet. It starts when Akoma next connects. You won’t be charged twice.',
  purchaseNotVerified: 'The store couldn’t confirm that purchase. Nothing was changed.',
  purchaseOfAnother:
    'This store account’s plan belongs to another Akoma account and can’t be moved. Sign in to that account, or use a different store account.',
  purchaseForfeited:
    'That plan was forfeited when its account was deleted, so it can’t be restored. Cancel it in the store to stop its payments.',
  planElsewhere:
    'You already have a plan through a different store account. Change it there, so that you never pay for two.',
  nothingToRestore: 'This store account has no active Akoma plan to restore.',
  nothingOnSale: 'The store has no plans on sale right now. Please try again later.',
  storeUnreachable: 'We can’t reach the store right now. Please try again.',
};

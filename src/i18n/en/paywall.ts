export const paywall = {
  title: 'Sijil Pro',
  subtitle: 'Everything about every vehicle you own',
  reason: {
    vehicleLimit: 'The free plan holds 2 vehicles',
    analytics: 'See what your vehicles cost over time',
    export: 'Take your records to any spreadsheet',
    photos: 'Keep photos and receipts with your records',
  },
  benefit: {
    vehicleLimit: 'Unlimited vehicles',
    analytics: 'Cost and consumption charts',
    photos: 'Vehicle and receipt photos',
    export: 'CSV export',
  },
  choosePlan: 'Choose a plan',
  period: { year: 'Yearly', month: 'Monthly' },
  savings: 'Save {{percent}}%',
  buy: { year: 'Buy yearly', month: 'Buy monthly' },
  renewal: {
    unknown: 'Renews automatically until you cancel in the store.',
    year: 'Renews each year at {{price}} until you cancel in the store.',
    month: 'Renews each month at {{price}} until you cancel in the store.',
  },
  restore: 'Restore',
  restoring: 'Restoring…',
  terms: 'Terms',
  privacy: 'Privacy',
  linkFailed: 'That page couldn’t be opened',

  offline: {
    title: 'You’re offline',
    message: 'Connect to the internet to see prices, buy or restore.',
    unconfirmed:
      'Connect to the internet to confirm your Pro plan. You don’t need to buy it again.',
  },
  unavailable: {
    title: 'The store isn’t available',
    message: 'Check that you’re signed in to your store account, then try again.',
  },
  outcome: {
    cancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
    pendingApproval: {
      title: 'Waiting for approval',
      message: 'Pro turns on by itself once the payment is approved. You can close this screen.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This store account has no Sijil Pro subscription.',
    },
    subscriptionEnded: {
      title: 'That subscription has ended',
      message: 'Choose a plan to get Pro back. All your records are still here.',
    },
    refused: {
      title: 'The purchase wasn’t confirmed',
      message: 'If you were charged, tap Restore to try again, or ask the store for a refund.',
    },
    ownedByOtherAccount: {
      title: 'Already used by another account',
      message: 'This subscription belongs to another Sijil account. Sign in to it to use Pro.',
    },
    storeFailed: {
      title: 'That didn’t go through',
      message: 'Try again in a moment. If you were charged, tap Restore.',
    },
  },
  verifying: {
    title: 'Verifying…',
    message: 'We’re confirming your purchase with the store.',
    delayed:
      'This is taking longer than usual. Your purchase is safe: Sijil keeps trying, and picks up where it left off if you close it.',
  },
  success: {
    title: 'You’re on Pro',
    message: 'Thanks! Enjoy it on every device.',
    continue: 'Continue',
  },

  upgrade: 'Upgrade to Pro',
  locked: {
    vehicleLimit: 'Add more vehicles with Pro',
    analytics: 'Charts come with Pro',
    export: 'CSV export comes with Pro',
    photos: 'Photos come with Pro',
  },
  readOnly: {
    title: 'Read-only',
    message: 'The free plan lets you edit 2 vehicles. This one’s records are safe.',
  },
  plan: {
    free: 'Free plan',
    freeDescription: 'Pro adds unlimited vehicles, charts, photos and export',
    ended: 'Pro ended on {{date}}',
    refunded: 'Pro was refunded',
    paidUntil: 'Paid until {{date}}',
    paymentProblem: 'Payment failed. Update your payment method to keep Pro.',
    unconfirmed: 'Connect to the internet to confirm your plan',
    manage: 'Manage',
    upgrade: 'Upgrade',
  },
};

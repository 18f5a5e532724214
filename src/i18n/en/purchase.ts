export const purchase = {
  title: 'Remove ads',
  illustration: 'A camera on a tripod under the Milky Way at dusk',
  offer: {
    title: 'Just you and the sky',
    message: 'Remove every ad for good and support Duskarc.',
  },
  owned: {
    title: 'Ads are gone',
    message: 'Thank you for supporting Duskarc. Clear skies!',
    badge: 'Purchased',
  },
  benefits: {
    onePayment: {
      title: 'One payment',
      message: 'It is not a subscription. Nothing renews.',
    },
    freeTools: {
      title: 'All tools stay free',
      message: 'Every feature works with or without it.',
    },
    restorable: {
      title: 'Yours to keep',
      message: 'Restore it with the same store account.',
    },
  },
  loadingPrice: 'Getting the price…',
  buy: 'Remove ads for {{price}}',
  retry: 'Try again for {{price}}',
  purchasing: 'Waiting for the store…',
  pending: 'Payment pending',
  offline: 'Connect to buy.',
  offlineHint: 'You are offline. Every tool still works.',
  restore: 'Restore purchase',
  granted: 'Ads removed. Thank you!',
  restored: 'Purchase restored',
  storeUnavailable:
    'The store is not available. Check that you are signed in to it and that purchases are allowed.',
  notices: {
    pending:
      'The store has not confirmed your payment yet. Ads go once it does, so there is no need to wait here.',
    cancelled: 'Purchase cancelled. You were not charged.',
    refused:
      'The purchase did not go through. Check your connection and payment method, then try again.',
    timedOut:
      'The store did not answer in time. Try again: you cannot be charged twice.',
    nothingToRestore: 'Nothing to restore for this store account.',
    restoreFailed: 'Restoring did not finish. Check your store sign-in.',
    restoreOffline: 'Connect to restore your purchase.',
  },
  settings: {
    title: 'Purchase',
    hint: 'If you have already paid to remove ads',
    owned: 'Ads are removed on this device',
  },
} as const;

export const pro = {
  title: 'Pro',
  offer: 'Pay once, keep it for good',
  active: 'You have Pro',
  benefits: {
    noAds: 'No advertising',
    discover: 'Discover without uploading a route',
    future: 'Every future Pro feature',
  },
  price: (price: string): string => `${price}, one-time purchase`,
  buy: 'Buy Pro',
  restore: 'Restore',
  pending: 'Your payment is pending. Pro starts as soon as it is confirmed.',
  cancelled: 'Purchase cancelled. You were not charged.',
  restored: 'Pro is restored',
  nothingToRestore: 'No completed purchase was found',
  phoneOnly: 'Pro is sold in the phone app. Bought there, it counts here too.',
  test: {
    title: 'Test purchase',
    hint: 'Local mode: nothing is charged. Choose how it ends.',
    outcomes: { paid: 'Paid', pending: 'Pending', cancelled: 'Cancelled', failed: 'Failed' },
  },
};

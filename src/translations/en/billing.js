export const billing = {
  subtitle: 'For all your children',
  stores: { appStore: 'the App Store', playStore: 'Google Play' },
  status: {
    subscribed: 'You are subscribed. Everything is unlocked. Thank you!',
    expired:
      'Your subscription has ended. All progress is kept. If you have renewed, connect to the internet and tap Restore purchases.',
  },
  benefitsTitle: 'A subscription unlocks',
  benefits: {
    courses: 'The full K1 to K3 courses of all 21 games',
    practice: 'Every practice level and all 12 interview categories',
    words: 'Every flashcard, handwriting set and word game',
    stories: 'All the Dino stories, phonics lessons and Chinese stories',
  },
  freeTitle: 'Always free',
  free: 'The whole Nursery course, the first stage of every game, the play zone, level 1 of each subject, one interview category, two flashcard decks and the first stories.',
  planName: { P1Y: 'Dino Steps yearly', P1M: 'Dino Steps monthly' },
  price: { P1Y: '{{price}} a year', P1M: '{{price}} a month' },
  renewal:
    'Renews automatically at {{price}} until you cancel. You can cancel in {{storeName}} at any time, at least 24 hours before a renewal.',
  subscribe: 'Subscribe',
  restore: 'Restore purchases',
  manage: 'Manage or cancel',
  cancelSteps: {
    appStore: 'Settings, your name, Subscriptions',
    playStore: 'Google Play, Payments and subscriptions',
  },
  loading: 'Getting the prices…',
  plansFailed: 'The prices could not be loaded from the store.',
  busy: 'Waiting for {{storeName}}…',
  outcome: {
    offline: 'Connect to the internet to subscribe',
    failed: 'That did not go through. Please try again.',
    none: 'No subscription found',
    pending:
      'Waiting for approval. Everything unlocks as soon as the payment is approved.',
  },
  terms: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'Using Dino Steps',
        text: 'You may use the app with the children in your care, and print its worksheets and certificates for them. Please do not resell or redistribute its content. Parts supplied by others keep their own licences, listed under About and licences.',
      },
      {
        heading: 'Subscription',
        text: 'A subscription unlocks all content for every child profile, on the devices that use the same store account. The store shows the price and period before you confirm, and charges your store account.',
      },
      {
        heading: 'Renewal and cancelling',
        text: 'The subscription renews automatically for the same period unless you cancel at least 24 hours before it ends. Cancel in your store account; deleting the app does not cancel it. You keep access until the paid period ends, and your children’s progress is kept afterwards.',
      },
      {
        heading: 'Refunds',
        text: 'The store handles payments and refunds under its own terms. Nothing here limits your rights under Hong Kong law.',
      },
      {
        heading: 'What the app is not',
        text: 'The app supports learning and does not replace a teacher. Interview questions are practice material, not any school’s paper, and promise no admission. The voices are synthetic. The Education Bureau has not endorsed the app.',
      },
      {
        heading: 'Contact',
        text: 'Use the support contact on the app’s page in the store.',
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    sections: [
      {
        heading: 'We collect nothing',
        text: 'Dino Steps has no accounts, adverts, analytics or tracking, and no server. It does not use the camera, microphone, contacts or location.',
      },
      {
        heading: 'What stays on this device',
        text: 'Each child’s nickname, picture, class, progress, drawings and school words are stored on this device only. They are never sent to us. On an iPhone or iPad, your own device backup may include them.',
      },
      {
        heading: 'Purchases',
        text: 'The app asks the App Store or Google Play for prices and for the state of your subscription. With a purchase it passes a random identifier that says nothing about you or your child. The store handles payment under its own privacy policy.',
      },
      {
        heading: 'Printing and sharing',
        text: 'A certificate or worksheet leaves the device only when a grown-up chooses where to send it.',
      },
      {
        heading: 'Deleting',
        text: 'Delete a profile in the Parent area to remove everything about that child. Deleting the app removes all its data.',
      },
      {
        heading: 'Contact',
        text: 'For privacy questions, use the support contact on the app’s page in the store.',
      },
    ],
  },
};

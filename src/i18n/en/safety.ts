export const safety = {
  mainRules: 'Meet somewhere busy. Never send money before you have the item.',
  tips: 'Safety tips',
  onlyYouSeeThis: 'Only you see this.',
  minor: {
    title: 'Bring an adult.',
    message: 'Tell a parent or another adult about this trade, and don’t meet anyone alone.',
  },
  emergency: {
    title: 'Something feels wrong?',
    message: 'You can always walk away.',
    call: 'Call 112',
  },
  signals: {
    advance_payment: {
      title: 'Don’t send money before delivery.',
      message: 'Asking for a deposit is a common trick.',
    },
    iban: {
      title: 'You don’t need an IBAN here.',
      message: 'Any difference is paid in cash at the meeting.',
    },
    shipping: {
      title: 'Swap in person.',
      message: 'If you ship first, nothing may come back.',
    },
    external_link: {
      title: 'Be careful with links.',
      message: 'Denkas has no payment page, so never enter your card details.',
    },
    verification_code: {
      title: 'Never share a code.',
      message: 'It can open your account or approve a payment.',
    },
    private_location: {
      title: 'Meet somewhere busy instead.',
      message: 'Homes and quiet places aren’t safe for meeting a stranger.',
    },
    off_platform_contact: {
      title: 'Keep the chat here.',
      message: 'In another app we can’t warn you or check a complaint.',
    },
  },
  block: {
    title: 'Block {{name}}?',
    confirm: 'Block',
    done: 'You blocked {{name}}',
    effects: {
      items: 'You won’t see each other’s items, and pending requests between you end.',
      chats: 'Your chats become read-only and prices freeze.',
      meetings: 'Any meeting between you is cancelled.',
      privacy: 'We don’t tell them. You can unblock in Profile.',
    },
    cancelTrade: 'Cancel this trade too',
    cancelTradeHint: 'Your item becomes available again.',
  },
  blocked: {
    title: 'Blocked users',
    description: 'You and these people can’t see each other’s items or send messages.',
    since: 'Blocked on {{date}}',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage: 'If someone bothers you, block them from the menu of their item or your chat.',
    unblock: 'Unblock',
    confirm: 'Yes, unblock',
    unblockLabel: 'Unblock {{name}}',
    confirmTitle: 'Unblock {{name}}?',
    confirmMessage:
      'You’ll see each other’s items and can write in open chats again. Ended requests and cancelled meetings don’t come back.',
    done: 'You unblocked {{name}}',
  },
  guide: {
    title: 'Safety guide',
    headline: 'Two habits keep a trade safe',
    firstRule: 'Meet somewhere busy, in daylight',
    secondRule: 'No money before you have the item',
    places: {
      title: 'Where to meet',
      description: 'Look for people, staff and cameras.',
      avoid: 'Not at a home, in a car or in a car park.',
      avoidDetail: 'If the place changes at the last minute, pick another day.',
      bulky: 'Too big to carry? Meet outside the building in daylight, and bring someone along.',
    },
    steps: {
      title: 'What to check',
      description: 'Your meeting screen has a checklist for the item you’re getting.',
      tell: {
        title: 'Tell someone first',
        description: 'Share the place and time with a friend, and make your own way there.',
      },
      inspect: {
        title: 'Take your time',
        description: 'Switch it on, try it and compare it with the photos.',
      },
      locks: {
        title: 'Look for locks',
        description: 'Accounts must be signed out. For a phone, check the IMEI on e-Devlet.',
      },
      swap: {
        title: 'Swap at the same moment',
        description: 'Count any cash on the spot, then mark the trade completed.',
      },
    },
    tricks: {
      title: 'Common tricks',
      description: 'Scammers rush you. Honest traders wait.',
      deposit: {
        title: 'The deposit',
        quote: '“Others are asking too. Send 500 TL and I’ll hold it for you.”',
        advice: 'Matched items are already held for you. Pay nothing before the meeting.',
      },
      paymentRequest: {
        title: 'The bank’s “ödeme iste” request',
        quote: '“I’ve sent the difference. Just approve it in your bank app.”',
        advice: 'Approving sends your money to them. Receiving money never needs your approval.',
      },
      fakeReceipt: {
        title: 'The fake receipt',
        quote: '“Here’s the receipt. The transfer will show up soon.”',
        advice: 'Receipts and bank texts are easy to fake. Take the difference in cash.',
      },
      fakeLink: {
        title: 'The fake payment link',
        quote: '“Enter your card on this secure payment page to get your money.”',
        advice: 'Denkas has no payment page and never asks for your card. Don’t open the link.',
      },
      shipFirst: {
        title: 'The “ship first” trick',
        quote: '“I’m out of town. Send yours today and I’ll post mine tomorrow.”',
        advice: 'A parcel can’t be taken back, and theirs may be empty. Swap in person.',
      },
      codeTheft: {
        title: 'Code theft',
        quote: '“I sent you a code to check that you’re real. What is it?”',
        advice: 'That code opens your account or your bank. Nobody needs it, not even Denkas.',
      },
    },
    badge: {
      title: 'What the badge means',
      means: 'A moderator gave it, usually after five completed trades with no upheld complaint.',
      doesNotMean: 'It isn’t an identity check or a guarantee. The same rules still apply.',
    },
    help: {
      title: 'If you need help',
      complain: {
        title: 'Complain or block',
        description: 'Both are in the menu of every item and chat. We never say who complained.',
      },
      bank: {
        title: 'Sent money or a code?',
        description: 'Call your bank at once, keep the chat and go to the police.',
      },
    },
    responsibility:
      'Denkas matches you and keeps the record of your negotiation. It isn’t a party to trades, takes no payments and doesn’t inspect items.',
  },
};

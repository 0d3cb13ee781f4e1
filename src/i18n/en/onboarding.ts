export const onboarding = {
  otherLanguage: 'Türkçe',
  crash: {
    title: 'Something went wrong',
    message: 'Denkas couldn’t show this screen. Your items and chats are safe.',
    restart: 'Restart Denkas',
  },
  signIn: {
    title: 'Trade what you don’t use for what you will',
    phone: {
      tab: 'Phone',
      label: 'Mobile number',
      hint: 'We’ll send a 6-digit code. Your number stays private.',
    },
    email: {
      tab: 'E-mail',
      label: 'E-mail address',
      hint: 'We’ll send a 6-digit code. Your address stays private.',
    },
    sendCode: 'Send code',
    privacy: 'How we use your data: <a>Privacy notice</a>',
  },
  code: {
    title: 'Enter your code',
    sentTo: 'It works for 10 minutes. We sent it to\n<b>{{identifier}}</b>',
    label: 'Sign-in code',
    resend: 'Send a new code',
    resendIn: 'New code in {{time}}',
    lockoutTitle: 'Try again later',
    lockoutHint: 'Ask for a new code when the timer ends.',
    resent: 'We sent you a new code',
  },
  profile: {
    title: 'Tell us about you',
    name: 'Display name',
    nameHint: 'Other traders see this. Your first name is enough.',
    nameLength: 'Use {{min}} to {{max}} characters.',
    nameWithoutLetter: 'Use at least one letter or digit.',
    cityRequired: 'Choose the city where you’ll meet.',
    age: 'Age',
    ageHint: 'Only used for safety tips. Nobody else sees it.',
    ageRequired: 'Choose your age group.',
    adult: '18 or over',
    minor: 'Under 18',
  },
  rules: {
    title: 'Four rules for a safe trade',
    publicPlace: {
      title: 'Meet somewhere busy',
      description: 'A shopping centre, a metro entrance or a café, in daylight.',
    },
    noAdvancePayment: {
      title: 'No money before delivery',
      description: 'No deposit, no transfer. Pay any difference in cash at the meeting.',
    },
    inspection: {
      title: 'Check before you swap',
      description: 'Switch it on, try it, compare it with the photos.',
    },
    responsibility: {
      title: 'The trade is between you two',
      description: 'Denkas matches you and keeps the record. It takes no payments.',
    },
    involveAdult:
      'Tell a parent or another adult about your trades, and take them to every meeting.',
    accept: 'I accept the safety rules and the <a>terms</a>',
    acceptLabel: 'I accept the safety rules and the terms',
    start: 'Start trading',
  },
};

export const complaints = {
  complain: 'Complain',
  title: 'What’s wrong?',
  anonymous: 'We never tell them who complained.',
  reasons: {
    scam: 'Scam or a request for money',
    fake: 'Fake or misleading',
    abusive: 'Abuse or harassment',
    no_show: 'Didn’t come to the meeting',
    other: 'Something else',
  },
  chatAccess: 'A moderator will read this chat. We never say who complained.',
  placeholder: 'Tell us what happened',
  send: 'Send complaint',
  sent: 'We have your complaint',
  sentDetail: 'A moderator will look into it.',
};

export default {
  title: 'Chat',
  callPassenger: 'Call the passenger',
  readOnly: 'This trip has ended, so the chat is read-only.',
  progress: {
    atPickup: 'You’re at the pickup',
    onTheWay: 'On your way',
    toPickup: 'Pickup in {{duration}}',
    toDropOff: 'Drop-off in {{duration}}',
    ended: 'Trip ended',
  },
  quickReplies: {
    onMyWay: 'On my way',
    arrived: 'Arrived',
    inTraffic: 'In traffic',
    whereAreYou: 'Where are you?',
  },
  composer: {
    label: 'Message {{name}}',
    length: '{{length}} of {{limit}} characters',
    tooLong: 'Too long: {{length}} of {{limit}} characters',
    send: 'Send',
  },
  delivery: {
    sending: 'Sending…',
    sent: 'Sent',
    failed: 'Not sent',
    translation: 'Your passenger reads: “{{body}}”',
    unsent_one: 'Your message isn’t sent yet. We’ll keep trying.',
    unsent_other: '{{count}} messages aren’t sent yet. We’ll keep trying.',
  },
  empty: {
    title: 'No messages',
    open: 'Tap a quick reply to let your passenger know where you are.',
    disconnected: 'Any that came while you had no signal will show when you reconnect.',
    closed: 'Nothing was sent on this trip.',
  },
};

export default {
  title: 'Safety',
  callEmergency: 'Call emergency, {{phone}}',
  alarm: {
    send: 'Send silent alarm',
    sendHint: 'Tells dispatch that you need help',
    unsent: 'Alarm not sent yet',
    unsentHint: 'Your phone keeps trying. If you’re in danger, call emergency.',
    sent: 'Alarm sent at {{time}}',
    sentHint: 'No answer from dispatch yet. If you’re in danger, call emergency.',
    acknowledged: 'Dispatch saw your alarm at {{time}}',
    acknowledgedHint: 'If you’re in danger, call emergency too.',
  },
  position: {
    share: 'Share my position',
    shareHint: 'With your car and plate',
    message:
      'I’m driving my {{colour}} {{make}} {{model}}, plate {{plate}}. At {{time}} I was at {{lat}}, {{lng}}: {{url}}',
  },
};

export default {
  metres_one: '{{count}} metre',
  metres_other: '{{count}} metres',
  kilometres_one: '{{count, number}} kilometre',
  kilometres_other: '{{count, number}} kilometres',
  stretch: 'Continue for {{distance}}.',
  nextTurn: 'In {{distance}}: {{instruction}}.',
  followingTurn: 'Then: {{instruction}}.',
  rerouting: 'Finding a new route.',
  offRoute: 'You’re off the route, and there’s no signal to find a new one.',
  offer:
    'New ride. The fare is {{fare, number(useGrouping: false)}}. The pickup is {{distance}} away.',
  message: '{{name}} says: {{body}}',
  longMessage: '{{name}} sent you a long message.',
  cancelledByPassenger: '{{name}} cancelled the trip.',
  cancelledByDispatch: 'Dispatch cancelled the trip.',
};

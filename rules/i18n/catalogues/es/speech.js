export default {
  metres_one: '{{count}} metro',
  metres_many: '{{count}} de metros',
  metres_other: '{{count}} metros',
  kilometres_one: '{{count, number}} kilómetro',
  kilometres_many: '{{count, number}} de kilómetros',
  kilometres_other: '{{count, number}} kilómetros',
  stretch: 'Continúa por {{distance}}.',
  nextTurn: 'En {{distance}}: {{instruction}}.',
  followingTurn: 'Después: {{instruction}}.',
  rerouting: 'Recalculando la ruta.',
  offRoute: 'Saliste de la ruta y no hay señal para buscar otra.',
  offer:
    'Nuevo viaje. La tarifa es {{fare, number(useGrouping: false)}}. El origen está a {{distance}}.',
  message: '{{name}} dice: {{body}}',
  longMessage: '{{name}} te envió un mensaje largo.',
  cancelledByPassenger: '{{name}} canceló el viaje.',
  cancelledByDispatch: 'La central canceló el viaje.',
};

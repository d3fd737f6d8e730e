export default {
  title: 'Chat',
  callPassenger: 'Llamar al pasajero',
  readOnly: 'El viaje terminó, así que ya no puedes escribir en el chat.',
  progress: {
    atPickup: 'Estás en el origen',
    onTheWay: 'En camino',
    toPickup: 'Origen a {{duration}}',
    toDropOff: 'Destino a {{duration}}',
    ended: 'Viaje terminado',
  },
  quickReplies: {
    onMyWay: 'Voy en camino',
    arrived: 'Ya llegué',
    inTraffic: 'Hay mucho tráfico',
    whereAreYou: '¿Dónde estás?',
  },
  composer: {
    label: 'Mensaje para {{name}}',
    length: '{{length}} de {{limit}} caracteres',
    tooLong: 'Muy largo: {{length}} de {{limit}} caracteres',
    send: 'Enviar',
  },
  delivery: {
    sending: 'Enviando…',
    sent: 'Enviado',
    failed: 'No se envió',
    translation: 'El pasajero lee: “{{body}}”',
    unsent_one: 'Tu mensaje aún no se envió. Seguiremos intentando.',
    unsent_many: 'Hay {{count}} de mensajes sin enviar. Seguiremos intentando.',
    unsent_other: 'Hay {{count}} mensajes sin enviar. Seguiremos intentando.',
  },
  empty: {
    title: 'Sin mensajes',
    open: 'Toca una respuesta rápida para avisarle al pasajero dónde estás.',
    disconnected: 'Si llegó alguno mientras no tenías señal, lo verás cuando vuelva.',
    closed: 'No se envió nada en este viaje.',
  },
};

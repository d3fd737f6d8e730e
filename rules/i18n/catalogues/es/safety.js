export default {
  title: 'Seguridad',
  callEmergency: 'Llamar al {{phone}}',
  alarm: {
    send: 'Enviar alarma silenciosa',
    sendHint: 'Avisa a la central que necesitas ayuda',
    unsent: 'La alarma aún no se envió',
    unsentHint: 'Tu celular sigue intentando. Si estás en peligro, llama a emergencias.',
    sent: 'Alarma enviada a las {{time}}',
    sentHint: 'La central aún no responde. Si estás en peligro, llama a emergencias.',
    acknowledged: 'La central vio tu alarma a las {{time}}',
    acknowledgedHint: 'Si estás en peligro, llama también a emergencias.',
  },
  position: {
    share: 'Compartir mi ubicación',
    shareHint: 'Con tu auto y tu matrícula',
    message:
      'Estoy manejando mi {{make}} {{model}} de color {{colour}}, matrícula {{plate}}. A las {{time}} estaba en {{lat}}, {{lng}}: {{url}}',
  },
};

export default {
  title: 'Segurança',
  callEmergency: 'Ligar para o {{phone}}',
  alarm: {
    send: 'Enviar alarme silencioso',
    sendHint: 'Avisa a central que você precisa de ajuda',
    unsent: 'Alarme ainda não enviado',
    unsentHint: 'Seu celular continua tentando. Se estiver em perigo, ligue para a emergência.',
    sent: 'Alarme enviado às {{time}}',
    sentHint: 'A central ainda não respondeu. Se estiver em perigo, ligue para a emergência.',
    acknowledged: 'A central viu seu alarme às {{time}}',
    acknowledgedHint: 'Se estiver em perigo, ligue também para a emergência.',
  },
  position: {
    share: 'Compartilhar minha localização',
    shareHint: 'Com seu carro e sua placa',
    message:
      'Estou dirigindo meu {{make}} {{model}}, cor {{colour}}, placa {{plate}}. Às {{time}} eu estava em {{lat}}, {{lng}}: {{url}}',
  },
};

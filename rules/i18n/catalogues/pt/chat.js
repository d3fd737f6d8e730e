export default {
  title: 'Chat',
  callPassenger: 'Ligar para o passageiro',
  readOnly: 'A corrida terminou, então não dá mais para escrever no chat.',
  progress: {
    atPickup: 'Você está no embarque',
    onTheWay: 'A caminho',
    toPickup: 'Embarque: {{duration}}',
    toDropOff: 'Destino em {{duration}}',
    ended: 'Corrida encerrada',
  },
  quickReplies: {
    onMyWay: 'Estou a caminho',
    arrived: 'Cheguei',
    inTraffic: 'Peguei trânsito',
    whereAreYou: 'Onde você está?',
  },
  composer: {
    label: 'Mensagem para {{name}}',
    length: '{{length}} de {{limit}} caracteres',
    tooLong: 'Muito longa: {{length}} de {{limit}} caracteres',
    send: 'Enviar',
  },
  delivery: {
    sending: 'Enviando…',
    sent: 'Enviada',
    failed: 'Não enviada',
    translation: 'O passageiro lê: “{{body}}”',
    unsent_one: 'Sua mensagem ainda não foi enviada. Vamos continuar tentando.',
    unsent_zero: '{{count}} mensagens ainda não foram enviadas. Vamos continuar tentando.',
    unsent_many: '{{count}} de mensagens ainda não foram enviadas. Vamos continuar tentando.',
    unsent_other: '{{count}} mensagens ainda não foram enviadas. Vamos continuar tentando.',
  },
  empty: {
    title: 'Nenhuma mensagem',
    open: 'Toque em uma resposta rápida para avisar ao passageiro onde você está.',
    disconnected:
      'Se chegou alguma enquanto você estava sem sinal, ela aparece quando o sinal voltar.',
    closed: 'Nada foi enviado nesta corrida.',
  },
};

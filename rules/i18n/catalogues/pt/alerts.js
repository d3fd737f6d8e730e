export default {
  newOffer: 'Nova corrida · {{fare}}',
  offerUnconfirmed: 'Não deu tempo de confirmar essa corrida.',
  completeReminder: {
    title: 'O taxímetro continua rodando',
    body: 'Você chegou ao destino. Toque em Finalizar corrida se ela já acabou.',
  },
  trip: {
    cancelled: 'Você cancelou a corrida.',
    noShow: 'Registramos que o passageiro não apareceu. Isso não conta contra você.',
    noShowWithFee:
      'Registramos que o passageiro não apareceu. Você recebe {{amount}} nos seus ganhos.',
    problemReported: 'Relato enviado. A central vai responder em Notificações.',
    reportedUnpaid: 'Informada como não paga. A central vai responder em Notificações.',
    sentForReview: 'Enviada para análise. A central vai responder em Notificações.',
    reportQueued: 'Salvo. A central vai receber quando o sinal voltar.',
    extraAdded: 'Você somou {{amount}} à cobrança.',
  },
  lastRide: {
    enabled: 'Você vai ficar offline depois desta corrida.',
    disabled: 'Você vai continuar online depois desta corrida.',
    ended: 'Essa foi sua última corrida. Agora você está offline.',
  },
  storage: {
    full: 'Seu celular está sem espaço. Deixe o Flagfall aberto até enviar tudo.',
    damaged:
      'Parte do que estava salvo foi danificada. Confira sua última corrida e, se estiver errada, relate um problema.',
    missingFile: 'Não encontramos {{name}} neste celular. Adicione esse documento de novo.',
  },
  signOut: {
    deletionRequested: 'Recebemos seu pedido para excluir sua conta.',
    unsentAlarm: 'Seu alarme ainda não foi enviado. Tente de novo quando tiver sinal.',
    unsentTrip: 'Sua última corrida ainda não foi enviada. Tente de novo quando tiver sinal.',
  },
};

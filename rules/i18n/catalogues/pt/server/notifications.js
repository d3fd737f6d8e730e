export default {
  offer: {
    title: 'Oferta de corrida',
  },
  dispatchMessage: {
    title: 'Mensagem da central',
  },
  tripCancelled: {
    title: 'Corrida cancelada',
    byPassenger: 'O passageiro cancelou antes do embarque.',
    byDispatch: 'A central cancelou antes do embarque.',
  },
  tripCompleted: {
    title: 'A central finalizou a corrida',
    body: 'A tarifa até aquele momento já está nos seus ganhos.',
  },
  tripEdited: {
    title: 'A central alterou sua corrida',
    pickup: 'Novo embarque: {{address}}',
    dropOff: 'Novo destino: {{address}}',
    meteredDropOff: 'Novo destino: {{address}}. O taxímetro substitui a tarifa fixa.',
    note: 'Observação: {{note}}',
    noteRemoved: 'A observação foi removida.',
  },
  tripReviewed: {
    title: 'A central analisou sua corrida',
  },
  tripRated: {
    title: '{{name}} avaliou sua corrida',
    body_zero: '{{count}} estrelas · {{address}}',
    body_one: '{{count}} estrela · {{address}}',
    body_many: '{{count}} de estrelas · {{address}}',
    body_other: '{{count}} estrelas · {{address}}',
  },
  bill: {
    changed: 'A central corrigiu a cobrança de uma corrida',
    writtenOff: 'A central anulou a cobrança de uma corrida',
    booked: 'A central registrou a corrida que você fez',
    sameTotal: 'O total não mudou.',
  },
  tip: {
    title: '{{name}} deu {{amount}} de gorjeta',
    body: 'Já está no seu saldo, sem comissão.',
  },
  payment: {
    title: 'O passageiro pagou',
    toNetwork: 'A central recebeu {{amount}} e somou o valor ao seu saldo.',
    toDriver: 'A central registrou que você recebeu {{amount}} em dinheiro.',
  },
  entry: {
    adjustment: 'Ajuste de {{amount}} no seu saldo',
    bonus: 'Bônus de {{amount}}',
    bonusReversed: 'Bônus de {{amount}} estornado',
    body: 'Veja os detalhes no seu saldo.',
  },
  payout: {
    processing: {
      title: 'Saque a caminho',
      bank: 'Estamos enviando {{amount}} para sua conta {{account}}.',
      wallet: 'Estamos enviando {{amount}} para sua carteira {{account}}.',
    },
    paid: {
      title: 'Saque enviado',
      bank: 'Enviamos {{amount}} para sua conta {{account}}.',
      wallet: 'Enviamos {{amount}} para sua carteira {{account}}.',
    },
    failed: {
      title: 'O saque falhou',
      bank: 'Devolvemos {{amount}} ao seu saldo. Confira a conta {{account}} e tente de novo.',
      wallet: 'Devolvemos {{amount}} ao seu saldo. Confira a carteira {{account}} e tente de novo.',
    },
  },
  offline: {
    title: 'Você está offline',
    silentPhone: 'Ficamos 10 minutos sem sinal do seu celular. Fique online quando quiser.',
    invalidDocument:
      'Um dos seus documentos não é mais válido. Você poderá voltar a dirigir quando um novo for aprovado.',
    vehicleTaken:
      'Outro motorista ficou online com seu carro. Se foi engano, ligue para a central.',
  },
  status: {
    approved: 'Sua conta foi aprovada',
    approvedBody: 'Fique online quando quiser.',
    inReview: 'Sua conta está em análise',
    inReviewBody: 'Avisaremos quando terminar.',
    rejected: 'Cadastro não aprovado',
    suspended: 'Conta suspensa',
    contactSupport: 'Fale com o suporte para saber mais.',
  },
  documents: {
    passedReview: 'Passou na nossa análise.',
    renewalInReview: 'Estamos analisando o novo documento.',
    uploadRenewal: 'Envie o novo documento para continuar dirigindo.',
    licence: {
      approved: 'Habilitação aprovada',
      rejected: 'Envie de novo sua habilitação',
      expired: 'Sua habilitação venceu',
      expiresToday: 'Sua habilitação vence hoje',
      expiresTomorrow: 'Sua habilitação vence amanhã',
      expiresInDays_zero: 'Sua habilitação vence em {{count}} dias',
      expiresInDays_one: 'Sua habilitação vence em {{count}} dia',
      expiresInDays_many: 'Sua habilitação vence em {{count}} de dias',
      expiresInDays_other: 'Sua habilitação vence em {{count}} dias',
    },
    registration: {
      approved: 'Documento do veículo aprovado',
      rejected: 'Envie de novo o documento do veículo',
      expired: 'O documento do veículo venceu',
      expiresToday: 'O documento do veículo vence hoje',
      expiresTomorrow: 'O documento do veículo vence amanhã',
      expiresInDays_zero: 'O documento do veículo vence em {{count}} dias',
      expiresInDays_one: 'O documento do veículo vence em {{count}} dia',
      expiresInDays_many: 'O documento do veículo vence em {{count}} de dias',
      expiresInDays_other: 'O documento do veículo vence em {{count}} dias',
    },
    photo: {
      approved: 'Foto de perfil aprovada',
      rejected: 'Envie de novo sua foto de perfil',
      expired: 'Sua foto de perfil venceu',
      expiresToday: 'Sua foto de perfil vence hoje',
      expiresTomorrow: 'Sua foto de perfil vence amanhã',
      expiresInDays_zero: 'Sua foto de perfil vence em {{count}} dias',
      expiresInDays_one: 'Sua foto de perfil vence em {{count}} dia',
      expiresInDays_many: 'Sua foto de perfil vence em {{count}} de dias',
      expiresInDays_other: 'Sua foto de perfil vence em {{count}} dias',
    },
  },
  flags: {
    estimatedFare: 'Faltou sinal de GPS, então mais de 10% da tarifa é estimativa.',
    earlyEnd: 'A corrida tinha tarifa fixa, e o GPS não mostra que ela terminou no destino.',
    highFare: 'A tarifa passou do dobro da estimativa.',
    implausibleSpeed: 'Um carro não percorre essa distância no tempo da corrida.',
    mockedLocation: 'O celular indicou que as posições vieram de um app de localização simulada.',
    stageMismatch:
      'O horário ou o local de Cheguei, Iniciar corrida ou Finalizar corrida não bate com o GPS do carro.',
    uncertainTime:
      'O relógio do celular pode ter mudado, então a duração da corrida pode estar errada.',
    remoteStart: 'A corrida foi iniciada a mais de 500 m do embarque reservado, ou sem GPS.',
    unsafe: 'A corrida foi cancelada porque você não se sentiu em segurança.',
    amountMismatch: 'O celular mostrou {{shownAmount}}, e o valor registrado foi {{bookedAmount}}.',
    writtenOff: 'A tarifa foi anulada.',
    paid: 'A tarifa já foi paga.',
  },
};

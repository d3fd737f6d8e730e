export default {
  title: 'Perfil',
  submitForReview: 'Enviar para análise',
  status: {
    inReview: 'Em análise',
    approved: 'Conta aprovada',
    rejected: 'Conta não aprovada',
    suspended: 'Conta suspensa',
  },
  alerts: {
    title: 'Ajustes de alertas',
    offer: {
      title: 'Ofertas de corrida',
      subtitle: 'Tocar e vibrar',
    },
    message: {
      title: 'Mensagens',
      subtitle: 'Do seu passageiro',
    },
    tripUpdate: {
      title: 'Avisos da corrida',
      subtitle: 'Cancelamentos e notas',
    },
    document: {
      title: 'Documentos',
      subtitle: 'Análises e vencimentos',
    },
    payout: {
      title: 'Dinheiro',
      subtitle: 'Saques e mudanças no saldo',
    },
    permissionNeeded:
      'Permita as notificações para ouvir as ofertas com o Flagfall em segundo plano.',
    permissionDenied:
      'Seu celular bloqueia os alertas do Flagfall, então as ofertas só aparecem com o app aberto. Ative as notificações do Flagfall nos Ajustes.',
    explanation:
      'O que você desativar continua aparecendo no app, sem som. Sempre avisamos quando a central responde ou altera uma corrida, quando colocam você offline e quando sua conta é suspensa ou aprovada.',
  },
  deletion: {
    title: 'Excluir conta',
    settlement: 'A empresa tem 30 dias para acertar este saldo com você.',
    pendingPayout: 'Seu saque de {{amount}} ainda será enviado.',
    takeMoney: 'Saque seu dinheiro antes',
    start: 'Excluir minha conta',
    signedOut: {
      title: 'Você sai da conta na hora',
      subtitle:
        'Sua localização deixa de ser compartilhada, e os dados do app são apagados deste celular.',
    },
    erased: {
      title: 'Seus dados são apagados',
      subtitle: 'Celular, e-mail, documentos, rotas e chats são apagados após o acerto do saldo.',
    },
    kept: {
      title: 'Os valores ficam',
      subtitle: 'A empresa os guarda para a contabilidade, sem o seu nome.',
    },
    question: 'Excluir sua conta?',
    warning: 'Não dá para desfazer.',
    confirm: 'Excluir de vez',
    cancel: 'Manter minha conta',
  },
  navigation: {
    title: 'Navegação',
    voice: 'Voz',
    voiceHint: 'Manobras, ofertas, mensagens e cancelamentos',
    map: 'Mapa',
    mapHint: 'No automático, o mapa de dia aparece do nascer ao pôr do sol.',
    automatic: 'Automático',
    day: 'Dia',
    night: 'Noite',
    mapsApp: 'Seu app de mapas',
    mapsAppHint:
      'Ele abre pela seta amarela da corrida. O Flagfall deixa de falar as manobras até a próxima parada.',
  },
  password: {
    changed: 'Sua senha foi alterada.',
    change: 'Alterar senha',
    current: 'Senha atual',
    new: 'Nova senha',
  },
  details: {
    title: 'Dados pessoais',
    nameInReview: 'Seu novo nome está em análise.',
    saved: 'Seus dados foram salvos.',
    nameWarning: 'Um nome novo vai para análise, e você não poderá ficar online até a aprovação.',
    passwordHint: 'Necessária para fazer esta alteração.',
  },
  signOut: {
    title: 'Sair',
    question: 'Sair da conta?',
    message: 'Você vai ficar offline, e seus dados serão removidos deste celular.',
  },
  vehicle: {
    title: 'Veículo',
    renewalHint:
      'Renovar só o documento não deixa você offline. Se mudar algum dado, você volta para análise.',
    changeHint: 'Uma alteração vai para análise, e você não poderá ficar online até a aprovação.',
    inReview: 'Seu veículo está em análise.',
    renewalInReview: 'O novo documento do veículo está em análise.',
    missingRegistration: 'Adicione o documento deste veículo.',
  },
};

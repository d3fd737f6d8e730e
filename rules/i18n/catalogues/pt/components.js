export default {
  connection: {
    meterRunning: 'Sem sinal. O taxímetro continua rodando.',
    tripSaved: 'Sem sinal. Sua corrida está salva.',
    reconnecting: 'Sem sinal. Reconectando…',
    slowSync: 'Enviando. Salvo neste celular.',
    syncing: 'A enviar',
  },
  contacts: {
    confirmEmail: 'Confirme seu e-mail',
    confirmPhone: 'Confirme seu celular',
    emailWarning: 'Confirme seu e-mail para poder recuperar sua senha.',
    phoneWarning: 'Confirme seu celular para poder recuperar sua senha.',
    lockoutTitle: 'Não perca o acesso',
    lockoutMessage: 'Se esquecer a senha, você só poderá recuperá-la com um contato confirmado.',
  },
  crash: {
    startupTitle: 'O Flagfall não conseguiu abrir',
    startupMessage: 'Se isso continuar, reinicie o celular e libere espaço.',
    screenTitle: 'Esta tela parou de funcionar',
    screenMessage: 'Sua corrida e seus ganhos estão salvos, e o taxímetro continua rodando.',
  },
  links: {
    callFailed: 'Não foi possível ligar para {{phone}}.',
    mapsFailed: 'Não foi possível abrir um app de mapas.',
    pageFailed: 'Não foi possível abrir {{url}}.',
    sharingFailed: 'Não foi possível abrir o compartilhamento.',
    mapsApp: 'App de mapas',
    privacyPolicy: 'Política de privacidade',
  },
  loading: {
    failed: 'Não foi possível carregar',
    accountFailed: 'Não foi possível carregar sua conta',
    nextPageFailed: 'Não foi possível carregar mais.',
    outOfDate: 'Isto pode estar desatualizado.',
    updatedToday: 'Atualizado às {{time}}',
    updatedOnDate: 'Atualizado em {{date}} às {{time}}',
  },
  locationDisclosure: {
    title: 'O Flagfall precisa da sua localização',
    message:
      'Coletamos sua localização para enviar corridas próximas, mostrar aos passageiros onde você está e medir cada tarifa, mesmo com o app fechado ou fora de uso. Ela nunca é compartilhada quando você está offline.',
  },
  map: {
    noGps: 'Sem GPS. Veja se a localização está ativada.',
    recentre: 'Centralizar o mapa',
    position: 'Sua localização',
    pickup: 'Local de embarque',
    dropOff: 'Local de destino',
  },
  rating: {
    driver: 'Nota {{rating, number}}',
    stars: '{{rating, number}} de 5 estrelas',
  },
  unreadLabel_zero: '{{label}}, {{count}} não lidas',
  unreadLabel_one: '{{label}}, {{count}} não lida',
  unreadLabel_many: '{{label}}, {{count}} não lidas',
  unreadLabel_other: '{{label}}, {{count}} não lidas',
};

export default {
  greeting: 'Olá, {{name}}',
  profile: 'Perfil',
  menu: 'Menu',
  availability: {
    toggle: 'Online',
    online: 'Online',
    offline: 'Offline',
    goOnline: 'Fique online para receber corridas',
    searching: 'Buscando corridas',
    seeApplication: 'Ver meu cadastro',
  },
  blockers: {
    locationPermission: 'Sem ofertas até você permitir a localização',
    locationServices: 'Sem ofertas até você ativar a localização',
    documentInReview: 'As ofertas voltam quando seu novo documento for aprovado',
    invalidDocuments: 'Sem ofertas até seus documentos estarem em dia',
    connection: 'As ofertas voltam quando houver sinal',
    gps: 'Sem ofertas até o GPS voltar',
  },
  shift: {
    onlineDuration: 'Online há {{duration}}',
    today: 'hoje',
    todayWithAge: 'hoje · {{dataAge}}',
  },
  goal: {
    title: 'Meta diária',
    reached: 'Meta diária batida',
    progress: '{{earned}} de {{goal}}',
    set: 'Definir meta',
    question: 'Quanto você quer tirar por dia, já sem a comissão?',
    amount: 'Valor em {{currency}}',
    save: 'Salvar meta',
    remove: 'Remover meta',
  },
  warnings: {
    updateDocuments: 'Atualizar',
    locationWhileInUse:
      'Com o app fechado, as ofertas param. Permita a localização “o tempo todo”.',
    locationDenied: 'O Flagfall está sem sua localização exata, então você não recebe ofertas.',
    locationUndetermined: 'O Flagfall precisa da sua localização para enviar ofertas.',
    locationServicesDisabled: 'A localização está desativada neste celular.',
    locationRefused:
      'Não dá para ficar online sem localização. Permita a localização exata nos Ajustes.',
    closedApp:
      'Com o app fechado, as ofertas param. Você pode usar outros apps, mas não feche o Flagfall.',
    dismiss: 'OK',
  },
};

export default {
  introduction: 'As ofertas chegam quando você está online e tudo isto funciona.',
  appVersion: 'Versão do app',
  account: 'Conta',
  documents: {
    title: 'Documentos',
    valid: 'Aprovados e em dia',
    open: 'Abrir',
  },
  location: {
    title: 'Localização',
    always: 'Permitida o tempo todo',
    whileOpen: 'As ofertas param com o app fechado',
  },
  alerts: {
    title: 'Alertas de ofertas',
    notAllowed: 'Sem permissão',
    on: 'Ativados',
    off: 'Desativados',
    turnOn: 'Ativar',
  },
  gps: {
    noPosition: 'Ainda sem posição',
    lastPosition: 'Última posição há {{age}}',
    inaccurate: 'Sua posição está imprecisa demais para receber ofertas',
    locate: 'Localizar',
  },
  connection: {
    title: 'Conexão',
    connected: 'Em contato com a central',
    reconnect: 'Reconectar',
  },
  testAlert: {
    play: 'Testar um alerta',
    title: 'Alerta de teste',
    body: 'Os alertas do Flagfall chegam até você.',
  },
};

export default {
  close: 'Fechar o menu',
  profile: 'Perfil e ajustes',
  notifications: 'Notificações',
  documents: 'Documentos',
  payouts: 'Saques',
  readiness: 'Tudo pronto?',
  tabs: {
    home: 'Início',
    earnings: 'Ganhos',
    history: 'Histórico',
    performance: 'Desempenho',
  },
};

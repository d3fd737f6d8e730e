export default {
  close: 'Cerrar el menú',
  profile: 'Perfil y ajustes',
  notifications: 'Notificaciones',
  documents: 'Documentos',
  payouts: 'Retiros',
  readiness: '¿Todo listo?',
  tabs: {
    home: 'Inicio',
    earnings: 'Ganancias',
    history: 'Historial',
    performance: 'Desempeño',
  },
};

export default {
  markAllRead: 'Marcar leídas',
  unread: 'Sin leer',
  filter: 'Mostrar',
  updates: {
    label: 'Novedades',
    emptyTitle: 'Nada nuevo',
    emptyMessage: 'Aquí verás tus retiros, tus calificaciones y las novedades de tus documentos.',
  },
  offers: {
    label: 'Ofertas',
    emptyTitle: 'Aún no hay ofertas',
    emptyMessage: 'Aquí verás cada viaje que te ofrezcan y qué pasó con él.',
    accepted: 'Aceptada',
    declined: 'Rechazada',
    expired: 'Perdida',
    withdrawn: 'Retirada',
  },
};

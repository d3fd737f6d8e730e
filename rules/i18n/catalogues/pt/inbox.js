export default {
  markAllRead: 'Marcar lidas',
  unread: 'Não lida',
  filter: 'Mostrar',
  updates: {
    label: 'Novidades',
    emptyTitle: 'Nada de novo',
    emptyMessage: 'Saques, notas e novidades sobre seus documentos vão aparecer aqui.',
  },
  offers: {
    label: 'Ofertas',
    emptyTitle: 'Nenhuma oferta ainda',
    emptyMessage: 'Cada corrida oferecida a você vai aparecer aqui, com o que aconteceu com ela.',
    accepted: 'Aceita',
    declined: 'Recusada',
    expired: 'Perdida',
    withdrawn: 'Retirada',
  },
};

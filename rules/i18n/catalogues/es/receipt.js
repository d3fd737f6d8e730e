export default {
  title: 'Recibo',
  share: 'Compartir recibo',
  missing: {
    title: 'No hay recibo',
    message: 'Este viaje no tuvo cobro.',
  },
  defaultNetworkName: 'Flagfall {{city}}',
  number: 'Recibo {{number}} · {{date}}',
  total: 'Total ({{currency}})',
  stops: {
    cancelled: 'Viaje cancelado, {{time}}',
    pickup: 'Origen, {{time}}',
    dropOff: 'Destino, {{time}}',
    noAddress: 'Sin dirección registrada',
  },
  payment: {
    cash: 'Pagado en efectivo',
    cashAmount: '{{amount}} pagados en efectivo',
    writtenOff: 'Nada que pagar',
    online: 'Pagado en línea',
    paid: 'Pagado',
    onlineDue: 'A pagar en línea',
    cashDue: 'A pagar en efectivo',
    unpaid: 'Sin pagar',
  },
};

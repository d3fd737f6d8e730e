export default {
  title: 'Recibo',
  share: 'Compartilhar recibo',
  missing: {
    title: 'Sem recibo',
    message: 'Esta corrida não teve cobrança.',
  },
  defaultNetworkName: 'Flagfall {{city}}',
  number: 'Recibo {{number}} · {{date}}',
  total: 'Total ({{currency}})',
  stops: {
    cancelled: 'Embarque cancelado, {{time}}',
    pickup: 'Embarque, {{time}}',
    dropOff: 'Destino, {{time}}',
    noAddress: 'Sem endereço registrado',
  },
  payment: {
    cash: 'Pago em dinheiro',
    cashAmount: '{{amount}} pagos em dinheiro',
    writtenOff: 'Nada a pagar',
    online: 'Pago online',
    paid: 'Pago',
    onlineDue: 'A pagar online',
    cashDue: 'A pagar em dinheiro',
    unpaid: 'Não pago',
  },
};

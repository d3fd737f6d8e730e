export default {
  period: {
    label: 'Período',
    day: {
      previous: 'Día anterior',
      next: 'Día siguiente',
      loadFailed: 'No pudimos cargar este día.',
    },
    week: {
      previous: 'Semana anterior',
      next: 'Semana siguiente',
      loadFailed: 'No pudimos cargar esta semana.',
    },
    month: {
      previous: 'Mes anterior',
      next: 'Mes siguiente',
      loadFailed: 'No pudimos cargar este mes.',
    },
  },
  chart: 'Ganancias por día',
  totals: {
    commission: 'descontando {{amount}} de comisión',
    commissionReturned: 'con {{amount}} de comisión devuelta',
    bonuses: 'con {{amount}} en bonos',
    bonusesReversed: 'con {{amount}} en bonos descontados',
  },
  figures: {
    fares: 'Tarifas',
    commission: 'Comisión',
    fees: 'Esperas y cancelaciones',
    tips: 'Propinas',
    bonuses: 'Bonos',
    trips_one: 'Viaje',
    trips_many: 'Viajes',
    trips_other: 'Viajes',
    online: 'En línea',
    perHour: 'Por hora',
  },
  balance: {
    title: 'Saldo',
    owed: 'Debes',
    payable: 'Saldo para retirar',
    cashHint: 'El efectivo ya es tuyo: aquí solo cuenta su comisión.',
    empty: {
      title: 'Aún no hay movimientos',
      message: 'Aquí verás cada viaje, bono y retiro.',
    },
  },
  transaction: {
    unpaid: 'Viaje sin pagar',
    paidLate: 'Viaje pagado después',
    corrected: 'Cobro corregido',
    cashCommission: 'Efectivo · comisión',
    openTrip: 'Ver el viaje',
    balanceChange: 'Cambio en el saldo',
  },
  debt: {
    cashCommission: 'Comisión de viajes en efectivo',
    unpaidCommission: 'Comisión de viajes sin pagar',
    correction: 'Cobros que rebajó la central',
    bonus: 'Bonos descontados',
    adjustment: 'Ajustes de la central',
    earlier: 'De tu saldo anterior',
    loadFailed: 'No pudimos cargar el detalle de lo que debes.',
    explanation:
      'Se descuenta de los viajes pagados en línea. Para pagarlo ahora o reclamar, habla con la central.',
    callDispatch: 'Llamar a la central',
  },
  statement: {
    share: 'Enviar estado de cuenta',
    year: 'Estado de cuenta de {{year}}',
    yearHint: 'Con kilómetros, para tus impuestos',
  },
};

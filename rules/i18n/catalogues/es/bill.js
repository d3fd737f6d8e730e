export default {
  fare: {
    total: 'Tarifa',
    estimated: 'Tarifa estimada',
    fixed: 'Tarifa fija',
    base: 'Bajada de bandera',
    baseWithTariff: 'Bajada de bandera · {{tariffName}}',
    rounding: 'Redondeo',
    minimum: 'Ajuste a la tarifa mínima',
    writtenOff: 'Anulada por la central',
    corrected: 'Corregida por la central',
  },
  waiting: 'Espera',
  waitingMinutes: 'Espera cobrada, {{minutes}} min × {{rate}}',
  cancellationFee: 'Cargo por cancelación',
  tip: 'Propina',
  commission: 'Comisión, {{commissionPercent, number}}%',
  commissionOnFare: 'Comisión, {{commissionPercent, number}}% de la tarifa',
  passengerTotal: 'El pasajero paga',
  earnings: 'Tú ganas',
  earningsIfPaid: 'Ganas si se paga',
  changedByDispatch: 'Cambio de la central',
  estimatedNote: 'Faltó el GPS en parte de este viaje, así que la tarifa es estimada.',
  unbookedFareNote:
    'La central finalizó este viaje antes que tú. Tu taxímetro marcó {{amount}}, y la diferencia se envió a la central para su revisión.',
  extras: {
    toll: 'Peaje',
    tollCost: 'Peaje que pagaste',
    parking: 'Estacionamiento',
    parkingCost: 'Estacionamiento que pagaste',
    other: 'Otros gastos',
    otherCost: 'Otros gastos que pagaste',
  },
  settlement: {
    none: 'Este viaje no cambia tu saldo.',
    credit: 'Se suman {{amount}} a tu saldo.',
    unpaid:
      'Se descuentan {{amount}} de tu saldo por comisión, salvo que la central anule la tarifa.',
    commission:
      'Te quedas con el efectivo, así que la comisión de {{amount}} se descuenta de tu saldo.',
    cash: 'Te quedas con {{cash}} en efectivo, así que se descuentan {{amount}} de tu saldo.',
  },
};

export default {
  offer: {
    title: 'Oferta de viaje',
  },
  dispatchMessage: {
    title: 'Mensaje de la central',
  },
  tripCancelled: {
    title: 'Viaje cancelado',
    byPassenger: 'El pasajero canceló antes de subir.',
    byDispatch: 'La central canceló antes de que subiera el pasajero.',
  },
  tripCompleted: {
    title: 'La central finalizó el viaje',
    body: 'La tarifa hasta ese momento ya está en tus ganancias.',
  },
  tripEdited: {
    title: 'La central cambió tu viaje',
    pickup: 'Nuevo origen: {{address}}',
    dropOff: 'Nuevo destino: {{address}}',
    meteredDropOff: 'Nuevo destino: {{address}}. El taxímetro reemplaza la tarifa fija.',
    note: 'Nota: {{note}}',
    noteRemoved: 'Se quitó la nota.',
  },
  tripReviewed: {
    title: 'La central revisó tu viaje',
  },
  tripRated: {
    title: '{{name}} calificó tu viaje',
    body_one: '{{count}} estrella · {{address}}',
    body_many: '{{count}} de estrellas · {{address}}',
    body_other: '{{count}} estrellas · {{address}}',
  },
  bill: {
    changed: 'La central corrigió el cobro de un viaje',
    writtenOff: 'La central anuló el cobro de un viaje',
    booked: 'La central registró el viaje que hiciste',
    sameTotal: 'El total no cambia.',
  },
  tip: {
    title: '{{name}} te dejó {{amount}} de propina',
    body: 'Ya está en tu saldo, sin comisión.',
  },
  payment: {
    title: 'El pasajero ya pagó',
    toNetwork: 'La central recibió {{amount}} y sumó ese monto a tu saldo.',
    toDriver: 'La central registró que recibiste {{amount}} en efectivo.',
  },
  entry: {
    adjustment: 'Ajuste de {{amount}} en tu saldo',
    bonus: 'Bono de {{amount}}',
    bonusReversed: 'Se descontó un bono de {{amount}}',
    body: 'Mira el detalle en tu saldo.',
  },
  payout: {
    processing: {
      title: 'Retiro en camino',
      bank: 'Estamos enviando {{amount}} a tu cuenta {{account}}.',
      wallet: 'Estamos enviando {{amount}} a tu billetera {{account}}.',
    },
    paid: {
      title: 'Retiro enviado',
      bank: 'Enviamos {{amount}} a tu cuenta {{account}}.',
      wallet: 'Enviamos {{amount}} a tu billetera {{account}}.',
    },
    failed: {
      title: 'El retiro falló',
      bank: 'Devolvimos {{amount}} a tu saldo. Revisa la cuenta {{account}} e inténtalo de nuevo.',
      wallet:
        'Devolvimos {{amount}} a tu saldo. Revisa la billetera {{account}} e inténtalo de nuevo.',
    },
  },
  offline: {
    title: 'Estás fuera de línea',
    silentPhone: 'No recibimos señal de tu celular por 10 minutos. Conéctate cuando quieras.',
    invalidDocument:
      'Uno de tus documentos ya no es válido. Podrás volver a manejar cuando se apruebe uno nuevo.',
    vehicleTaken: 'Otro conductor se conectó con tu auto. Si es un error, llama a la central.',
  },
  status: {
    approved: 'Tu cuenta está aprobada',
    approvedBody: 'Conéctate cuando quieras.',
    inReview: 'Tu cuenta está en revisión',
    inReviewBody: 'Te avisaremos cuando terminemos.',
    rejected: 'Solicitud no aprobada',
    suspended: 'Cuenta suspendida',
    contactSupport: 'Habla con soporte para saber más.',
  },
  documents: {
    passedReview: 'Pasó nuestra revisión.',
    renewalInReview: 'Estamos revisando el documento nuevo.',
    uploadRenewal: 'Sube el documento nuevo para seguir manejando.',
    licence: {
      approved: 'Licencia aprobada',
      rejected: 'Vuelve a enviar tu licencia',
      expired: 'Tu licencia venció',
      expiresToday: 'Tu licencia vence hoy',
      expiresTomorrow: 'Tu licencia vence mañana',
      expiresInDays_one: 'Tu licencia vence en {{count}} día',
      expiresInDays_many: 'Tu licencia vence en {{count}} de días',
      expiresInDays_other: 'Tu licencia vence en {{count}} días',
    },
    registration: {
      approved: 'Documento del vehículo aprobado',
      rejected: 'Vuelve a enviar el documento del vehículo',
      expired: 'El documento del vehículo venció',
      expiresToday: 'El documento del vehículo vence hoy',
      expiresTomorrow: 'El documento del vehículo vence mañana',
      expiresInDays_one: 'El documento del vehículo vence en {{count}} día',
      expiresInDays_many: 'El documento del vehículo vence en {{count}} de días',
      expiresInDays_other: 'El documento del vehículo vence en {{count}} días',
    },
    photo: {
      approved: 'Foto de perfil aprobada',
      rejected: 'Vuelve a enviar tu foto de perfil',
      expired: 'Tu foto de perfil venció',
      expiresToday: 'Tu foto de perfil vence hoy',
      expiresTomorrow: 'Tu foto de perfil vence mañana',
      expiresInDays_one: 'Tu foto de perfil vence en {{count}} día',
      expiresInDays_many: 'Tu foto de perfil vence en {{count}} de días',
      expiresInDays_other: 'Tu foto de perfil vence en {{count}} días',
    },
  },
  flags: {
    estimatedFare: 'Faltó señal de GPS, así que más del 10% de la tarifa es estimado.',
    earlyEnd: 'El viaje tenía tarifa fija y el GPS no muestra que haya terminado en el destino.',
    highFare: 'La tarifa es más del doble de lo estimado.',
    implausibleSpeed: 'Un auto no recorre esa distancia en lo que duró el viaje.',
    mockedLocation:
      'El celular indicó que sus ubicaciones venían de una app de ubicación simulada.',
    stageMismatch:
      'La hora o el lugar de Llegué, Iniciar viaje o Finalizar viaje no coincide con el GPS del auto.',
    uncertainTime:
      'Puede que la hora del celular haya cambiado y que la duración del viaje esté mal.',
    remoteStart: 'El viaje se inició a más de 500 m del origen reservado, o sin GPS.',
    unsafe: 'El viaje se canceló porque sentiste que no era seguro.',
    amountMismatch: 'El celular mostró {{shownAmount}} y se registró {{bookedAmount}}.',
    writtenOff: 'La tarifa se anuló.',
    paid: 'La tarifa ya se pagó.',
  },
};

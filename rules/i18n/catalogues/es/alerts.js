export default {
  newOffer: 'Nuevo viaje · {{fare}}',
  offerUnconfirmed: 'No pudimos confirmar ese viaje a tiempo.',
  completeReminder: {
    title: 'El taxímetro sigue contando',
    body: 'Llegaste al destino. Toca Finalizar viaje si ya terminó.',
  },
  trip: {
    cancelled: 'Cancelaste el viaje.',
    noShow: 'Registramos que no se presentó. No cuenta en tu contra.',
    noShowWithFee: 'Registramos que no se presentó. Sumas {{amount}} a tus ganancias.',
    problemReported: 'Reporte enviado. La central te responderá en Notificaciones.',
    reportedUnpaid: 'Reportado como sin pagar. La central te responderá en Notificaciones.',
    sentForReview: 'Enviado a revisión. La central te responderá en Notificaciones.',
    reportQueued: 'Guardado. La central lo recibirá cuando vuelva la señal.',
    extraAdded: 'Sumaste {{amount}} al cobro.',
  },
  lastRide: {
    enabled: 'Te desconectarás después de este viaje.',
    disabled: 'Seguirás en línea después de este viaje.',
    ended: 'Ese fue tu último viaje. Ya estás fuera de línea.',
  },
  storage: {
    full: 'Tu celular no tiene espacio. No cierres Flagfall hasta que se envíe todo.',
    damaged:
      'Se dañó parte de lo que tenías guardado. Revisa tu último viaje y, si está mal, reporta un problema.',
    missingFile: 'No encontramos {{name}} en este celular. Agrega ese documento de nuevo.',
  },
  signOut: {
    deletionRequested: 'Recibimos tu solicitud para eliminar tu cuenta.',
    unsentAlarm: 'Tu alarma aún no se envió. Inténtalo de nuevo cuando tengas señal.',
    unsentTrip: 'Tu último viaje aún no se envió. Inténtalo de nuevo cuando tengas señal.',
  },
};

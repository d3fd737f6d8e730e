export default {
  title: 'Perfil',
  submitForReview: 'Enviar a revisión',
  status: {
    inReview: 'En revisión',
    approved: 'Cuenta aprobada',
    rejected: 'Cuenta no aprobada',
    suspended: 'Cuenta suspendida',
  },
  alerts: {
    title: 'Ajustes de alertas',
    offer: {
      title: 'Ofertas de viaje',
      subtitle: 'Sonido y vibración',
    },
    message: {
      title: 'Mensajes',
      subtitle: 'De tu pasajero',
    },
    tripUpdate: {
      title: 'Novedades del viaje',
      subtitle: 'Cancelaciones y calificaciones',
    },
    document: {
      title: 'Documentos',
      subtitle: 'Revisiones y vencimientos',
    },
    payout: {
      title: 'Dinero',
      subtitle: 'Retiros y cambios de saldo',
    },
    permissionNeeded:
      'Permite las notificaciones para oír las ofertas con Flagfall en segundo plano.',
    permissionDenied:
      'Tu celular bloquea las alertas de Flagfall, así que solo verás ofertas con la app abierta. Activa las notificaciones de Flagfall en Ajustes.',
    explanation:
      'Lo que desactives se sigue viendo en la app, sin sonido. Siempre te avisamos cuando la central te responde o cambia un viaje, cuando te desconectan y cuando suspenden o aprueban tu cuenta.',
  },
  deletion: {
    title: 'Eliminar cuenta',
    settlement: 'La empresa tiene 30 días para liquidar este saldo contigo.',
    pendingPayout: 'Tu retiro de {{amount}} se enviará igual.',
    takeMoney: 'Primero retira tu dinero',
    start: 'Eliminar mi cuenta',
    signedOut: {
      title: 'Tu sesión se cierra enseguida',
      subtitle: 'Dejas de compartir tu ubicación y se borran los datos de la app en este celular.',
    },
    erased: {
      title: 'Tus datos se borran',
      subtitle: 'Celular, correo, documentos, rutas y chats se borran al liquidar tu saldo.',
    },
    kept: {
      title: 'Los montos quedan',
      subtitle: 'La empresa los guarda para su contabilidad, sin tu nombre.',
    },
    question: '¿Eliminar tu cuenta?',
    warning: 'No se puede deshacer.',
    confirm: 'Eliminar para siempre',
    cancel: 'Conservar mi cuenta',
  },
  navigation: {
    title: 'Navegación',
    voice: 'Voz',
    voiceHint: 'Giros, ofertas, mensajes y cancelaciones',
    map: 'Mapa',
    mapHint: 'En automático, ves el mapa de día desde el amanecer hasta el atardecer.',
    automatic: 'Automático',
    day: 'Día',
    night: 'Noche',
    mapsApp: 'Tu app de mapas',
    mapsAppHint:
      'Se abre con la flecha amarilla del viaje. Flagfall deja de anunciar los giros hasta que llegues.',
  },
  password: {
    changed: 'Tu contraseña se cambió.',
    change: 'Cambiar contraseña',
    current: 'Contraseña actual',
    new: 'Contraseña nueva',
  },
  details: {
    title: 'Datos personales',
    nameInReview: 'Tu nuevo nombre está en revisión.',
    saved: 'Tus datos se guardaron.',
    nameWarning: 'Un nombre nuevo pasa a revisión, y no podrás conectarte hasta que se apruebe.',
    passwordHint: 'La necesitas para hacer este cambio.',
  },
  signOut: {
    title: 'Cerrar sesión',
    question: '¿Cerrar sesión?',
    message: 'Quedarás fuera de línea y tus datos se borrarán de este celular.',
  },
  vehicle: {
    title: 'Vehículo',
    renewalHint:
      'Renovar solo el documento no te desconecta. Si cambias un dato, vuelves a revisión.',
    changeHint: 'Un cambio pasa a revisión, y no podrás conectarte hasta que se apruebe.',
    inReview: 'Tu vehículo está en revisión.',
    renewalInReview: 'El nuevo documento del vehículo está en revisión.',
    missingRegistration: 'Agrega el documento de este vehículo.',
  },
};

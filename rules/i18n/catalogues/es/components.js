export default {
  connection: {
    meterRunning: 'Sin señal. El taxímetro sigue contando.',
    tripSaved: 'Sin señal. Tu viaje está guardado.',
    reconnecting: 'Sin señal. Reconectando…',
    slowSync: 'Enviando. Guardado en este celular.',
    syncing: 'Por enviar',
  },
  contacts: {
    confirmEmail: 'Confirma tu correo',
    confirmPhone: 'Confirma tu celular',
    emailWarning: 'Confirma tu correo para poder recuperar tu contraseña.',
    phoneWarning: 'Confirma tu celular para poder recuperar tu contraseña.',
    lockoutTitle: 'No pierdas el acceso',
    lockoutMessage: 'Si olvidas tu contraseña, solo podrás recuperarla con un contacto confirmado.',
  },
  crash: {
    startupTitle: 'Flagfall no pudo abrirse',
    startupMessage: 'Si sigue pasando, reinicia el celular y libera espacio.',
    screenTitle: 'Esta pantalla dejó de funcionar',
    screenMessage: 'Tu viaje y tus ganancias están a salvo, y el taxímetro sigue contando.',
  },
  links: {
    callFailed: 'No pudimos llamar al {{phone}}.',
    mapsFailed: 'No pudimos abrir una app de mapas.',
    pageFailed: 'No pudimos abrir {{url}}.',
    sharingFailed: 'No pudimos abrir el menú para compartir.',
    mapsApp: 'App de mapas',
    privacyPolicy: 'Política de privacidad',
  },
  loading: {
    failed: 'No pudimos cargar esto',
    accountFailed: 'No pudimos cargar tu cuenta',
    nextPageFailed: 'No pudimos cargar más.',
    outOfDate: 'Puede que esto no esté al día.',
    updatedToday: 'Actualizado a las {{time}}',
    updatedOnDate: 'Actualizado el {{date}} a las {{time}}',
  },
  locationDisclosure: {
    title: 'Flagfall necesita tu ubicación',
    message:
      'Recopilamos tu ubicación para enviarte viajes cercanos, mostrar a los pasajeros dónde estás y medir cada tarifa, incluso con la app cerrada o sin usar. Nunca se comparte cuando no estás en línea.',
  },
  map: {
    noGps: 'Sin GPS. Revisa que la ubicación esté activada.',
    recentre: 'Centrar el mapa',
    position: 'Tu ubicación',
    pickup: 'Punto de origen',
    dropOff: 'Punto de destino',
  },
  rating: {
    driver: 'Calificación: {{rating, number}}',
    stars: '{{rating, number}} de 5 estrellas',
  },
  unreadLabel_one: '{{label}}, {{count}} sin leer',
  unreadLabel_many: '{{label}}, {{count}} sin leer',
  unreadLabel_other: '{{label}}, {{count}} sin leer',
};

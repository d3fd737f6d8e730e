export default {
  greeting: 'Hola, {{name}}',
  profile: 'Perfil',
  menu: 'Menú',
  availability: {
    toggle: 'En línea',
    online: 'Estás en línea',
    offline: 'Fuera de línea',
    goOnline: 'Conéctate para recibir viajes',
    searching: 'Buscando viajes cerca',
    seeApplication: 'Ver mi solicitud',
  },
  blockers: {
    locationPermission: 'Sin ofertas hasta que permitas la ubicación',
    locationServices: 'Sin ofertas hasta que actives la ubicación',
    documentInReview: 'Tendrás ofertas cuando se apruebe tu nuevo documento',
    invalidDocuments: 'Sin ofertas hasta tener tus documentos al día',
    connection: 'Tendrás ofertas cuando vuelva la señal',
    gps: 'Sin ofertas hasta que vuelva el GPS',
  },
  shift: {
    onlineDuration: 'En línea desde hace {{duration}}',
    today: 'hoy',
    todayWithAge: 'hoy · {{dataAge}}',
  },
  goal: {
    title: 'Meta diaria',
    reached: 'Meta diaria cumplida',
    progress: '{{earned}} de {{goal}}',
    set: 'Fijar una meta',
    question: '¿Cuánto quieres que te quede por día, después de la comisión?',
    amount: 'Monto en {{currency}}',
    save: 'Guardar meta',
    remove: 'Quitar meta',
  },
  warnings: {
    updateDocuments: 'Actualizar',
    locationWhileInUse:
      'Con la app cerrada no llegan ofertas. Permite la ubicación “todo el tiempo”.',
    locationDenied: 'Flagfall no tiene tu ubicación precisa, así que no recibirás ofertas.',
    locationUndetermined: 'Flagfall necesita tu ubicación para enviarte ofertas.',
    locationServicesDisabled: 'La ubicación está desactivada en este celular.',
    locationRefused: 'No puedes conectarte sin ubicación. Permite la ubicación precisa en Ajustes.',
    closedApp:
      'Con la app cerrada no llegan ofertas. Puedes usar otras apps, pero no cierres Flagfall.',
    dismiss: 'OK',
  },
};

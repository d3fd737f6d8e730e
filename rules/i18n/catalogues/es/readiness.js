export default {
  introduction: 'Las ofertas te llegan cuando estás en línea y todo esto funciona.',
  appVersion: 'Versión de la app',
  account: 'Cuenta',
  documents: {
    title: 'Documentos',
    valid: 'Aprobados y vigentes',
    open: 'Abrir',
  },
  location: {
    title: 'Ubicación',
    always: 'Permitida todo el tiempo',
    whileOpen: 'Con la app cerrada no llegan ofertas',
  },
  alerts: {
    title: 'Alertas de ofertas',
    notAllowed: 'Sin permiso',
    on: 'Activadas',
    off: 'Desactivadas',
    turnOn: 'Activar',
  },
  gps: {
    noPosition: 'Aún sin posición',
    lastPosition: 'Última posición hace {{age}}',
    inaccurate: 'Tu posición es muy imprecisa para recibir ofertas',
    locate: 'Ubicarme',
  },
  connection: {
    title: 'Conexión',
    connected: 'Hay conexión con la central',
    reconnect: 'Reconectar',
  },
  testAlert: {
    play: 'Probar una alerta',
    title: 'Alerta de prueba',
    body: 'Las alertas de Flagfall te llegan bien.',
  },
};

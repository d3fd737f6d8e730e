export default {
  permissions: {
    location:
      'Flagfall te muestra en el mapa y, mientras estás en línea, comparte tu ubicación exacta con la central para enviarte viajes cercanos y medir las tarifas.',
    backgroundLocation:
      'Mientras estás en línea, Flagfall sigue compartiendo tu ubicación con la central aunque uses otras apps, para que las ofertas y el taxímetro no se detengan.',
    camera:
      'Flagfall usa la cámara para fotografiar tu licencia, el documento de tu vehículo y tu cara.',
    motion: 'Flagfall no usa tus datos de movimiento y funciona sin ellos.',
  },
  channels: {
    offers: 'Ofertas de viaje',
    updates: 'Mensajes y novedades',
  },
  tracking: {
    title: 'Estás en línea',
    body: 'Flagfall usa tu ubicación para las ofertas y el taxímetro.',
  },
};

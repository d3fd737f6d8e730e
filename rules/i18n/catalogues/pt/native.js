export default {
  permissions: {
    location:
      'O Flagfall mostra você no mapa e, enquanto você está online, compartilha sua localização exata com a central para enviar corridas próximas e medir as tarifas.',
    backgroundLocation:
      'Enquanto você está online, o Flagfall continua compartilhando sua localização com a central mesmo em outros apps, para que as ofertas e o taxímetro não parem.',
    camera:
      'O Flagfall usa a câmera para fotografar sua habilitação, o documento do veículo e seu rosto.',
    motion: 'O Flagfall não usa seus dados de movimento e funciona sem eles.',
  },
  channels: {
    offers: 'Ofertas de corrida',
    updates: 'Mensagens e avisos',
  },
  tracking: {
    title: 'Você está online',
    body: 'O Flagfall está usando sua localização para as ofertas e o taxímetro.',
  },
};

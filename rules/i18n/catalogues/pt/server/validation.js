export default {
  unknownCity: 'Não atendemos essa cidade.',
  nameNeedsPassword: 'Para mudar o nome, digite sua senha.',
  identifier: {
    incomplete: 'Digite o celular ou o e-mail completo.',
    ambiguous: 'Comece o número com + e o código do país.',
  },
  file: {
    missingLicence: 'Adicione sua habilitação.',
    missingRegistration: 'Adicione o documento do veículo.',
    missingPhoto: 'Adicione sua foto de perfil.',
    photoType: 'Sua foto precisa ser uma imagem JPEG ou PNG.',
    type: 'Esse arquivo não é JPEG, PNG nem PDF.',
    tooWide: 'Essa imagem é larga demais. Recorte só o documento ou tire uma foto.',
    pdfPassword: 'Esse PDF pede senha para abrir. Envie uma cópia sem senha ou uma foto.',
  },
};

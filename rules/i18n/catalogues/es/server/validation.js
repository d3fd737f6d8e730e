export default {
  unknownCity: 'No trabajamos en esa ciudad.',
  nameNeedsPassword: 'Para cambiar el nombre necesitas tu contraseña.',
  identifier: {
    incomplete: 'Ingresa el celular o el correo completo.',
    ambiguous: 'Empieza el número con + y el código del país.',
  },
  file: {
    missingLicence: 'Agrega tu licencia.',
    missingRegistration: 'Agrega el documento del vehículo.',
    missingPhoto: 'Agrega tu foto de perfil.',
    photoType: 'Tu foto debe ser una imagen JPEG o PNG.',
    type: 'Ese archivo no es JPEG, PNG ni PDF.',
    tooWide: 'Esa imagen es demasiado ancha. Recórtala al tamaño del documento o toma una foto.',
    pdfPassword: 'Ese PDF pide contraseña. Envía una copia sin contraseña o una foto.',
  },
};

export default {
  retryInSeconds: 'Demasiados intentos. Inténtalo de nuevo en {{seconds}} s.',
  retryInMinutes: 'Demasiados intentos. Inténtalo de nuevo en {{minutes}} min.',
  unreadableUpload: 'No pudimos leer lo que enviaste ({{cause}}).',
  wrongEmailCredentials: 'El correo y la contraseña no coinciden.',
  wrongPhoneCredentials: 'El número y la contraseña no coinciden.',
  contactInUse: 'Otra cuenta ya usa este dato.',
  phoneTaken: 'Este número ya tiene una cuenta. Inicia sesión.',
  emailTaken: 'Este correo ya tiene una cuenta. Inicia sesión.',
  chatFull: 'Este chat llegó a su límite de mensajes.',
  alreadyCancelled: 'Este viaje ya estaba cancelado. La central lo va a revisar.',
  alreadyPaid: 'Esta tarifa ya figuraba como pagada. La central la va a revisar.',
  alreadyCompleted: 'La central ya había finalizado este viaje y va a revisar la tarifa.',
};

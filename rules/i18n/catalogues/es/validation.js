export default {
  required: 'Este dato es obligatorio.',
  tooLong: 'Usa {{maxLength}} caracteres como máximo.',
  numberRange: 'Ingresa un número entre {{min}} y {{max}}.',
  account: {
    city: 'Elige una ciudad.',
    password: 'Ingresa tu contraseña.',
    shortPassword: 'Usa 8 caracteres o más.',
    identifier: 'Ingresa tu celular o tu correo.',
    code: 'Ingresa el código de 6 dígitos.',
    phone: 'Ingresa el número completo, con su código de área.',
    phoneLength: 'A ese número le faltan o le sobran dígitos.',
    email: 'Ingresa un correo como nombre@example.com.',
    fullName: 'Ingresa tu nombre completo.',
  },
  vehicle: {
    make: 'Ingresa la marca.',
    model: 'Ingresa el modelo.',
    year: 'Ingresa un año entre {{min}} y {{max}}.',
    colour: 'Ingresa el color.',
    plate: 'Usa de 4 a 12 letras y números.',
    seats: 'Ingresa de 2 a 8 pasajeros.',
  },
  payout: {
    holderName: 'Ingresa el nombre del titular.',
    kind: 'Elige banco o billetera.',
    account: 'Ingresa completo el número de cuenta o el ID de la billetera.',
    accountIsName: 'Ingresa el número o el ID de la cuenta, no un nombre.',
    accountCharacters:
      'Usa solo las letras, los números y los signos de la cuenta, sin tildes ni eñes.',
    iban: 'Este IBAN tiene un error. Revisa cada carácter.',
  },
  trip: {
    pin: 'Ingresa el PIN de 4 dígitos.',
    cancelReason: 'Elige un motivo.',
    problem: 'Cuéntanos qué pasó.',
    destination: 'Escribe adónde va el pasajero.',
    message: 'Escribe un mensaje.',
  },
  amount: {
    whole: 'Ingresa un monto entero, como 2000.',
    positive: 'Ingresa un monto mayor que cero.',
    tooLarge: 'Ese monto es demasiado alto.',
    paid: 'Ingresa el monto que pagaste.',
    decimal: 'Ingresa un monto como {{example}}, sin signo ni separador de miles.',
    extrasLimit: 'Puedes agregar hasta {{amount}} más a este viaje.',
  },
  file: {
    empty: 'Ese archivo está vacío.',
    damaged: 'Ese archivo está dañado o incompleto. Elígelo de nuevo o toma una foto.',
    tooManyPixels:
      'Esa imagen tiene demasiados píxeles. El límite es de {{maxMegapixels}} megapíxeles.',
  },
};

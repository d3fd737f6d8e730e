export default {
  application: {
    correctDetails: 'Corrige tu nombre, celular o correo',
    correctVehicle: 'Corrige los datos de tu vehículo',
  },
  city: {
    label: 'Ciudad',
    chosen: 'Ciudad: {{city}}',
    notChosen: 'Ciudad: sin elegir',
    question: '¿Dónde vas a manejar?',
    list: 'Ciudades',
  },
  confirmContact: {
    phone: {
      title: 'Confirma tu celular',
      change: 'Cambiar mi número',
      confirmed: 'Tu celular está confirmado.',
    },
    email: {
      title: 'Confirma tu correo',
      change: 'Cambiar mi correo',
      confirmed: 'Tu correo está confirmado.',
    },
    instructions:
      'Ingresa el código de 6 dígitos que enviamos a {{contact}}. Después podrás usar ese contacto para iniciar sesión o recuperar tu contraseña.',
  },
  createAccount: 'Crear cuenta',
  closed: {
    title: 'El registro aún no está abierto',
    message: 'La empresa aún no abrió ninguna ciudad. Inténtalo más tarde.',
  },
  status: {
    lookAround: 'Explorar la app',
    resubmit: 'Pedir otra revisión',
    inReview: {
      title: 'Estamos revisando tus documentos',
      message: 'Te avisaremos en cuanto puedas manejar.',
    },
    rejected: {
      title: 'No pudimos aprobar tu cuenta',
      message: 'Corrige abajo tus documentos, tu nombre o tu vehículo, y volveremos a revisar.',
    },
    suspended: {
      title: 'Tu cuenta está suspendida',
      message: 'Por ahora no puedes manejar. En soporte te darán más información.',
    },
    oneRejected: 'Hay que reenviar un documento',
    twoRejected: 'Hay que reenviar dos documentos',
    allRejected: 'Hay que reenviar tus documentos',
    progress: '{{approvedCount}} de {{totalCount}} aprobados',
  },
  steps: {
    position: 'Paso {{stepNumber}} de {{stepCount}}',
    next: 'Siguiente',
    incomplete: 'Completa este paso para continuar.',
  },
  personal: {
    goToSignIn: 'Ir a iniciar sesión',
    title: 'Sobre ti',
    restored: 'Guardamos todo menos tu contraseña.',
    subtitle: 'Usa el nombre que figura en tu licencia.',
  },
  vehicle: {
    title: 'Tu vehículo',
    subtitle: 'Como figura en el documento del vehículo.',
  },
  documents: {
    title: 'Tus documentos',
    subtitle: 'JPEG, PNG o PDF, de hasta 10 MB.',
    privacy: 'Solo los ve el equipo de revisión.',
  },
  fields: {
    city: {
      missing: 'Elige la ciudad para continuar.',
      invalid: 'Revisa la ciudad para continuar.',
    },
    fullName: {
      missing: 'Ingresa el nombre para continuar.',
      invalid: 'Revisa el nombre para continuar.',
    },
    phone: {
      missing: 'Ingresa el número de celular para continuar.',
      invalid: 'Revisa el número de celular para continuar.',
    },
    email: {
      missing: 'Ingresa el correo para continuar.',
      invalid: 'Revisa el correo para continuar.',
    },
    password: {
      missing: 'Ingresa la contraseña para continuar.',
      invalid: 'Revisa la contraseña para continuar.',
    },
    make: {
      missing: 'Ingresa la marca para continuar.',
      invalid: 'Revisa la marca para continuar.',
    },
    model: {
      missing: 'Ingresa el modelo para continuar.',
      invalid: 'Revisa el modelo para continuar.',
    },
    year: {
      missing: 'Ingresa el año para continuar.',
      invalid: 'Revisa el año para continuar.',
    },
    colour: {
      missing: 'Ingresa el color para continuar.',
      invalid: 'Revisa el color para continuar.',
    },
    plate: {
      missing: 'Ingresa la matrícula para continuar.',
      invalid: 'Revisa la matrícula para continuar.',
    },
    seats: {
      missing: 'Ingresa la cantidad de pasajeros para continuar.',
      invalid: 'Revisa la cantidad de pasajeros para continuar.',
    },
    licence: {
      missing: 'Agrega la licencia para continuar.',
      invalid: 'Revisa la licencia para continuar.',
    },
    registration: {
      missing: 'Agrega el documento del vehículo para continuar.',
      invalid: 'Revisa el documento del vehículo para continuar.',
    },
    photo: {
      missing: 'Agrega la foto para continuar.',
      invalid: 'Revisa la foto para continuar.',
    },
  },
};

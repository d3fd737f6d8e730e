export default {
  code: {
    label: 'Código de un solo uso',
    resend: 'Reenviar código',
    resendIn: 'Reenviar código en {{time}}',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Todavía no se guardaron.',
    confirm: 'Descartar',
    keepEditing: 'Seguir editando',
  },
  password: {
    hint: '8 caracteres o más.',
    hide: 'Ocultar caracteres',
    show: 'Mostrar caracteres',
  },
  fullName: 'Nombre completo',
  phone: 'Celular',
  email: 'Correo',
  optionalEmail: 'Correo (opcional)',
  make: 'Marca',
  model: 'Modelo',
  year: 'Año',
  seats: 'Pasajeros',
  colour: 'Color',
  plate: 'Matrícula',
};

export default {
  code: {
    label: 'Código de uso único',
    resend: 'Reenviar código',
    resendIn: 'Reenviar código em {{time}}',
  },
  discard: {
    title: 'Descartar as alterações?',
    message: 'Elas ainda não foram salvas.',
    confirm: 'Descartar',
    keepEditing: 'Continuar editando',
  },
  password: {
    hint: '8 caracteres ou mais.',
    hide: 'Ocultar caracteres',
    show: 'Mostrar caracteres',
  },
  fullName: 'Nome completo',
  phone: 'Celular',
  email: 'E-mail',
  optionalEmail: 'E-mail (opcional)',
  make: 'Marca',
  model: 'Modelo',
  year: 'Ano',
  seats: 'Passageiros',
  colour: 'Cor',
  plate: 'Placa',
};

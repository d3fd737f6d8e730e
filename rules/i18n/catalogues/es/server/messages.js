export default {
  code: {
    subject: 'Tu código de Flagfall',
    signIn:
      '{{code}} es tu código de Flagfall para iniciar sesión. Sirve una sola vez y vence en 10 minutos. No lo compartas.',
    confirmContact:
      '{{code}} es tu código de Flagfall para confirmar este contacto. Sirve una sola vez y vence en 10 minutos. No lo compartas.',
  },
  unconfirmedContact: {
    subject: 'Inicio de sesión en Flagfall',
    text: 'Alguien pidió un código de Flagfall para este contacto, que aún no está confirmado. Inicia sesión con tu contraseña y confírmalo, o habla con tu empresa. Si no fuiste tú, ignora este mensaje.',
  },
  deletion: {
    title: 'Elimina tu cuenta',
    warning: 'Esto no se puede deshacer. No necesitas la app para hacerlo.',
    identifier: 'Celular o correo',
    submit: 'Eliminar mi cuenta',
    nextSteps: 'Qué pasa después',
    signOut: 'Se cierra tu sesión y no podrás volver a iniciarla.',
    erasedData:
      'Tus datos personales, vehículo, documentos, cuenta para cobrar, ubicaciones y chats se borran cuando se resuelvan tu saldo y los problemas reportados, o a los 30 días. Si hay un retiro en camino, primero se completa.',
    keptData:
      'La empresa guarda los horarios y montos de tus viajes, turnos y retiros para su contabilidad, sin tu nombre.',
    forgotPassword: '¿Olvidaste tu contraseña?',
    callNetwork: 'Llama a tu empresa y pide que eliminen tu cuenta.',
    received: 'Recibimos tu solicitud',
  },
};

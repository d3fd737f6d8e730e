export default {
  createAccount: 'Crear cuenta',
  signIn: 'Iniciar sesión',
  welcome: {
    title: 'Tus horarios.\nCada viaje cuenta.',
    pitch: 'Mira cuánto te queda antes de aceptar y termina cada viaje, con o sin señal.',
    language: 'Idioma: {{language}}',
  },
  password: {
    title: 'Hola de nuevo',
    subtitle: 'Inicia sesión para empezar tu turno.',
    identifier: 'Celular o correo',
    forgot: '¿Olvidaste tu contraseña?',
    or: 'o',
    emailCode: 'Recibir un código por correo',
    sendCode: 'Recibir un código',
    newHere: '¿Primera vez?',
  },
  code: {
    title: 'Ingresa tu código',
    resetTitle: 'Cambia tu contraseña',
    subtitle: 'Si {{identifier}} es un contacto confirmado, le enviamos un código de 6 dígitos.',
    newPassword: 'Contraseña nueva',
    saveAndSignIn: 'Guardar e iniciar sesión',
  },
  missingCode: {
    title: '¿No te llegó el código?',
    message:
      'Los códigos solo llegan a un celular o correo confirmado. Si nunca lo confirmaste, la empresa puede verificar tu identidad y confirmarlo por ti.',
    callSupport: 'Llamar a soporte en {{city}}',
  },
};

export default {
  createAccount: 'Criar conta',
  signIn: 'Entrar',
  welcome: {
    title: 'Seu horário.\nToda corrida conta.',
    pitch: 'Veja quanto fica com você antes de aceitar e termine toda corrida, com ou sem sinal.',
    language: 'Idioma: {{language}}',
  },
  password: {
    title: 'Olá de novo',
    subtitle: 'Entre para começar seu turno.',
    identifier: 'Celular ou e-mail',
    forgot: 'Esqueceu a senha?',
    or: 'ou',
    emailCode: 'Receber um código por e-mail',
    sendCode: 'Receber um código',
    newHere: 'Primeira vez?',
  },
  code: {
    title: 'Digite seu código',
    resetTitle: 'Redefina sua senha',
    subtitle: 'Se {{identifier}} for um contato confirmado, enviamos a ele um código de 6 dígitos.',
    newPassword: 'Nova senha',
    saveAndSignIn: 'Salvar e entrar',
  },
  missingCode: {
    title: 'Não recebeu o código?',
    message:
      'Os códigos só chegam a um celular ou e-mail confirmado. Se você nunca confirmou, a empresa pode verificar sua identidade e confirmar por você.',
    callSupport: 'Ligar para o suporte em {{city}}',
  },
};

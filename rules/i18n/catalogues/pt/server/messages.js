export default {
  code: {
    subject: 'Seu código do Flagfall',
    signIn:
      '{{code}} é seu código do Flagfall para entrar. Vale uma vez, por 10 minutos. Não passe para ninguém.',
    confirmContact:
      '{{code}} é seu código do Flagfall para confirmar este contato. Vale uma vez, por 10 minutos. Não passe para ninguém.',
  },
  unconfirmedContact: {
    subject: 'Acesso ao Flagfall',
    text: 'Alguém pediu um código do Flagfall para este contato, que ainda não foi confirmado. Entre com sua senha e confirme, ou fale com sua empresa. Se não foi você, ignore esta mensagem.',
  },
  deletion: {
    title: 'Exclua sua conta',
    warning: 'Não dá para desfazer. Você não precisa do app para isso.',
    identifier: 'Celular ou e-mail',
    submit: 'Excluir minha conta',
    nextSteps: 'O que acontece depois',
    signOut: 'Você sai da conta e não pode mais entrar.',
    erasedData:
      'Seus dados pessoais, veículo, documentos, conta de saque, localizações e chats são apagados quando o saldo e os problemas informados forem resolvidos, ou depois de 30 dias. Um saque a caminho é concluído antes.',
    keptData:
      'A empresa guarda os horários e valores das suas corridas, turnos e saques para a contabilidade, sem o seu nome.',
    forgotPassword: 'Esqueceu a senha?',
    callNetwork: 'Ligue para sua empresa e peça para excluir sua conta.',
    received: 'Recebemos seu pedido',
  },
};

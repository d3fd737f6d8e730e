export default {
  retryInSeconds: 'Muitas tentativas. Tente de novo em {{seconds}} s.',
  retryInMinutes: 'Muitas tentativas. Tente de novo em {{minutes}} min.',
  unreadableUpload: 'Não conseguimos ler o que você enviou ({{cause}}).',
  wrongEmailCredentials: 'O e-mail e a senha não conferem.',
  wrongPhoneCredentials: 'O número e a senha não conferem.',
  contactInUse: 'Outra conta já usa este dado.',
  phoneTaken: 'Este número já tem uma conta. Entre nela.',
  emailTaken: 'Este e-mail já tem uma conta. Entre nela.',
  chatFull: 'Este chat chegou ao limite de mensagens.',
  alreadyCancelled: 'Esta corrida já tinha sido cancelada. A central vai analisar.',
  alreadyPaid: 'Esta tarifa já constava como paga. A central vai analisar.',
  alreadyCompleted: 'A central já tinha finalizado esta corrida e vai analisar a tarifa.',
};

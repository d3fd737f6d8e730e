export default {
  pending: 'Saque a caminho',
  seeAll: 'Ver todos',
  loadFailed: 'Não foi possível carregar seus saques.',
  noneRecent: 'Os saques que você pedir vão aparecer aqui.',
  returned: 'Devolvido ao seu saldo',
  reference: 'Referência {{reference}}',
  empty: {
    title: 'Nenhum saque ainda',
    message: 'Peça um em Ganhos e acompanhe por aqui.',
  },
  states: {
    requested: 'Solicitado',
    processing: 'Processando',
    paid: 'Pago',
    failed: 'Falhou',
  },
  request: {
    start: 'Pedir saque',
    question: 'Sacar {{amount}}?',
    message: 'Todo o seu saldo vai para {{holderName}}, {{account}}.',
    confirm: 'Confirmar saque',
  },
  method: {
    title: 'Conta de saque',
    add: 'Adicionar conta de saque',
    saved: 'Conta de saque salva.',
    replaceHint:
      'Informe outra conta para substituir esta. Um saque a caminho vai para a anterior.',
    question: 'Para onde enviamos seus saques?',
    kind: 'Tipo de conta',
    bank: 'Banco',
    wallet: 'Carteira',
    holder: 'Titular da conta',
    bankAccount: 'Número da conta ou IBAN',
    walletAccount: 'Número ou ID da carteira',
    passwordHint: 'Para confirmar que é você.',
  },
};

export default {
  application: {
    correctDetails: 'Corrija seu nome, celular ou e-mail',
    correctVehicle: 'Corrija os dados do seu veículo',
  },
  city: {
    label: 'Cidade',
    chosen: 'Cidade: {{city}}',
    notChosen: 'Cidade: não escolhida',
    question: 'Onde você vai dirigir?',
    list: 'Cidades',
  },
  confirmContact: {
    phone: {
      title: 'Confirme seu celular',
      change: 'Trocar meu número',
      confirmed: 'Seu celular foi confirmado.',
    },
    email: {
      title: 'Confirme seu e-mail',
      change: 'Trocar meu e-mail',
      confirmed: 'Seu e-mail foi confirmado.',
    },
    instructions:
      'Digite o código de 6 dígitos enviado para {{contact}}. Depois você poderá usar esse contato para entrar ou recuperar sua senha.',
  },
  createAccount: 'Criar conta',
  closed: {
    title: 'O cadastro ainda não abriu',
    message: 'A empresa ainda não abriu nenhuma cidade. Tente mais tarde.',
  },
  status: {
    lookAround: 'Conhecer o app',
    resubmit: 'Pedir nova análise',
    inReview: {
      title: 'Estamos analisando seus documentos',
      message: 'Vamos avisar assim que você puder dirigir.',
    },
    rejected: {
      title: 'Não pudemos aprovar seu cadastro',
      message: 'Corrija abaixo seus documentos, nome ou veículo, e vamos analisar de novo.',
    },
    suspended: {
      title: 'Sua conta está suspensa',
      message: 'Você não pode dirigir por enquanto. O suporte pode explicar melhor.',
    },
    oneRejected: 'Um documento precisa ser reenviado',
    twoRejected: 'Dois documentos precisam ser reenviados',
    allRejected: 'Seus documentos precisam ser reenviados',
    progress: '{{approvedCount}} de {{totalCount}} aprovados',
  },
  steps: {
    position: 'Etapa {{stepNumber}} de {{stepCount}}',
    next: 'Avançar',
    incomplete: 'Preencha esta etapa para continuar.',
  },
  personal: {
    goToSignIn: 'Entrar na minha conta',
    title: 'Sobre você',
    restored: 'Guardamos tudo, menos a sua senha.',
    subtitle: 'Use o nome que está na sua habilitação.',
  },
  vehicle: {
    title: 'Seu veículo',
    subtitle: 'Como está no documento do veículo.',
  },
  documents: {
    title: 'Seus documentos',
    subtitle: 'JPEG, PNG ou PDF, de até 10 MB cada.',
    privacy: 'Só a equipe de análise tem acesso.',
  },
  fields: {
    city: {
      missing: 'Escolha a cidade para continuar.',
      invalid: 'Confira a cidade para continuar.',
    },
    fullName: {
      missing: 'Informe o nome para continuar.',
      invalid: 'Confira o nome para continuar.',
    },
    phone: {
      missing: 'Informe o número do celular para continuar.',
      invalid: 'Confira o número do celular para continuar.',
    },
    email: {
      missing: 'Informe o e-mail para continuar.',
      invalid: 'Confira o e-mail para continuar.',
    },
    password: {
      missing: 'Informe a senha para continuar.',
      invalid: 'Confira a senha para continuar.',
    },
    make: {
      missing: 'Informe a marca para continuar.',
      invalid: 'Confira a marca para continuar.',
    },
    model: {
      missing: 'Informe o modelo para continuar.',
      invalid: 'Confira o modelo para continuar.',
    },
    year: {
      missing: 'Informe o ano para continuar.',
      invalid: 'Confira o ano para continuar.',
    },
    colour: {
      missing: 'Informe a cor para continuar.',
      invalid: 'Confira a cor para continuar.',
    },
    plate: {
      missing: 'Informe a placa para continuar.',
      invalid: 'Confira a placa para continuar.',
    },
    seats: {
      missing: 'Informe o número de passageiros para continuar.',
      invalid: 'Confira o número de passageiros para continuar.',
    },
    licence: {
      missing: 'Adicione a habilitação para continuar.',
      invalid: 'Confira a habilitação para continuar.',
    },
    registration: {
      missing: 'Adicione o documento do veículo para continuar.',
      invalid: 'Confira o documento do veículo para continuar.',
    },
    photo: {
      missing: 'Adicione a foto para continuar.',
      invalid: 'Confira a foto para continuar.',
    },
  },
};

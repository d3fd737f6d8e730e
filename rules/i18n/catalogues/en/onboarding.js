export default {
  application: {
    correctDetails: 'Correct your name or contacts',
    correctVehicle: 'Correct your vehicle’s details',
  },
  city: {
    label: 'City',
    chosen: 'City: {{city}}',
    notChosen: 'City: not chosen',
    question: 'Where will you drive?',
    list: 'Cities',
  },
  confirmContact: {
    phone: {
      title: 'Confirm your phone',
      change: 'Change my phone',
      confirmed: 'Your phone is confirmed.',
    },
    email: {
      title: 'Confirm your email',
      change: 'Change my email',
      confirmed: 'Your email is confirmed.',
    },
    instructions:
      'Enter the 6-digit code sent to {{contact}}. You can then use it to sign in or reset your password.',
  },
  createAccount: 'Create account',
  closed: {
    title: 'Sign-up isn’t open yet',
    message: 'The network hasn’t opened a city. Try again later.',
  },
  status: {
    lookAround: 'Look around the app',
    resubmit: 'Ask for a new review',
    inReview: {
      title: 'We’re reviewing your documents',
      message: 'We’ll tell you as soon as you can drive.',
    },
    rejected: {
      title: 'We couldn’t approve you',
      message: 'Correct your documents, name or vehicle below, and we’ll look again.',
    },
    suspended: {
      title: 'Your account is suspended',
      message: 'You can’t drive for now. Support can tell you more.',
    },
    oneRejected: 'One document needs another try',
    twoRejected: 'Two documents need another try',
    allRejected: 'Your documents need another try',
    progress: '{{approvedCount}} of {{totalCount}} approved',
  },
  steps: {
    position: 'Step {{stepNumber}} of {{stepCount}}',
    next: 'Next',
    incomplete: 'Complete this step to continue.',
  },
  personal: {
    goToSignIn: 'Go to sign-in',
    title: 'About you',
    restored: 'We kept everything but your password.',
    subtitle: 'Use the name on your driving licence.',
  },
  vehicle: {
    title: 'Your vehicle',
    subtitle: 'As it appears on its registration.',
  },
  documents: {
    title: 'Your documents',
    subtitle: 'JPEG, PNG or PDF, up to 10 MB each.',
    privacy: 'Only the network’s review team sees these.',
  },
  fields: {
    city: {
      missing: 'Add the city to continue.',
      invalid: 'Check the city to continue.',
    },
    fullName: {
      missing: 'Add the name to continue.',
      invalid: 'Check the name to continue.',
    },
    phone: {
      missing: 'Add the phone number to continue.',
      invalid: 'Check the phone number to continue.',
    },
    email: {
      missing: 'Add the email to continue.',
      invalid: 'Check the email to continue.',
    },
    password: {
      missing: 'Add the password to continue.',
      invalid: 'Check the password to continue.',
    },
    make: {
      missing: 'Add the make to continue.',
      invalid: 'Check the make to continue.',
    },
    model: {
      missing: 'Add the model to continue.',
      invalid: 'Check the model to continue.',
    },
    year: {
      missing: 'Add the year to continue.',
      invalid: 'Check the year to continue.',
    },
    colour: {
      missing: 'Add the colour to continue.',
      invalid: 'Check the colour to continue.',
    },
    plate: {
      missing: 'Add the plate to continue.',
      invalid: 'Check the plate to continue.',
    },
    seats: {
      missing: 'Add the seats to continue.',
      invalid: 'Check the seats to continue.',
    },
    licence: {
      missing: 'Add the licence to continue.',
      invalid: 'Check the licence to continue.',
    },
    registration: {
      missing: 'Add the registration to continue.',
      invalid: 'Check the registration to continue.',
    },
    photo: {
      missing: 'Add the photo to continue.',
      invalid: 'Check the photo to continue.',
    },
  },
};

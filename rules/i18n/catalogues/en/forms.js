export default {
  code: {
    label: 'One-time code',
    resend: 'Resend code',
    resendIn: 'Resend code in {{time}}',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'They haven’t been saved.',
    confirm: 'Discard',
    keepEditing: 'Keep editing',
  },
  password: {
    hint: '8 characters or more.',
    hide: 'Hide characters',
    show: 'Show characters',
  },
  fullName: 'Full name',
  phone: 'Phone',
  email: 'Email',
  optionalEmail: 'Email (optional)',
  make: 'Make',
  model: 'Model',
  year: 'Year',
  seats: 'Passenger seats',
  colour: 'Colour',
  plate: 'Plate',
};

export default {
  createAccount: 'Create account',
  signIn: 'Sign in',
  welcome: {
    title: 'Your hours.\nEvery fare counted.',
    pitch: 'See what you keep before you accept, and finish every trip, with or without signal.',
    language: 'Language: {{language}}',
  },
  password: {
    title: 'Welcome back',
    subtitle: 'Sign in to start your shift.',
    identifier: 'Phone or email',
    forgot: 'Forgot password?',
    or: 'or',
    emailCode: 'Email me a one-time code',
    sendCode: 'Send me a one-time code',
    newHere: 'New here?',
  },
  code: {
    title: 'Enter your code',
    resetTitle: 'Reset your password',
    subtitle: 'If {{identifier}} is a confirmed contact, we’ve sent it a 6-digit code.',
    newPassword: 'New password',
    saveAndSignIn: 'Save and sign in',
  },
  missingCode: {
    title: 'No code?',
    message:
      'Codes go only to a phone or email that you have confirmed. If you never did, your network can check who you are and confirm it for you.',
    callSupport: 'Call support in {{city}}',
  },
};

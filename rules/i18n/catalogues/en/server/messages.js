export default {
  code: {
    subject: 'Your Flagfall code',
    signIn:
      '{{code}} is your Flagfall code to sign in. It works once, for 10 minutes. Never share it.',
    confirmContact:
      '{{code}} is your Flagfall code to confirm this contact. It works once, for 10 minutes. Never share it.',
  },
  unconfirmedContact: {
    subject: 'Signing in to Flagfall',
    text: 'Someone asked for a Flagfall code here, but this contact is not confirmed yet. Sign in with your password and confirm it, or contact your network. If this was not you, ignore this message.',
  },
  deletion: {
    title: 'Delete your account',
    warning: 'This can’t be undone. You don’t need the app for it.',
    identifier: 'Phone number or email',
    submit: 'Delete my account',
    nextSteps: 'What happens next',
    signOut: 'You are signed out, and can’t sign in again.',
    erasedData:
      'Your personal details, vehicle, documents, payout account, positions and chats are erased once your balance and reported problems are settled, or after 30 days. A payout that is on its way finishes first.',
    keptData:
      'The network keeps the times and amounts of your trips, shifts and payouts for its books, without your name.',
    forgotPassword: 'Forgot your password?',
    callNetwork: 'Call your network, and ask them to delete your account.',
    received: 'We’ve received your request',
  },
};

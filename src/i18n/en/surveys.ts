export const surveys = {
  title: 'Survey',
  openSection: 'Open surveys',
  closedSection: 'Closed surveys',
  off: {
    title: 'Survey invitations are off',
    message:
      'With them on, Leeway fetches your city’s surveys when you open this screen. Answering is up to you.',
    action: 'Turn on survey invitations',
  },
  empty: { title: 'No open surveys', message: 'New ones appear here when your city asks.' },
  unavailable: {
    title: 'Surveys couldn’t be loaded',
    message: 'They appear as soon as Leeway reaches the server.',
  },
  questionCount_one: '{{count}} question',
  questionCount_other: '{{count}} questions',
  closesOn: 'closes {{date}}',
  closedOn: 'closed {{date}}',
  states: {
    draft: 'Draft',
    queued: 'Queued',
    sent: 'Answered',
    failed: 'Not sent',
    closed: 'Closed',
  },
  intro: 'Skip any question you like. Your answers are sent without your name or your rides.',
  progress: '{{answeredCount}} of {{totalCount}} answered',
  hints: { single: 'Choose one', multi: 'Choose all that apply' },
  answerLabel: 'Your answer',
  answerPlaceholder: 'Leave out names and addresses',
  characterCount: '{{length, number}} of {{maxLength, number}} characters',
  contact: {
    title: 'The city may contact me',
    subtitle: 'Sends your e-mail address with this survey.',
    email: 'E-mail address',
    hint: 'Stored apart from your answers, and deleted 90 days after the survey closes.',
  },
  submit: 'Submit answers',
  errors: {
    noAnswer: 'Answer at least one question.',
    invalidEmail: 'Check your e-mail address.',
    rejected: 'The server didn’t accept your answers. They are still saved here.',
  },
  results: {
    sent: { title: 'Thank you for answering', message: 'Your answers have been sent.' },
    queued: {
      title: 'Your answers are queued',
      message: 'They are sent as soon as Leeway reaches the server.',
    },
    closed: { title: 'This survey has closed', message: 'It no longer takes answers.' },
    closedUnsent: {
      title: 'This survey has closed',
      message: 'It closed before your answers were sent.',
    },
  },
  skipped: 'Skipped',
};

import type { surveys as english } from '../en/surveys';
import type { Translation } from '../translation';

export const surveys: Translation<typeof english> = {
  title: 'Umfrage',
  openSection: 'Offene Umfragen',
  closedSection: 'Beendete Umfragen',
  off: {
    title: 'Einladungen sind aus',
    message:
      'Schaltest du sie ein, lädt Leeway hier die Umfragen deiner Stadt. Ob du antwortest, entscheidest du.',
    action: 'Einladungen einschalten',
  },
  empty: {
    title: 'Keine offenen Umfragen',
    message: 'Sobald deine Stadt etwas wissen will, siehst du es hier.',
  },
  unavailable: {
    title: 'Umfragen nicht geladen',
    message: 'Sie erscheinen, sobald Leeway den Server erreicht.',
  },
  questionCount_one: '{{count}} Frage',
  questionCount_other: '{{count}} Fragen',
  closesOn: 'bis {{date}}',
  closedOn: 'bis {{date}}',
  states: {
    draft: 'Entwurf',
    queued: 'Vorgemerkt',
    sent: 'Beantwortet',
    failed: 'Nicht gesendet',
    closed: 'Beendet',
  },
  intro: 'Du kannst jede Frage auslassen. Gesendet wird ohne deinen Namen und ohne deine Fahrten.',
  progress: '{{answeredCount}} von {{totalCount}} beantwortet',
  hints: { single: 'Wähle eine Antwort', multi: 'Mehrere Antworten möglich' },
  answerLabel: 'Deine Antwort',
  answerPlaceholder: 'Bitte ohne Namen und Adressen',
  characterCount: '{{length, number}} von {{maxLength, number}} Zeichen',
  contact: {
    title: 'Die Stadt darf mich kontaktieren',
    subtitle: 'Sendet deine E-Mail-Adresse mit dieser Umfrage.',
    email: 'E-Mail-Adresse',
    hint: 'Wird getrennt von deinen Antworten gespeichert und 90 Tage nach Ende der Umfrage gelöscht.',
  },
  submit: 'Antworten senden',
  errors: {
    noAnswer: 'Beantworte mindestens eine Frage.',
    invalidEmail: 'Prüfe deine E-Mail-Adresse.',
    rejected: 'Vom Server abgelehnt. Deine Antworten bleiben gespeichert.',
  },
  results: {
    sent: { title: 'Danke fürs Mitmachen', message: 'Deine Antworten wurden gesendet.' },
    queued: {
      title: 'Deine Antworten sind vorgemerkt',
      message: 'Sie werden gesendet, sobald Leeway den Server erreicht.',
    },
    closed: { title: 'Die Umfrage ist beendet', message: 'Sie nimmt keine Antworten mehr an.' },
    closedUnsent: {
      title: 'Die Umfrage ist beendet',
      message: 'Deine Antworten wurden nicht mehr rechtzeitig gesendet.',
    },
  },
  skipped: 'Ausgelassen',
};

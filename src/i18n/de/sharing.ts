import type { sharing as english } from '../en/sharing';
import type { Translation } from '../translation';

export const sharing: Translation<typeof english> = {
  title: 'Teilen & Umfragen',
  subtitle: 'Zeig deiner Stadt Gefahrenstellen',
  on: 'Teilen an',
  off: 'Teilen aus',
  pending_one: 'anonymer Abschnitt wartet',
  pending_other: 'anonyme Abschnitte warten',
  offMessage: 'Zeig deiner Stadt, wo zu eng überholt wird, ohne zu verraten, wer du bist.',
  turnOn: 'Teilen einschalten',
  turnOnSheet: {
    title: 'Anonyme Gefahrenstatistik teilen?',
    message:
      'Deine gespeicherten und alle neuen Fahrten kommen in die Warteschlange. Schaltest du das Teilen in den Optionen aus, wird sie geleert.',
    confirm: 'Teilen starten',
  },
  queuing: 'Fahrten werden anonymisiert',
  empty:
    'Gerade wartet nichts. Fahrten mit Überholvorgängen oder Stürzen erscheinen hier von selbst.',
  shortRideHint:
    'Von einer kurzen Fahrt wird nichts geteilt, weil sie ganz in den geschützten Bereichen um Start und Ziel liegt.',
  map: {
    label_one: 'Karte mit {{count, number}} Quadrat, das gesendet würde',
    label_other: 'Karte mit {{count, number}} Quadraten, die gesendet würden',
    incident: 'Zu eng oder Sturz',
    overtake: 'Sonstige',
    caption:
      'Gesendet werden nur diese Quadrate mit Stunde und Anzahl, nicht deine GPS-Spur, dein Start oder dein Ziel.',
  },
  uploadNow: 'Jetzt hochladen',
  uploading: 'Wird hochgeladen',
  uploaded_one: '{{count, number}} Abschnitt gesendet. Danke!',
  uploaded_other: '{{count, number}} Abschnitte gesendet. Danke!',
  noRecall: 'Gesendetes lässt sich nicht zurückholen.',
  lastUpload_one: 'Zuletzt gesendet: {{time}} · {{count, number}}\u00a0Abschnitt',
  lastUpload_other: 'Zuletzt gesendet: {{time}} · {{count, number}}\u00a0Abschnitte',
  noUpload: 'Noch nichts gesendet',
  requested: {
    title: 'Upload vorgemerkt',
    message_one: '{{count, number}} Abschnitt wird gesendet, sobald Leeway den Server erreicht.',
    message_other:
      '{{count, number}} Abschnitte werden gesendet, sobald Leeway den Server erreicht.',
  },
  failed: {
    title: 'Upload fehlgeschlagen',
    message_one:
      'Der Server hat {{count, number}} Abschnitt abgelehnt. Er liegt weiter auf deinem Handy.',
    message_other:
      'Der Server hat {{count, number}} Abschnitte abgelehnt. Sie liegen weiter auf deinem Handy.',
  },
  deferred_one:
    '{{count, number}} Abschnitt wartet noch, weil dein Handy jedes Quadrat höchstens einmal pro Woche sendet.',
  deferred_other:
    '{{count, number}} Abschnitte warten noch, weil dein Handy jedes Quadrat höchstens einmal pro Woche sendet.',
  rules: {
    title: 'So funktioniert das Teilen',
    counts: {
      title: 'Nur Zahlen verlassen dein Handy',
      message:
        'Überholvorgänge, Abstände unter 150\u00a0cm und Stürze, pro 100-m-Quadrat und Stunde. Ohne Namen, Gerätenummer oder Video.',
    },
    hiddenAreas: {
      title: 'Start, Ziel und Pausen bleiben geheim',
      message:
        'Ebenso mindestens 300\u00a0m ringsum, oft ein Kilometer. Deshalb wird von kurzen Fahrten nichts geteilt.',
    },
    schedule: {
      title: 'Du hast 7 Tage Bedenkzeit',
      message:
        'Lädst du nicht selbst hoch, sendet Leeway einmal pro Woche, was seit 7 Tagen wartet. Löschst du eine Fahrt vorher, wird sie nie gesendet.',
    },
    totals: {
      title: 'Gesendetes lässt sich nicht zurückholen',
      message:
        'Ein Upload kann Teile einer Strecke zeigen. Der Server zählt ihn deshalb nur zu den Summen aller hinzu und behält keine Kopie.',
    },
  },
  connection: {
    offline: {
      title: 'Du bist offline',
      message: 'Du siehst den gespeicherten Stand. Gesendet wird, wenn du wieder online bist.',
    },
    onUnitWifi: {
      title: 'Mit deinem Gerät verbunden',
      message: 'Im WLAN des Geräts gibt es kein Internet. Gesendet wird nach dem Sync.',
    },
    serverUnreachable: {
      title: 'Server nicht erreichbar',
      message: 'Dein Handy ist online, und nichts geht verloren. Leeway versucht es weiter.',
    },
    notConfigured: {
      title: 'Diese Version hat keinen Server',
      message:
        'Abschnitte bleiben auf dem Handy, Umfragen gibt es nicht. Gefahrenstellen kannst du trotzdem melden.',
    },
  },
};

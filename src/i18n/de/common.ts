import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  dismissSheet: 'Ausblenden',
  done: 'Fertig',
  save: 'Speichern',
  tryAgain: 'Erneut versuchen',
  openSettings: 'Einstellungen öffnen',
  readManual: 'Im Handbuch nachlesen',
  loading: 'Wird geladen',
  dateUnknown: 'Datum unbekannt',
  percent: '{{value}}\u00a0%',
  eventTypes: { overtake: 'Überholt', close_overtake: 'Zu eng überholt', fall: 'Sturz erkannt' },
  tabs: {
    Rides: 'Fahrten',
    Evidence: 'Beweise',
    Share: 'Teilen',
    Devices: 'Geräte',
    Settings: 'Optionen',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  crash: {
    title: 'Bei Leeway ist etwas schiefgelaufen',
    message: 'Deine Fahrten und Beweise sind weiterhin auf diesem Handy.',
    restart: 'Leeway neu starten',
  },
};

import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'Optionen',
  subtitle: 'Datenschutz, Daten und Hilfe',
  sections: { privacy: 'Datenschutz', data: 'Deine Daten', legal: 'Rechtliches' },
  consent: {
    shareStats: 'Anonyme Gefahrenstatistik teilen',
    shareStatsHint:
      'Zahlen pro 100-m-Quadrat und Stunde, nie nahe Start, Ziel oder Pausen. Gilt auch für schon gespeicherte Fahrten.',
    surveys: 'Einladungen zu Umfragen',
    surveysHint: 'Zeigt offene Umfragen deiner Stadt.',
  },
  email: {
    label: 'E-Mail für Umfragen (freiwillig)',
    placeholder: 'name@beispiel.de',
    hint: 'Bleibt auf dem Handy, außer du erlaubst der Stadt in einer Umfrage, dich zu kontaktieren.',
    invalid: 'Gib eine Adresse wie name@beispiel.de ein.',
    title: 'E-Mail',
    none: 'Nicht angegeben',
    saved: 'E-Mail-Adresse gespeichert',
    removed: 'E-Mail-Adresse entfernt',
  },
  streetMap: {
    title: 'Straßenkarte',
    hint: 'Lädt Karten von Google. Google erfährt dabei, welche Gegend du ansiehst.',
    unavailable: 'In dieser Version nicht verfügbar. Strecken erscheinen auf neutralem Grund.',
  },
  language: { title: 'Sprache', system: 'Wie das Handy', en: 'English', de: 'Deutsch' },
  version: 'Leeway {{version}}',
  storage: {
    title: 'Speicher',
    used: 'Belegt durch Videos und Beweise',
    videos: 'Videos',
    evidence: 'Beweise',
    free: 'Noch frei',
    section: 'Videos von Fahrten entfernen',
    footnote:
      'Fahrten, Messwerte und Beweise bleiben. Ein entferntes Video wird nur auf deinen Wunsch neu kopiert, sofern das Gerät es noch hat.',
    olderThan_one: 'Älter als {{count}} Tag',
    olderThan_other: 'Älter als {{count}} Tage',
    all: 'Alle Videos',
    videoCount_one: '{{count}} Video · {{size}}',
    videoCount_other: '{{count}} Videos · {{size}}',
    noVideos: 'Keine Videos',
    freeUp: 'Speicher freigeben',
    confirmTitle_one: '{{count}} Video entfernen?',
    confirmTitle_other: '{{count}} Videos entfernen?',
    confirmMessage:
      'Damit werden {{size}} frei. Dein Gerät hat die Videos vielleicht schon überschrieben. Sichere deshalb vorher als Beweis, was du brauchst.',
    confirm: 'Videos entfernen',
    progress: 'Videos werden entfernt',
    freed: '{{size}} freigegeben',
    emptyTitle: 'Nichts freizugeben',
    emptyMessage:
      'Auf diesem Handy liegen keine Videos von Fahrten. Beweise werden hier nie entfernt.',
  },
  deleteRide: {
    title: 'Diese Fahrt löschen?',
    message:
      'Strecke, Ereignisse, Videos und noch nicht gesendete Zahlen werden vom Handy gelöscht. Gesicherte Beweise bleiben. Die Fahrt kommt beim Synchronisieren nicht zurück.',
    waiting_one:
      '{{count}} Beweis dieser Fahrt wartet noch auf sein Video. Nach dem Löschen bekommt er es nicht mehr.',
    waiting_other:
      '{{count}} Beweise dieser Fahrt warten noch auf ihre Videos. Nach dem Löschen bekommen sie diese nicht mehr.',
    confirm: 'Fahrt löschen',
    done: 'Fahrt gelöscht',
  },
  deleteAll: {
    action: 'Alle Daten ohne Upload löschen',
    title: 'Alle Daten löschen?',
    message:
      'Fahrten, Videos, Beweise, Angaben für Berichte, Umfrageantworten und alles, was auf den Upload wartet, werden gelöscht. Nichts wird gesendet. Das lässt sich nicht rückgängig machen.',
    remains:
      'Es bleiben: deine Kopplungen, Einstellungen, Einwilligungen und E-Mail-Adresse sowie die Kopie auf dem Gerät.',
    held: 'Gesperrte Beweise bleiben erhalten. Hake an, was du entsperren und mitlöschen willst.',
    heldWaiting: 'Wartet noch auf sein Video und bekommt es nach dem Löschen nicht mehr.',
    field: 'Gib zum Bestätigen DELETE ein',
    confirm: 'Alles löschen',
    progress: 'Deine Daten werden gelöscht',
    done: 'Alle Daten gelöscht',
    doneExceptHeld: 'Alle Daten außer gesperrten Beweisen gelöscht',
  },
  manual: {
    title: 'Handbuch',
    subtitle: 'Auch offline verfügbar',
    next: 'Nächstes Kapitel',
  },
  privacyNotice: {
    title: 'Hinweise zum Datenschutz',
    operator: 'Verantwortlich für deine Daten',
    noOperator:
      'Diese Version von Leeway nennt keinen Betreiber. Wende dich mit Fragen zu deinen Daten an die Stelle, von der du die App hast.',
  },
  licenses: { title: 'Open-Source-Lizenzen', subtitle: 'Leeway baut auf diesen Projekten auf' },
};

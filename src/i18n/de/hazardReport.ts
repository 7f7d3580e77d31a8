import type { hazardReport as english } from '../en/hazardReport';
import type { Translation } from '../translation';

export const hazardReport: Translation<typeof english> = {
  action: 'Gefahrenstelle an die Stadt melden',
  title: 'Gefahrenstelle melden',
  subtitle: 'Eine Nachricht an deine Stadt',
  disclosure: {
    title: 'Diese Meldung ist nicht anonym',
    message:
      'Du verschickst sie selbst per Mail oder Messenger. Sie enthält kein Video und keine Strecke.',
  },
  place: {
    section: 'Wo ist die Stelle?',
    mapLabel: 'Karte zum Auswählen der Gefahrenstelle',
    markerLabel: 'Gewählte Stelle',
    prompt: 'Tippe die Stelle auf der Karte an.',
    noOrientation: 'Ohne Fahrten und Straßenkarte nennst du die Stelle am besten unten.',
    chosen: 'Gewählt: {{coordinates}}',
    clear: 'Gewählte Stelle entfernen',
    name: 'Straße oder Ort',
    namePlaceholder: 'z. B. Ringstraße',
    missing: 'Gib an, wo die Gefahrenstelle ist.',
  },
  category: { section: 'Was ist das Problem?', missing: 'Wähle aus, was das Problem ist.' },
  categories: {
    closePasses: 'Autos überholen zu eng',
    cycleLane: 'Radweg fehlt oder ist zu schmal',
    parking: 'Falschparker im Weg',
    junction: 'Gefährliche Kreuzung',
    surface: 'Belag kaputt oder rutschig',
    visibility: 'Schlechte Sicht oder Beleuchtung',
    other: 'Etwas anderes',
  },
  details: {
    section: 'Einzelheiten',
    description: 'Beschreibung (freiwillig)',
    descriptionPlaceholder: 'Was passiert dort, und was würde helfen?',
    includeFigures: 'Meine Messwerte nennen',
  },
  figures: {
    closeCount_one: '{{count}} enger Überholvorgang',
    closeCount_other: '{{count}} enge Überholvorgänge',
    fallCount_one: '{{count}} Sturz',
    fallCount_other: '{{count}} Stürze',
    minGap: 'kleinster Abstand {{gap}}',
  },
  preview: 'Deine Nachricht',
  share: 'Meldung teilen',
  message: {
    subject: 'Gefahrenstelle für den Radverkehr: {{category}}',
    greeting: 'Guten Tag,',
    intro: 'ich möchte eine Stelle melden, die für Radfahrende gefährlich ist.',
    category: 'Problem',
    placeName: 'Ort',
    coordinates: 'Koordinaten',
    mapLink: 'Karte',
    figures: 'An meinem Fahrrad gemessen',
    closing: 'Bitte sehen Sie sich die Stelle an. Vielen Dank.',
  },
};

import type { hotspots as english } from '../en/hotspots';
import type { Translation } from '../translation';

export const hotspots: Translation<typeof english> = {
  title: 'Brennpunkte',
  subtitle: 'Wo es immer wieder eng wird',
  period: 'Zeitraum',
  periods: { month: '1 Mon.', quarter: '3 Mon.', year: '1 Jahr', all: 'Alle' },
  periodNames: {
    month: 'Letzte 30 Tage',
    quarter: 'Letzte 3 Monate',
    year: 'Letzte 12 Monate',
    all: 'Alle Fahrten',
  },
  mapLabel_one: 'Karte mit {{count}} Brennpunkt',
  mapLabel_other: 'Karte mit {{count}} Brennpunkten',
  name: 'Brennpunkt {{rank}}',
  ranking: 'Rangliste',
  rankingNote:
    'Ein Brennpunkt ist ein kurzer Abschnitt, auf dem du mindestens zweimal zu eng überholt wurdest.',
  smallestGap: 'Am engsten: {{gap}}',
  closeCount_one: '{{count}}× zu eng überholt',
  closeCount_other: '{{count}}× zu eng überholt',
  distribution: {
    share_one: '{{close}} von {{total}} Mal zu eng überholt',
    share_other: '{{close}} von {{total}} Mal zu eng überholt',
    limit: 'Grenzwert {{threshold}}',
    chartLabel: 'Verteilung der Abstände, dein Grenzwert liegt bei {{threshold}}. {{bins}}',
    binLabel: 'Ab {{gap}}: {{count}}',
  },
  noHotspots: {
    title: 'Keine Brennpunkte in diesem Zeitraum',
    message: 'Du wurdest an keiner Stelle mehrmals zu eng überholt.',
  },
  empty: {
    title: 'Keine Überholvorgänge in diesem Zeitraum',
    message: 'Nach ein paar Fahrten siehst du hier, wo du immer wieder zu eng überholt wirst.',
    showAll: 'Alle Fahrten auswerten',
    back: 'Zurück zu den Fahrten',
  },
  detail: {
    title: 'Brennpunkt',
    mapLabel: 'Karte der engen Überholvorgänge an diesem Brennpunkt',
    coordinates: 'Koordinaten',
    report: 'Gefahrenstelle melden',
    dissolved: 'Kein Brennpunkt mehr',
    dissolvedMessage: 'An dieser Stelle bleiben weniger als zwei enge Überholvorgänge.',
    back: 'Zurück zur Übersicht',
  },
};

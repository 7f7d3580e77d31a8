import type { rideFiles as english } from '../en/rideFiles';
import type { Translation } from '../translation';

export const rideFiles: Translation<typeof english> = {
  import: {
    title: 'Aus Datei importieren',
    intro: {
      title: 'Hol deine Fahrten vom OpenBikeSensor',
      message: 'Kopiere die CSV-Dateien vom Sensor aufs Handy und wähle eine oder mehrere aus.',
      note: 'Die Dateien werden auf dem Handy gelesen. Ein Abstand unter {{threshold}} gilt als zu eng.',
    },
    chooseFiles: 'Dateien auswählen',
    chooseMoreFiles: 'Weitere Dateien wählen',
    showRides: 'Fahrten anzeigen',
    progress: 'Datei {{position}} von {{total}} wird importiert',
    progressLabel: 'Fortschritt des Imports',
    leaveHint: 'Wenn du zurückgehst, endet der Import.',
    finished: 'Import abgeschlossen',
    stopped: 'Import abgebrochen',
    importedCount_one: '{{count}} Fahrt importiert',
    importedCount_other: '{{count}} Fahrten importiert',
    nothingImported: 'Keine neuen Fahrten',
    started_one: '{{count}} Datei wird importiert',
    started_other: '{{count}} Dateien werden importiert',
    refusedCount_one: '{{count}} Datei abgelehnt',
    refusedCount_other: '{{count}} Dateien abgelehnt',
    overtakeCount_one: '{{count}}× überholt',
    overtakeCount_other: '{{count}}× überholt',
    totals: { imported: 'Importiert', duplicate: 'Schon da', refused: 'Abgelehnt' },
    statuses: {
      waiting: 'Wartet',
      importing: 'Wird importiert',
      imported: 'Importiert',
      duplicate: 'Schon importiert',
      refused: 'Abgelehnt',
      skipped: 'Nicht importiert',
    },
    rideDeleted: 'Du hast diese Fahrt inzwischen gelöscht.',
    rebuiltTimes: 'Die Uhr des Sensors ging zeitweise falsch. Die Zeiten wurden neu berechnet.',
    cutOffLine: 'Die letzte Zeile war abgeschnitten und wurde ausgelassen.',
  },
  export: {
    ride: {
      title: 'Als GPX exportieren',
      message: 'Für Karten- und Fitness-Apps. Überholvorgänge und Stürze sind Wegpunkte.',
      warning:
        'Die Datei enthält deine ganze Route, auch Start und Ziel. Teile sie nur mit Menschen, denen du vertraust.',
    },
    allRides: {
      title: 'Alle Fahrten exportieren',
      message: 'Eine ZIP-Datei mit allen Fahrten und Ereignissen, ohne Videos.',
      gpx: 'Eine GPX-Datei pro Fahrt',
      gpxHint: 'Für Karten- und Fitness-Apps',
      csv: 'Fahrten und Ereignisse',
      csvHint: 'Als CSV-Tabellen',
      warning:
        'Die Dateien enthalten die ganze Route jeder Fahrt, auch Start und Ziel. Teile sie nur mit Menschen, denen du vertraust.',
      empty:
        'Es gibt noch keine Fahrten zum Exportieren. Synchronisiere zuerst dein Gerät oder importiere eine Datei.',
      preparing: 'Der Export wird vorbereitet',
      progress: 'Gepackte Fahrten: {{done}} von {{total}}',
      progressLabel: 'Fortschritt des Exports',
    },
    share: 'Teilen',
    saveToFiles: 'In Dateien sichern',
    saved: 'Export gesichert',
    rideName: 'Fahrt am {{date}}',
    undatedRideName: 'Fahrt, Datum unbekannt',
    excludedEvent: 'Kein Überholvorgang',
  },
};

import type { event as english } from '../en/event';
import type { Translation } from '../translation';

export const event: Translation<typeof english> = {
  title: 'Ereignis',
  saveAsEvidence: 'Als Beweis sichern',
  openEvidence: 'Beweis öffnen',
  export: 'Exportieren',
  reportHazard: 'Gefahr melden',
  gauge: {
    below: '{{difference}} unter deinem Grenzwert',
    equal: 'Genau auf deinem Grenzwert',
    above: '{{difference}} über deinem Grenzwert',
    limit: 'Grenzwert {{limit}}',
    label: 'Abstand {{gap}}. {{comparison}} von {{limit}}.',
    unknownTitle: 'Abstand unbekannt',
    unknownMessage: 'Der Sensor hat nichts gemessen. Vielleicht war das Fahrzeug außer Reichweite.',
  },
  fall: {
    title: 'Das Gerät hat einen Sturz erkannt',
    message: 'Bist du verletzt oder war jemand beteiligt? Dann sichere jetzt den Beweis.',
  },
  facts: {
    speed: 'Dein Tempo',
    coordinates: 'Koordinaten',
    unit: 'Gerät',
    unknown: 'Nicht aufgezeichnet',
    rebuiltTimes:
      'Die Uhr des Geräts ging zeitweise falsch. Die Zeiten dieser Fahrt wurden rekonstruiert.',
  },
  exclusion: {
    exclude: 'Kein Überholvorgang',
    excludeHint: 'Fehlmessung aus der Statistik nehmen',
    excludedTitle: 'Als Fehlmessung markiert',
    excludedMessage: 'Sie zählt nicht für Statistik, Brennpunkte und ungesendete Daten.',
    restore: 'Wiederherstellen',
    excludedToast: 'Zählt nicht mehr als Überholvorgang',
    restoredToast: 'Zählt wieder als Überholvorgang',
  },
  player: {
    play: 'Abspielen',
    pause: 'Anhalten',
    previousFrame: 'Ein Bild zurück',
    nextFrame: 'Ein Bild vor',
    speed: 'Wiedergabetempo {{rate}}',
    enterFullScreen: 'Vollbild',
    exitFullScreen: 'Vollbild beenden',
    position: 'Position im Video',
    positionValue:
      '{{position}} von {{duration}} Sekunden. Das Ereignis ist bei {{event}} Sekunden.',
    errorTitle: 'Das Video lässt sich nicht abspielen',
    errorMessage: 'Dein Handy konnte es nicht lesen. Den Export kannst du trotzdem versuchen.',
  },
  missingClip: {
    noCamera: {
      title: 'Kein Video',
      message:
        'Ein OpenBikeSensor hat keine Kamera. Die Messung kannst du trotzdem als Beweis nutzen.',
    },
    notRecorded: {
      title: 'Kein Video',
      message:
        'Das Gerät hat hier kein Video gespeichert. Es filmt nur Stürze und Abstände unter deinem Grenzwert.',
    },
    pending: {
      title: 'Das Video fehlt noch',
      message: 'Es liegt auf deinem Gerät und wird beim nächsten Sync kopiert.',
    },
    downloading: {
      title: 'Das Video wird kopiert',
      message: 'Es erscheint hier, sobald es angekommen ist.',
    },
    failed: {
      title: 'Das Video kam nicht vollständig an',
      message: 'Geh nah an dein Gerät und kopiere es noch einmal.',
    },
    removed: {
      title: 'Video entfernt, um Platz zu schaffen',
      message: 'Solange es noch auf deinem Gerät liegt, kannst du es erneut laden.',
    },
    overwritten: {
      title: 'Das Video ist nicht mehr auf dem Gerät',
      message: 'Es wurde vor dem Kopieren überschrieben. Die Messwerte bleiben erhalten.',
    },
    rideDeleted: {
      title: 'Das Video kommt nicht mehr an',
      message:
        'Die Fahrt wurde gelöscht, bevor das Video kopiert war. Liegt es noch auf deinem Gerät, kannst du gelöschte Fahrten unter „Geräte“ erneut importieren.',
    },
    notAttached: {
      title: 'Das Video wird hinzugefügt',
      message: 'Es ist auf deinem Handy und wird vor dem nächsten Export Teil dieses Beweises.',
    },
    notPaired: 'Es ist nicht auf diesem Handy. Kopple das Gerät erneut, um es zu laden.',
    actions: {
      pending: 'Video laden',
      failed: 'Erneut versuchen',
      removed: 'Erneut laden',
      pair: 'Gerät koppeln',
    },
  },
};

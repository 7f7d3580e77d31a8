import type { sync as english } from '../en/sync';
import type { Translation } from '../translation';

export const sync: Translation<typeof english> = {
  title: 'Sync',
  connecting: {
    title: 'Leeway verbindet sich\u00a0…',
    hint: 'Lass das Gerät eingeschaltet und in der Nähe. Wenn dein Handy fragt, erlaube Bluetooth.',
  },
  joining: {
    title: 'Leeway wechselt ins WLAN\u00a0…',
    hint: 'Wenn dein Handy fragt, stimme zu. Nach dem Sync bist du wieder in deinem Netz.',
  },
  location: {
    title: 'Dein Handy fragt gleich nach dem Standort',
    message:
      'Android lässt Apps nur mit genauem Standort in ein WLAN wechseln. Leeway liest deine Position nie aus.',
    continue: 'Weiter',
    joinByHand: 'Lieber selbst verbinden',
  },
  manualJoin: {
    title: 'Verbinde dich selbst mit dem WLAN',
    waiting: 'Leeway wartet auf das Gerät und macht dann von allein weiter.',
    openSettings: 'WLAN-Einstellungen öffnen',
    stepsTitle: 'So geht’s',
    choose: 'Wähle {{network}} in den Einstellungen',
    chooseHint:
      'Kopiere vorher das Passwort und füge es dort ein. Bleib verbunden, auch wenn es dort kein Internet gibt.',
    return: 'Kehre zu Leeway zurück',
    returnHint: 'Auf dem iPhone muss für Leeway auch „Lokales Netzwerk“ eingeschaltet sein.',
  },
  importingRides: 'Fahrten werden importiert',
  importingRide: 'Fahrt {{number}} von {{total}} wird importiert',
  copyingClip: 'Video {{number}} von {{total}} wird kopiert',
  progress: 'Fortschritt des Syncs',
  stats: {
    imported: 'Importiert',
    copied: 'Kopiert',
    speed: 'Tempo',
    left: 'Noch',
    rides: 'Neue Fahrten',
    clips: 'Neue Videos',
  },
  speed: '{{size}}/s',
  cancelHint: 'Lass Leeway geöffnet. Wenn du abbrichst, macht der nächste Sync hier weiter.',
  rideStatus: {
    waiting: 'Wartet',
    importing: 'Wird importiert\u00a0…',
    imported: 'Importiert',
    importedEarlier: 'Schon importiert',
    skipped: 'Fahrt übersprungen',
    failed: 'Import fehlgeschlagen',
  },
  clipStatus: {
    waiting: 'Wartet',
    verifying: 'Wird geprüft',
    ready: 'Fertig',
    failed: 'Fehlgeschlagen',
    overwritten: 'Überschrieben',
  },
  fall: 'Sturz',
  clipBytes: '{{copied}} von {{total}}',
  clipProgress: 'Video {{title}}',
  leave: {
    title: 'Sync beenden?',
    message: 'Was schon kopiert ist, bleibt auf deinem Handy. Der nächste Sync macht hier weiter.',
    confirm: 'Sync beenden',
    cancel: 'Weiter synchronisieren',
  },
  result: {
    incomplete: 'Nicht alles wurde kopiert',
    cancelled: 'Sync abgebrochen',
    paused: 'Sync pausiert',
    stopped: 'Sync unterbrochen',
    skipped: '{{items}} übersprungen',
    failed: '{{items}} fehlgeschlagen',
    waiting: '{{items}} noch offen',
    storageHint:
      'Leeway lässt mindestens {{size}} frei. Schaffe Platz und setze den Sync dann fort.',
    freeUpSpace: 'Speicher freigeben',
    continue: 'Sync fortsetzen',
    showRides: 'Fahrten ansehen',
  },
  rideCount_one: '{{count}} Fahrt',
  rideCount_other: '{{count}} Fahrten',
  clipCount_one: '{{count}} Video',
  clipCount_other: '{{count}} Videos',
  ridesAndClips: '{{rides}} und {{clips}}',
  done: {
    title: 'Sync abgeschlossen',
    nothingNew: 'Alles ist auf dem neuesten Stand',
    synced: '{{items}} synchronisiert',
  },
};

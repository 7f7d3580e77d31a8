import type { ErrorKind } from '../../lib/errors';
import type { ErrorText } from '../translation';
import { fileErrors } from './fileErrors';

export const errors: Record<ErrorKind, ErrorText> = {
  bluetoothOff: {
    title: 'Bluetooth ist aus',
    message: 'Schalte Bluetooth ein, damit Leeway dein Gerät erreicht.',
  },
  bluetoothUnsupported: {
    title: 'Dieses Handy kann nicht koppeln',
    message: 'Ihm fehlt Bluetooth Low Energy. Fahrten aus Dateien kannst du trotzdem importieren.',
  },
  bluetoothPermissionDenied: {
    title: 'Bluetooth ist nicht erlaubt',
    message:
      'Erlaube Leeway in den Einstellungen den Zugriff auf Bluetooth. Unter Android heißt das „Geräte in der Nähe“, auf älteren Handys „Standort“.',
  },
  locationServicesOff: {
    title: 'Der Standort ist aus',
    message:
      'Dieses Handy findet Geräte in der Nähe nur bei eingeschaltetem Standort. Leeway liest die Position deines Handys nie aus.',
  },
  unitNotFound: {
    title: 'Kein Gerät gefunden',
    message: 'Schalte dein Gerät ein und halte es nah an dein Handy.',
  },
  bondingRefused: {
    title: 'Kopplung nicht bestätigt',
    message: 'Versuch es noch einmal und wähle „Koppeln“, wenn dein Handy fragt.',
  },
  connectionLost: {
    title: 'Verbindung verloren',
    message: 'Geh mit dem Handy näher ans Gerät und prüfe, ob es noch eingeschaltet ist.',
  },
  locationPermissionDenied: {
    title: 'Der Standort ist nicht erlaubt',
    message:
      'Ohne genauen Standort darf Leeway dem WLAN des Geräts nicht beitreten. Du kannst dich selbst damit verbinden.',
  },
  wifiJoinFailed: {
    title: 'Keine Verbindung zum WLAN des Geräts',
    message: 'Du kannst dich in den WLAN-Einstellungen selbst damit verbinden.',
  },
  wifiPasswordMissing: {
    title: 'Das WLAN-Passwort fehlt',
    message: 'Kopple das Gerät erneut, um das Passwort auszulesen. Deine Fahrten bleiben erhalten.',
  },
  localNetworkDenied: {
    title: 'Leeway erreicht das Gerät nicht',
    message:
      'Dein Handy ist im WLAN des Geräts, bekommt aber keine Antwort. Schalte auf dem iPhone in den Einstellungen „Lokales Netzwerk“ für Leeway ein.',
  },
  wrongUnit: {
    title: 'Ein anderes Gerät hat geantwortet',
    message:
      'Es wurde nichts kopiert. Schalte andere Geräte in der Nähe aus und versuch es noch einmal.',
  },
  unitResponseInvalid: {
    title: 'Die Antwort des Geräts war unlesbar',
    message: 'Starte das Gerät neu und versuch es noch einmal.',
  },
  rideMalformed: {
    title: 'Die Daten der Fahrt sind beschädigt',
    message: 'Das Gerät hat eine Fahrt gesendet, die Leeway nicht lesen kann.',
  },
  rideTooLarge: {
    title: 'Die Fahrt ist zu groß',
    message:
      'Leeway importiert bis zu 100.000 Positionen und 5.000 Ereignisse pro Fahrt und Videos bis 200 MB.',
  },
  overwrittenOnUnit: {
    title: 'Nicht mehr auf dem Gerät',
    message: 'Das Gerät hat die Aufnahme vor dem Kopieren überschrieben.',
  },
  transferInterrupted: {
    title: 'Die Übertragung wurde unterbrochen',
    message: 'Geh näher ans Gerät. Der nächste Versuch macht an derselben Stelle weiter.',
  },
  hashMismatch: {
    title: 'Das Video kam beschädigt an',
    message: 'Leeway hat die Kopie verworfen. Der nächste Versuch beginnt von vorn.',
  },
  storageFull: {
    title: 'Dein Handy ist fast voll',
    message: 'Gib Speicher frei und versuch es noch einmal. Gespeichertes geht nicht verloren.',
  },
  clipDamaged: {
    title: 'Das Video ist beschädigt',
    message:
      'Es passt nicht mehr zu seiner Prüfsumme. Deshalb gibt Leeway es nicht als Beweis aus.',
  },
  evidenceHeld: {
    title: 'Dieser Beweis ist gesperrt',
    message: 'Hebe die Sperre auf, bevor du ihn löschst.',
  },
  reportFailed: {
    title: 'Der Bericht wurde nicht erstellt',
    message: 'Es wurde nichts geändert. Versuch es noch einmal.',
  },
  exportFailed: {
    title: 'Der Export hat nicht geklappt',
    message: 'Versuch es noch einmal oder wähle ein anderes Ziel.',
  },
  photosPermissionDenied: {
    title: 'Speichern in Fotos ist nicht erlaubt',
    message: 'Erlaube Leeway in den Einstellungen, Fotos hinzuzufügen.',
  },
  offline: {
    title: 'Du bist offline',
    message: 'Leeway macht weiter, sobald du wieder online bist.',
  },
  serverUnreachable: {
    title: 'Der Server ist nicht erreichbar',
    message: 'Es geht nichts verloren. Leeway versucht es später noch einmal.',
  },
  serverRejected: {
    title: 'Der Server hat das nicht angenommen',
    message: 'Versuch es noch einmal. Wenn es wieder passiert, aktualisiere Leeway.',
  },
  databaseUnavailable: {
    title: 'Deine Fahrten lassen sich nicht öffnen',
    message:
      'Es wurde nichts gelöscht. Prüfe, ob dein Handy freien Speicher hat, und versuch es noch einmal.',
  },
  notFound: {
    title: 'Nicht mehr vorhanden',
    message: 'Dieser Eintrag wurde von deinem Handy gelöscht.',
  },
  timeout: {
    title: 'Keine Antwort',
    message: 'Die Verbindung ist zu schwach. Versuch es noch einmal.',
  },
  cancelled: {
    title: 'Abgebrochen',
    message: 'Du kannst jederzeit neu starten.',
  },
  unexpected: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Versuch es noch einmal. Wenn es wieder passiert, starte Leeway neu.',
  },
  ...fileErrors,
};

import type { report as english } from '../en/report';
import type { Translation } from '../translation';

export const report: Translation<typeof english> = {
  title: 'Vorfallbericht',
  subtitle: 'Aufzeichnung aus dem Radverkehr',
  reference: 'Kennung {{reference}}',
  savedOn: 'Beweis gesichert am {{date}}',
  notStated: 'Keine Angabe',
  notRecorded: 'Nicht aufgezeichnet',
  types: {
    overtake: 'Überholvorgang',
    close_overtake: 'Enger Überholvorgang',
    fall: 'Sturz erkannt',
  },
  fileNames: {
    overtake: 'ueberholvorgang',
    close_overtake: 'enger-ueberholvorgang',
    fall: 'sturz',
    undated: 'ohne-datum',
  },
  incident: {
    title: 'Vorfall',
    type: 'Art des Vorfalls',
    gap: 'Seitenabstand',
    gapValue: '{{gap}}, gemessen vom Lenkerende bis zum Fahrzeug',
    gapUnknown: 'Kein Messwert des Sensors',
    date: 'Datum',
    localTime: 'Ortszeit',
    utcTime: 'Zeit in UTC',
    place: 'Ort',
    placeByCoordinates: 'Siehe Koordinaten',
    area: 'Ortslage',
    areas: { builtUp: 'Innerorts', outsideBuiltUp: 'Außerorts' },
    coordinates: 'Koordinaten (WGS 84)',
    noPosition: 'Es wurde keine GPS-Position aufgezeichnet',
    speed: 'Eigene Geschwindigkeit',
    clockNotSet:
      'Die Uhr des Geräts war nicht gestellt. Datum und Uhrzeit wurden deshalb nicht aufgezeichnet.',
    rebuiltTimes:
      'Die Uhr des Geräts ging während eines Teils der Fahrt falsch. Die Zeitangaben wurden aus seiner Laufzeit und der letzten gültigen Uhrzeit rekonstruiert.',
    stillCaption: 'Standbild aus dem Video bei {{offset}}',
    sketchCaption:
      'Skizze von {{length}} der Strecke. Der Punkt markiert den Vorfall, der Pfeil die Fahrtrichtung.',
  },
  law: {
    title: 'Rechtsgrundlage',
    citation:
      'Nach § 5 Abs. 4 StVO müssen Kraftfahrzeuge beim Überholen von Radfahrenden einen Seitenabstand von innerorts mindestens 1,5 m und außerorts mindestens 2 m einhalten.',
    shortfall: {
      builtUp: 'Der gemessene Abstand liegt {{shortfall}} unter dem Mindestabstand innerorts.',
      outsideBuiltUp:
        'Der gemessene Abstand liegt {{shortfall}} unter dem Mindestabstand außerorts.',
      unknown: 'Der gemessene Abstand liegt {{shortfall}} unter dem kleineren der beiden Werte.',
    },
  },
  account: {
    title: 'Angaben zum Hergang',
    numberPlate: 'Kennzeichen',
    vehicle: 'Fahrzeug',
    driver: 'Person am Steuer',
    description: 'Hergang',
    witnesses: 'Zeuginnen und Zeugen',
  },
  recorder: {
    title: 'Aufzeichnungsgerät',
    kind: 'Gerät',
    kinds: {
      unit: 'Fahrradkamera mit Abstandssensor',
      openbikesensor: 'OpenBikeSensor (Abstandssensor ohne Kamera)',
    },
    serialNumber: 'Seriennummer',
    firmware: 'Firmware',
    calibration: 'Der Sensor ist nicht amtlich geeicht.',
  },
  video: {
    title: 'Video',
    fileName: 'Dateiname',
    size: 'Dateigröße',
    sizeValue: '{{size}} ({{byteCount}} Byte)',
    length: 'Länge',
    lengthValue: '{{duration}}, Vorfall bei {{offset}}',
    sha256: 'SHA-256',
    unixCommand: 'Prüfung (macOS, Linux)',
    windowsCommand: 'Prüfung (Windows)',
    hashNote:
      'Gibt der Befehl die oben genannte SHA-256-Prüfsumme aus, ist die Videodatei seit der Beweissicherung unverändert.',
    noCamera: 'Es gibt kein Video, da das Gerät keine Kamera hat.',
    notRecorded: 'Das Gerät hat zu diesem Vorfall kein Video aufgezeichnet.',
    notIncluded: 'Das Gerät hat ein Video aufgezeichnet. Es lag für diesen Bericht nicht vor.',
  },
  reporter: {
    title: 'Meldende Person',
    name: 'Name',
    address: 'Anschrift',
    declaration:
      'Ich versichere, dass die Angaben in diesem Bericht (Kennung {{reference}}) nach bestem Wissen richtig sind.',
    placeAndDate: 'Ort, Datum',
    signature: 'Unterschrift',
  },
};

import type { FileErrorKind } from '../../lib/fileErrorKind';
import type { ErrorText } from '../translation';

export const fileErrors: Record<FileErrorKind, ErrorText> = {
  fileTooLarge: {
    title: 'Die Datei ist zu groß',
    message: 'Leeway importiert Dateien bis {{limitMb}}\u00a0MB, das sind etwa 30 Stunden Fahrt.',
  },
  fileUnreadable: {
    title: 'Die Datei lässt sich nicht öffnen',
    message: 'Liegt sie in einer Cloud, lade sie aufs Handy und wähle sie noch einmal aus.',
  },
  fileEmpty: {
    title: 'Die Datei ist leer',
    message:
      'Sie enthält keine Messungen. Vielleicht wurde der Sensor gleich wieder ausgeschaltet.',
  },
  fileNotRecognized: {
    title: 'Keine OpenBikeSensor-Datei',
    message:
      'Wähle eine CSV-Datei des Sensors. Aus einer Tabellenkalkulation speicherst du sie als „CSV UTF-8“.',
  },
  fileFormatUnsupported: {
    title: 'Unbekanntes Dateiformat',
    message: 'Die Datei hat das Format {{value}}. Leeway liest die OpenBikeSensor-Formate 1 und 2.',
  },
  fileColumnMissing: {
    title: 'Eine Spalte fehlt',
    message: 'Der Datei fehlt die Spalte „{{column}}“. Wähle die Originaldatei des Sensors.',
  },
  fileColumnRepeated: {
    title: 'Eine Spalte ist doppelt',
    message: 'Die Spalte „{{column}}“ kommt mehrmals vor. Behalte nur die ursprüngliche.',
  },
  fileQuoteUnclosed: {
    title: 'Ein Anführungszeichen stört',
    message:
      'In Zeile {{line}} steht ein einzelnes Anführungszeichen. Entferne es und versuche es erneut.',
  },
  fileRowIncomplete: {
    title: 'Eine Zeile ist unvollständig',
    message: 'Zeile {{line}} endet zu früh. Entferne sie oder wähle die Originaldatei.',
  },
  fileRowsOutOfOrder: {
    title: 'Die Reihenfolge stimmt nicht',
    message:
      'Zeile {{line}} wurde vor der Zeile darüber aufgezeichnet. Vielleicht wurde die Datei sortiert oder mit einer anderen zusammengefügt. Wähle die Originaldatei.',
  },
  fileDateInvalid: {
    title: 'Ein Datum ist unklar',
    message:
      'In Zeile {{line}} steht das Datum „{{value}}“. Leeway liest Angaben wie 31.01.2027 oder 2027\u201101\u201131 und rät nicht.',
  },
  fileTimeInvalid: {
    title: 'Eine Uhrzeit ist unklar',
    message: 'In Zeile {{line}} steht die Uhrzeit „{{value}}“. Leeway liest Angaben wie 17:05:30.',
  },
  fileValueInvalid: {
    title: 'Ein Wert ist ungültig',
    message:
      'In Zeile {{line}} steht „{{value}}“ in der Spalte „{{column}}“. Vielleicht hat eine Tabellenkalkulation den Wert verändert. Wähle die Originaldatei.',
  },
  fileHasNoRide: {
    title: 'Die Datei enthält keine Fahrt',
    message:
      'Sie hat weder Positionen noch bestätigte Überholvorgänge. Der Sensor hatte keinen GPS-Empfang oder blieb in einer Privatzone.',
  },
};

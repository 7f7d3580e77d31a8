import type { Manual } from './chapterIds';

export const manual: Manual = {
  pairing: {
    title: 'Koppeln und Sync',
    summary: 'Gerät verbinden und Fahrten kopieren',
    markdown: `
## Gerät koppeln

1. Schalte das Gerät ein und halte es nah an dein Handy.
2. Öffne **Geräte** und starte die Kopplung.
3. Erlaube Bluetooth und tippe in der Liste auf dein Gerät.
4. Wähle **Koppeln**, wenn dein Handy fragt.

Koppelst du dasselbe Gerät erneut, bleiben deine Fahrten erhalten.

## Fahrten synchronisieren

Tippe unter Fahrten auf **Sync**. Leeway weckt das Gerät per Bluetooth und verbindet sich mit seinem WLAN. Zuerst kommen alle Fahrten, dann die Videos: erst Stürze, dann die engsten Überholvorgänge.

Bis zum Ende hat dein Handy vielleicht kein Internet. Lass Leeway so lange geöffnet. Du kannst jederzeit abbrechen, beim nächsten Mal geht es an derselben Stelle weiter.

## Wofür die Berechtigungen sind

- **Bluetooth** findet das Gerät und startet sein WLAN.
- **Lokales Netzwerk** erlaubt auf dem iPhone das Kopieren vom Gerät.
- **Standort** verlangt Android, um einem WLAN beizutreten. Leeway liest die Position deines Handys nie aus. Wenn du ablehnst, kannst du dich selbst mit dem WLAN verbinden.
`,
  },
  recording: {
    title: 'Was aufgezeichnet wird',
    summary: 'Wann die Kamera ein Video speichert',
    markdown: `
## Während der ganzen Fahrt

Das Gerät zeichnet deine Strecke, dein Tempo und bei jedem Überholen den Abstand auf. Gemessen wird vom Lenkerende bis zum Fahrzeug.

## Nur bei einem Ereignis

In zwei Fällen speichert das Gerät ein kurzes Video:

- Ein Fahrzeug unterschreitet beim Überholen deinen Grenzwert.
- Das Gerät erkennt einen Sturz.

Eine ganze Fahrt wird nie als Video gespeichert. Ist der Speicher voll, überschreibt das Gerät alte Fahrten. Synchronisiere deshalb bald nach einem Vorfall.

## Dein Grenzwert

Als zu eng gilt ein Abstand unter dem Grenzwert. Bei den voreingestellten 150 cm sind 149 cm zu eng, 150 cm nicht.

Unter **Geräte** kannst du 100 bis 200 cm einstellen. Schon synchronisierte Fahrten behalten ihren Grenzwert.

## Fehlmessungen

Sensoren können falsch auslösen, etwa bei einem lauten Motorrad. Öffne das Ereignis und tippe auf **Kein Überholvorgang**. Es zählt dann nicht mehr für deine Werte, deine Brennpunkte und noch nicht gesendete Statistiken. Du kannst es wiederherstellen.
`,
  },
  evidence: {
    title: 'Beweise und Anzeige',
    summary: 'Vom Vorfall bis zur Polizei',
    markdown: `
## Sichern

Öffne das Ereignis und tippe auf **Als Beweis sichern**. Leeway behält eine eigene Kopie von Video und Messwerten, auch wenn du die Fahrt löschst oder das Gerät entfernst. Eine Sperre schützt den Beweis vor dem Löschen, bis du sie aufhebst.

## Bericht ergänzen

Trage Straße, Kennzeichen und Hergang ein, solange du dich gut erinnerst. Beschreibe möglichst die Person am Steuer: Verantwortlich ist, wer gefahren ist, nicht wem das Fahrzeug gehört.

Dein Name und deine Anschrift sind freiwillig. Die beschuldigte Person kann sie in der Akte sehen.

## Anzeigen

1. Tippe auf **Exportieren**. Teile die ZIP-Datei oder speichere Video und PDF in deinen Dateien.
2. Gib beides an die Polizei, die Bußgeldstelle oder deine Versicherung. Die meisten Bundesländer haben eine Onlinewache.
3. Warte nicht lange. Verkehrsverstöße können binnen Monaten verjähren.

Verschicke die ZIP-Datei unverändert. Messenger und Schnittprogramme verändern Videos, dann passt die Prüfsumme im Bericht nicht mehr.

Die Prüfsumme zeigt, dass die Videodatei unverändert ist. Der Sensor ist nicht amtlich geeicht. Ob dein Beweis verwertet wird, entscheidet die Behörde oder das Gericht. Leeway kann das nicht versprechen.

> **Veröffentliche nie ein Video.** Es zeigt Gesichter und Kennzeichen anderer. Ins Netz gestellt, kann es gegen den Datenschutz verstoßen und ihre Rechte verletzen.

## Vor einem Handywechsel

Exportiere vorher alle Beweise. Die Daten von Leeway sind von Backups ausgenommen und verschwinden, wenn du die App entfernst.
`,
  },
  privacy: {
    title: 'Datenschutz',
    summary: 'Was bei dir bleibt und was du teilen kannst',
    markdown: `
## Was auf deinem Handy bleibt

Fahrten, Strecken, Videos, Beweise und Angaben für Berichte verlassen dein Handy nur, wenn du sie selbst exportierst. Es gibt kein Konto, keine Werbung und kein Tracking.

## Gefahrenstatistik

Das Teilen ist aus, bis du es einschaltest. Dann merkt Leeway Zahlen aus deinen Fahrten vor, auch aus schon gespeicherten: Überholvorgänge, solche unter 150 cm und Stürze, pro 100-m-Quadrat und Stunde.

- Nahe Start, Ziel und Pausen ab 3 Minuten wird nichts geteilt. Leeway lässt dort ganze 1-km-Kacheln aus. Eine kurze Fahrt teilt deshalb nichts.
- Gesendet wird, wenn du auf **Jetzt hochladen** tippst. Sonst warten die Zahlen mindestens 7 Tage, damit du noch ohne Upload löschen kannst.
- Ein Upload nennt weder dich noch dein Gerät oder eine Fahrt. Wer den Upload selbst sähe, könnte trotzdem ein Stück Strecke erkennen. Deshalb addiert der Server ihn zu seinen Summen und bewahrt keinen Upload auf.
- Gesendete Zahlen lassen sich nicht zurückholen, weil nichts sie mit dir verbindet.

Schaltest du das Teilen aus, wird die Warteschlange geleert.

## Umfragen und Meldungen

Deine E-Mail-Adresse wird nur gesendet, wenn du der Stadt in einer Umfrage erlaubst, dich zu kontaktieren. Die Meldung einer Gefahrenstelle verschickst du selbst, sie ist also nicht anonym.

## Straßenkarte

Die Straßenkarte kommt von Google. Google erfährt dabei, welche Gegend du ansiehst. Sie bleibt aus, bis du sie einschaltest.
`,
  },
  deletion: {
    title: 'Daten löschen',
    summary: 'Eine Fahrt, alte Videos oder alles',
    markdown: `
## Eine Fahrt

**Fahrt löschen** entfernt Strecke, Ereignisse, Videos und noch nicht gesendete Zahlen. Gesicherte Beweise bleiben.

Das Gerät behält seine eigene Kopie. Leeway merkt sich nur die Nummer der Fahrt, damit sie beim Synchronisieren nicht zurückkommt. Willst du sie wiederhaben, öffne dein Gerät unter **Geräte** und importiere gelöschte Fahrten erneut.

## Alte Videos

Öffne **Optionen**, **Speicher** und tippe auf **Speicher freigeben**. Das entfernt Videos von Fahrten, nie Beweise. Das Synchronisieren pausiert, wenn weniger als 200 MB frei bleiben würden.

## Alles

**Alle Daten ohne Upload löschen** in den Optionen stoppt jeden Sync und Upload. Es löscht Fahrten, Videos, Beweise, Angaben für Berichte, Umfrageantworten und Warteschlangen und sendet nichts.

Das bleibt:

- Gesperrte Beweise, sofern du sie nicht entsperrst.
- Deine Kopplungen, Einstellungen und Einwilligungen.
- Die Kopie deiner Fahrten auf dem Gerät.
- Exportierte Dateien und schon gesendete Zahlen.

Entfernst du ein Gerät, wird sein WLAN-Passwort gelöscht. Deine Fahrten bleiben.
`,
  },
  troubleshooting: {
    title: 'Hilfe bei Problemen',
    summary: 'Wenn Koppeln oder Sync nicht klappt',
    markdown: `
## Kein Gerät gefunden

Prüfe, ob das Gerät eingeschaltet, geladen und in der Nähe ist und ob Bluetooth an ist. Ältere Android-Handys brauchen zusätzlich den Standort. Vielleicht ist auch noch ein anderes Handy mit dem Gerät verbunden.

## Keine Verbindung zum WLAN

Verbinde dich selbst. Netzwerkname und Passwort siehst du beim Synchronisieren. Warnt Android, dass das Netzwerk kein Internet hat, behalte die Verbindung bei. Kehre dann zu Leeway zurück, und es geht weiter.

Prüfe auf dem iPhone außerdem, ob in den Einstellungen **Lokales Netzwerk** für Leeway eingeschaltet ist.

## Ein anderes Gerät antwortet

Dein Handy ist im WLAN eines anderen Geräts. Schalte es aus und synchronisiere erneut.

## Ein Video ist fehlgeschlagen

Geh näher ans Gerät und versuch es noch einmal. Die Übertragung macht an derselben Stelle weiter. Ein überschriebenes Video lässt sich nicht retten, die Messung kannst du aber weiterhin als Beweis sichern.

## Eine Fahrt zeigt „Datum unbekannt“

Dem Gerät fehlte das GPS-Signal, um seine Uhr zu stellen. Schalte es eine Minute vor der Fahrt im Freien ein.

## Uploads bleiben liegen

Sie warten, solange du offline oder im WLAN des Geräts bist, und werden später gesendet.

## Etwas anderes

Starte Leeway und das Gerät neu. Installiere Leeway erst neu, wenn du deine Beweise exportiert hast, denn dabei werden sie gelöscht.
`,
  },
};

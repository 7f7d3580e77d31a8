import type { Manual } from './chapterIds';

export const manual: Manual = {
  pairing: {
    title: 'Koppeln und Sync',
    summary: 'Gerät verbinden und Fahrten kopieren',
    markdown: `
## Gerät koppeln

1. Schalte das Gerät ein und halte es nah an dein Handy.
2. Öffne **Geräte** und tippe auf **Gerät koppeln**.
3. Erlaube Bluetooth und tippe in der Liste auf dein Gerät.
4. Wähle **Koppeln**, wenn dein Handy fragt.

Koppelst du dasselbe Gerät erneut, bleiben deine Fahrten erhalten.

## Fahrten synchronisieren

Tippe unter Fahrten auf **Sync**. Leeway weckt das Gerät per Bluetooth und verbindet sich mit seinem WLAN. Zuerst kommen alle Fahrten, dann die Videos: erst Stürze, dann die engsten Überholvorgänge.

Bis zum Ende hat dein Handy vielleicht kein Internet. Lass Leeway so lange geöffnet. Du kannst jederzeit abbrechen, beim nächsten Mal geht es an derselben Stelle weiter.

## Fahrten vom OpenBikeSensor

Tippe unter **Geräte** auf **Aus Datei importieren** und wähle seine CSV-Dateien.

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

Öffne dein Gerät unter **Geräte** und tippe auf **Grenzwert festlegen**. Möglich sind 100 bis 200 cm. Schon synchronisierte Fahrten behalten ihren Grenzwert.

## Fehlmessungen

Sensoren können falsch auslösen, etwa bei einem lauten Motorrad. Öffne das Ereignis und tippe auf **Kein Überholvorgang**. Es zählt dann nicht mehr für deine Werte, deine Brennpunkte und noch nicht gesendete Statistiken. Du kannst es wiederherstellen.
`,
  },
  evidence: {
    title: 'Beweise und Anzeige',
    summary: 'Vom Vorfall bis zur Polizei',
    markdown: `
## Sichern

Öffne das Ereignis und tippe auf **Als Beweis sichern**. Leeway behält eine eigene Kopie von Video und Messwerten, auch wenn du die Fahrt löschst oder das Gerät entfernst. **Sperren** schützt den Beweis vor dem Löschen, bis du die Sperre aufhebst.

## Bericht ergänzen

Tippe auf **Angaben ergänzen** und trage Straße, Kennzeichen und Hergang ein, solange du dich gut erinnerst. Beschreibe möglichst die Person am Steuer: Belangt wird, wer gefahren ist, nicht der Halter oder die Halterin.

Dein Name und deine Anschrift sind freiwillig. Die beschuldigte Person kann sie in der Akte sehen.

## Anzeigen

1. Tippe auf **Exportieren**. Wähle **Teilen** für eine ZIP-Datei oder **In Dateien sichern** für Video und PDF.
2. Gib beides an die Polizei, die Bußgeldstelle oder deine Versicherung. Die meisten Bundesländer haben eine Onlinewache.
3. Warte nicht lange. Verkehrsverstöße können binnen Monaten verjähren.

Verschicke die ZIP-Datei unverändert. Messenger und Schnittprogramme verändern Videos, dann passt die Prüfsumme im Bericht nicht mehr.

Die Prüfsumme zeigt, dass die Videodatei unverändert ist. Der Sensor ist nicht amtlich geeicht. Ob dein Beweis verwertet wird, entscheidet die Behörde oder das Gericht. Leeway kann das nicht versprechen.

> **Veröffentliche nie ein Video.** Es zeigt Gesichter und Kennzeichen anderer. Ins Netz gestellt, kann es gegen den Datenschutz verstoßen und ihre Rechte verletzen.

## Wenn das Video beschädigt ist

Leeway prüft das Video vor jedem Export und gibt kein verändertes aus. Nutze einen früheren Export. Hast du die Fahrt noch, kannst du auch deine Angaben notieren, den Beweis löschen und das Ereignis neu sichern.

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

- Nahe Start, Ziel und Pausen ab 3 Minuten wird nichts geteilt. Leeway lässt dort ganze 1-km-Kacheln aus. Von einer kurzen Fahrt wird deshalb nichts geteilt.
- Gesendet wird, wenn du auf **Jetzt hochladen** tippst. Sonst sendet Leeway einmal pro Woche, was seit 7 Tagen wartet. So kannst du noch ohne Upload löschen.
- Ein Upload nennt weder dich noch dein Gerät oder eine Fahrt. Wer den Upload selbst sähe, könnte trotzdem ein Stück Strecke erkennen. Deshalb addiert der Server ihn zu seinen Summen und bewahrt keinen Upload auf.
- Dein Handy merkt sich gesendete Quadrate 7 Tage lang, um jedes höchstens einmal pro Woche zu senden.
- Gesendete Zahlen lassen sich nicht zurückholen, weil nichts sie mit dir verbindet.

Schaltest du das Teilen aus, wird die Warteschlange geleert.

## Umfragen und Meldungen

Deine E-Mail-Adresse wird nur gesendet, wenn du in einer Umfrage **Die Stadt darf mich kontaktieren** anhakst. Die Meldung einer Gefahrenstelle verschickst du selbst, sie ist also nicht anonym.

## Straßenkarte

Die Straßenkarte kommt von Google. Google erfährt dabei, welche Gegend du ansiehst. Sie bleibt aus, bis du sie einschaltest.
`,
  },
  deletion: {
    title: 'Daten löschen',
    summary: 'Fahrten, Beweise, Videos oder alles',
    markdown: `
## Eine Fahrt

**Fahrt löschen** entfernt Strecke, Ereignisse, Videos und noch nicht gesendete Zahlen. Gesicherte Beweise bleiben. Auch die Liste gesendeter Quadrate bleibt, bis ihre 7 Tage um sind oder du alles löschst.

Das Gerät behält seine eigene Kopie. Leeway merkt sich die Nummer der Fahrt und ob sie geteilt wurde. So kommt sie beim Synchronisieren nicht zurück und wird nie doppelt geteilt. Willst du sie wiederhaben, öffne dein Gerät unter **Geräte** und tippe auf **Gelöschte Fahrten erneut importieren**.

## Ein Beweis

Öffne ihn unter **Beweise** und tippe auf **Löschen**. Hebe vorher seine Sperre auf.

## Alte Videos

Öffne **Optionen**, **Speicher** und tippe auf **Speicher freigeben**. Das entfernt Videos von Fahrten, nie Beweise. Das Synchronisieren pausiert, wenn weniger als 200 MB frei bleiben würden.

## Alles

**Alle Daten ohne Upload löschen** in den Optionen stoppt jeden Sync und Upload. Es löscht Fahrten, Videos, Beweise, Angaben für Berichte, Umfrageantworten, Warteschlangen und die Liste gesendeter Quadrate. Gesendet wird nichts.

Das bleibt:

- Gesperrte Beweise, sofern du sie nicht entsperrst.
- Deine Kopplungen, Einstellungen, Einwilligungen und E-Mail-Adresse.
- Die Kopie deiner Fahrten auf dem Gerät und ihre Nummern auf dem Handy.
- Exportierte Dateien und schon gesendete Zahlen.

**Entfernen** löscht das WLAN-Passwort eines Geräts. Deine Fahrten bleiben.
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

Dein Handy ist im WLAN eines anderen Geräts. Schalte dieses Gerät aus und synchronisiere erneut.

## Ein Video kam nicht an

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

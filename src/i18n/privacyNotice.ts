import type { Language } from '../domain/types';

/** The information of GDPR Art. 13 as Markdown. The screen names the controller above it. */
export const PRIVACY_NOTICES: Record<Language, string> = {
  en: `
## Stored on your phone

Leeway stores your rides with their routes, measurements and videos, your evidence and report details, survey answers, your settings and e-mail address, and each unit’s Wi-Fi password. It needs them to show and export your rides. The operator has no access to them.

They stay until you delete them or remove the app. Of a deleted ride, Leeway keeps its number and whether it was shared. If you share statistics, it also stores unsent counts. It remembers sent squares for 7 days, even if you delete their ride.

Rides, videos and evidence are left out of iCloud and Android backups.

## Hazard statistics

**What:** with your consent, the number of overtakes, close overtakes and falls per 100 m square and hour. Nothing from near your start, end or stops, and no name or identifier.

**To whom and why:** to the operator’s server, to find hazard spots. Cities receive only totals for squares with at least 30 events and at least 5 uploads in one week.

**How long:** an upload can show part of a route, so the server adds it to its totals and does not keep it. Totals have no time limit and can’t be traced to you or recalled. A random key that prevents double counting is kept for 90 days.

## Surveys

**What:** with your consent, Leeway fetches open surveys and sends the answers that you submit. Your e-mail address is sent only if you tick “The city may contact me”.

**To whom and why:** to the operator’s server and the city that asks, to plan safer cycling infrastructure.

**How long:** answers have no time limit and carry no identifier. Your address is stored apart from them and deleted 90 days after the survey closes, or sooner if you ask.

## Your IP address

The server sees your IP address during a request and holds it briefly in memory to limit abuse (legitimate interest, Art. 6 (1) (f) GDPR). It neither logs nor stores it.

## Street map

If you turn on the street map, Google receives your IP address, device information and the area that you look at, and may process them in the USA under its own privacy policy (policies.google.com/privacy).

## Your exports

Evidence, ride files and hazard reports go only where you send them.

## Legal basis

Statistics, surveys and the street map rest on your consent (Art. 6 (1) (a) GDPR, § 25 TDDDG). All are voluntary, and Leeway works without them. You can withdraw consent in Settings at any time; this does not affect what was sent before. There is no automated decision-making or profiling.

## Your rights

You have the right to access, rectification, erasure, restriction, data portability and objection (Art. 15 to 21 GDPR). Settings lets you export and delete the data on your phone. For an e-mail address that you sent, contact the operator.

You can complain to a data protection authority, for example where you live (Art. 77 GDPR).
`,
  de: `
## Auf deinem Handy gespeichert

Leeway speichert deine Fahrten mit Strecken, Messwerten und Videos, deine Beweise und Angaben für Berichte, Umfrageantworten, deine Einstellungen und E-Mail-Adresse sowie das WLAN-Passwort jedes Geräts. Das ist nötig, um deine Fahrten zu zeigen und zu exportieren. Der Betreiber hat darauf keinen Zugriff.

Die Daten bleiben, bis du sie löschst oder die App entfernst. Von einer gelöschten Fahrt bleibt ihre Nummer und ob sie geteilt wurde. Teilst du Statistiken, speichert Leeway außerdem ungesendete Zahlen. Gesendete Quadrate merkt es sich 7 Tage lang, auch wenn du die Fahrt löschst.

Fahrten, Videos und Beweise sind von iCloud- und Android-Backups ausgenommen.

## Gefahrenstatistik

**Was:** mit deiner Einwilligung die Zahl der Überholvorgänge, engen Überholvorgänge und Stürze pro 100-m-Quadrat und Stunde. Nichts aus der Nähe von Start, Ziel oder Pausen, kein Name und keine Kennung.

**An wen und wozu:** an den Server des Betreibers, um Gefahrenstellen zu finden. Städte erhalten nur Summen für Quadrate mit mindestens 30 Ereignissen und mindestens 5 Uploads in einer Woche.

**Wie lange:** Ein Upload kann ein Stück Strecke erkennen lassen. Deshalb addiert der Server ihn zu seinen Summen und bewahrt ihn nicht auf. Die Summen bleiben unbefristet und lassen sich weder dir zuordnen noch zurückholen. Ein Zufallsschlüssel gegen Doppelzählung bleibt 90 Tage gespeichert.

## Umfragen

**Was:** Mit deiner Einwilligung ruft Leeway offene Umfragen ab und sendet die Antworten, die du abschickst. Deine E-Mail-Adresse wird nur gesendet, wenn du der Stadt erlaubst, dich zu kontaktieren.

**An wen und wozu:** an den Server des Betreibers und die fragende Stadt, um sicherere Radwege zu planen.

**Wie lange:** Antworten bleiben unbefristet und tragen keine Kennung. Deine Adresse liegt getrennt davon und wird 90 Tage nach Ende der Umfrage gelöscht, auf Wunsch früher.

## Deine IP-Adresse

Der Server sieht bei einer Anfrage deine IP-Adresse und hält sie kurz im Arbeitsspeicher, um Missbrauch zu begrenzen (berechtigtes Interesse, Art. 6 Abs. 1 lit. f DSGVO). Sie wird weder protokolliert noch gespeichert.

## Straßenkarte

Schaltest du die Straßenkarte ein, erhält Google deine IP-Adresse, Geräteinformationen und die angezeigte Gegend. Google kann sie nach seiner eigenen Datenschutzerklärung (policies.google.com/privacy) auch in den USA verarbeiten.

## Deine Exporte

Beweise, Fahrtdateien und Meldungen gehen nur dorthin, wohin du sie schickst.

## Rechtsgrundlage

Statistik, Umfragen und Straßenkarte beruhen auf deiner Einwilligung (Art. 6 Abs. 1 lit. a DSGVO, § 25 TDDDG). Alles ist freiwillig, Leeway funktioniert auch ohne. Du kannst die Einwilligung jederzeit in den Optionen widerrufen; schon Gesendetes bleibt davon unberührt. Es gibt keine automatisierten Entscheidungen und kein Profiling.

## Deine Rechte

Du hast das Recht auf Auskunft, Berichtigung, Löschung, Einschränkung, Datenübertragbarkeit und Widerspruch (Art. 15 bis 21 DSGVO). Die Daten auf deinem Handy kannst du in den Optionen exportieren und löschen. Wegen einer gesendeten E-Mail-Adresse wende dich an den Betreiber.

Du kannst dich bei einer Datenschutzaufsichtsbehörde beschweren, etwa an deinem Wohnort (Art. 77 DSGVO).
`,
};

import type { welcome as english } from '../en/welcome';
import type { Translation } from '../translation';

export const welcome: Translation<typeof english> = {
  pages: {
    distance: {
      title: 'Sieh, wo Autos zu eng überholen',
      message:
        'Dein Gerät misst bei jedem Überholen den Abstand. Leeway zeigt die engen Stellen auf der Karte und macht Beweise daraus.',
    },
    recording: {
      title: 'Video nur, wenn etwas passiert',
      message:
        'Die Kamera speichert nur bei zu engem Überholen oder einem Sturz ein Video. Strecke und Abstände werden während der ganzen Fahrt aufgezeichnet.',
    },
    consent: {
      title: 'Du bestimmst, was du teilst',
      message: 'Videos werden nie hochgeladen.',
    },
  },
  minimumGap: '1,5 m',
  progress: 'Seite {{number}} von {{total}}',
  next: 'Weiter',
  pair: 'Gerät koppeln',
  skipPairing: 'Später koppeln',
  privacyNotice: 'Mehr zum Datenschutz lesen',
};

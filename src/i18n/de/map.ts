import type { map as english } from '../en/map';
import type { Translation } from '../translation';

export const map: Translation<typeof english> = {
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  resetView: 'Kartenausschnitt zurücksetzen',
  expand: 'Karte im Vollbild öffnen',
  chooseCenter: 'Kartenmitte auswählen',
  scale: 'Maßstab: {{distance}}',
  start: 'Start',
  end: 'Ziel',
  eventMarker: 'Kartenmarkierung: {{description}}',
  streetMap: {
    show: 'Straßenkarte zeigen',
    disclosure: 'Google sieht die Gegend',
    hide: 'Straßenkarte ausblenden',
    loading: 'Straßenkarte lädt',
    offline: 'Offline keine Straßenkarte',
    failed: 'Straßenkarte lädt nicht',
  },
};

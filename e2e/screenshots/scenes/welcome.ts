import { press, typeText, waitForText } from '../../support/actions';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'pages',
    options: { settings: { hasCompletedWelcome: false } },
    async run(session) {
      const { t, capture, captureScrolled } = session;
      await waitForText(session, t('welcome.pages.distance.title'));
      await capture('distance');
      await press(session, t('welcome.next'));
      await capture('recording');
      await press(session, t('welcome.next'));
      await captureScrolled('consent');
      await typeText(session, t('settings.email.label'), 'rider@example');
      await press(session, t('welcome.pair'));
      await waitForText(session, t('settings.email.invalid'));
      await capture('invalid-email');
    },
  },
  {
    name: 'database fails to open',
    options: { switches: { isDatabaseOpenFailing: true } },
    async run(session) {
      await waitForText(session, session.t('errors.databaseUnavailable.title'));
      await session.capture('database-unavailable');
    },
  },
];

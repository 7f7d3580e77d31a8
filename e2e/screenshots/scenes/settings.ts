import { MANUALS } from '../../../src/i18n/manual';
import { MANUAL_CHAPTER_IDS } from '../../../src/i18n/manual/chapterIds';
import { openTab, press, typeText, waitForText } from '../../support/actions';
import { pairUnit, syncRides } from '../../support/flows';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'sheets',
    options: { switches: { streetMap: 'working' } },
    async run(session) {
      const { t, capture, captureScrolled } = session;
      await openTab(session, 'Settings');
      await captureScrolled('list');

      await press(session, t('settings.privacyNotice.title'));
      await waitForText(session, t('settings.privacyNotice.noOperator'));
      await capture('privacy-notice-without-operator');
      await press(session, t('common.back'));

      await press(session, new RegExp(`^${t('settings.email.title')},`));
      await typeText(session, t('settings.email.label'), 'kim@example');
      await press(session, t('common.save'));
      await capture('email-invalid');
      await typeText(session, t('settings.email.label'), 'kim@example.org');
      await press(session, t('common.save'));
      await waitForText(session, t('settings.email.saved'));
      await capture('email-saved');

      await session.setSwitches({ isPreferencesWriteFailing: true });
      await press(session, new RegExp(`^${t('settings.consent.surveys')}`), 'switch');
      await waitForText(session, t('errors.unexpected.title'));
      await capture('save-failed');

      await press(session, new RegExp(`^${t('settings.language.title')},`));
      await capture('language');
    },
  },
  {
    name: 'manual and legal texts',
    options: {
      switches: { operator: { name: 'Radverkehr Leipzig e. V.', contact: 'privacy@example.org' } },
    },
    async run(session) {
      const { t, capture, captureScrolled, language } = session;
      await openTab(session, 'Settings');
      await press(session, t('settings.manual.title'));
      await capture('manual');
      for (const chapterId of MANUAL_CHAPTER_IDS) {
        await press(session, new RegExp(`^${MANUALS[language][chapterId].title},`));
        await captureScrolled(`manual-${chapterId}`);
      }
      await press(session, t('common.back'));
      await press(session, t('common.back'));

      await press(session, t('settings.privacyNotice.title'));
      await captureScrolled('privacy-notice');
      await press(session, t('common.back'));
      await press(session, t('settings.licenses.title'));
      await capture('licenses');
      await press(session, /, MIT$/);
      await capture('license-text');
    },
  },
  {
    name: 'storage and deletion',
    async run(session) {
      const { t, capture, captureScrolled } = session;
      await pairUnit(session);
      await syncRides(session);
      await openTab(session, 'Settings');

      await session.setSwitches({ database: 'failing' });
      await press(session, t('settings.storage.title'));
      await waitForText(session, t('errors.unexpected.title'));
      await capture('storage-error');
      await session.setSwitches({ database: 'pending' });
      await press(session, t('common.tryAgain'));
      await capture('storage-loading');
      await session.setSwitches({ database: 'working' });
      await waitForText(session, t('settings.storage.used'));
      await captureScrolled('storage');
      await press(session, t('settings.storage.freeUp'));
      await capture('storage-confirmation');
      await session.setSwitches({ database: 'pending', databaseStatementFilter: 'UPDATE clips' });
      await press(session, t('settings.storage.confirm'));
      await capture('storage-in-progress');
      await session.setSwitches({ database: 'working' });
      await waitForText(session, t('settings.storage.emptyTitle'));
      await capture('storage-empty');
      await press(session, t('common.back'));

      await press(session, t('settings.deleteAll.action'));
      await captureScrolled('delete-all');
      await typeText(session, t('settings.deleteAll.field'), 'DELETE');
      await session.setSwitches({ database: 'pending', databaseStatementFilter: 'FROM rides' });
      await press(session, t('settings.deleteAll.confirm'));
      await capture('delete-all-in-progress');
      await session.setSwitches({ database: 'working' });
      await waitForText(session, t('settings.deleteAll.done'));
      await capture('delete-all-done');
    },
  },
];

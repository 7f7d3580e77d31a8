import { act, screen } from '@testing-library/react-native';

import { createTestPlatform } from '../test/createTestPlatform';
import { attachFakeBackend, TEST_SURVEY } from '../test/fakeBackend';
import { openTab, press, renderTestApp, typeText } from '../test/renderTestApp';
import { seedRide } from '../test/rideFixtures';

const SURVEY_LABEL = new RegExp(`^${TEST_SURVEY.title}`);

async function renderSurveyScreen() {
  const platform = createTestPlatform();
  const backend = attachFakeBackend(platform);
  backend.surveys = [TEST_SURVEY];
  const consent = { surveys: true, email: 'rider@example.org' };
  await renderTestApp({ platform, seed: ({ settings }) => settings.updateSettings({ consent }) });
  await openTab('Share');
  await press(SURVEY_LABEL);
  return { platform, backend };
}

describe('a survey', () => {
  it('submits all three kinds of answer, and keeps the e-mail address on the phone', async () => {
    const { backend } = await renderSurveyScreen();

    await press('Unsafe', 'radio');
    await press('Potholes', 'checkbox');
    await press('Close passes', 'checkbox');
    await typeText('What should change?', 'Wider lanes');
    await press('Submit answers');

    await screen.findByText('Thank you for answering');
    const answers = {
      safety: 'Unsafe',
      problems: ['Close passes', 'Potholes'],
      comment: 'Wider lanes',
    };
    expect(backend.submissions).toEqual([{ surveyId: TEST_SURVEY.id, answers }]);
  });

  it('queues an answer offline, and sends it with the ticked address on reconnect', async () => {
    const { platform, backend } = await renderSurveyScreen();
    await act(async () => platform.network.setConnected(false));

    await press('Safe', 'radio');
    await press(/^The city may contact me/, 'checkbox');
    await press('Submit answers');
    await screen.findByText('Your answers are queued');
    await act(async () => platform.network.setConnected(true));

    await screen.findByText('Thank you for answering');
    expect(backend.submissions).toMatchObject([{ contactEmail: 'rider@example.org' }]);
  });

  it('keeps a draft when the rider leaves', async () => {
    await renderSurveyScreen();

    await typeText('What should change?', 'Wider lanes');
    await press('Back');
    await press(/, Draft$/);

    expect(await screen.findByDisplayValue('Wider lanes')).toBeVisible();
  });
});

describe('a hazard report', () => {
  it('asks for what is missing, and then shares the finished message', async () => {
    const platform = await renderTestApp({ seed: seedRide });
    await openTab('Share');
    await press('Report a hazard to your city');

    await press('Share report');
    await screen.findByText('Say where the hazard is.');
    await press('Choose the centre of the map');
    await press('Dangerous junction', 'radio');
    await typeText('Description (optional)', 'Drivers turn without looking.');
    await press('Share report');

    expect(platform.recorded.sharedTexts).toEqual([
      expect.stringMatching(
        /Problem: Dangerous junction\nCoordinates: 51\.\d{5}, 12\.\d{5}\n.*\n\nDrivers turn without/,
      ),
    ]);
  });

  it('starts with the place and the gap of the event that it is opened from', async () => {
    const platform = await renderTestApp({
      seed: (services) => seedRide(services, { events: [{}] }),
    });
    await press(/07:42/);
    await press(/^Close overtake · 120/);
    await press('Report hazard');

    await press('Share report');

    const [message] = platform.recorded.sharedTexts;
    expect(message).toContain('Coordinates: 51.32248, 12.37000');
    expect(message).toContain('1 close overtake, smallest gap 120\u00a0cm');
  });

  it('takes no position from a map that has neither routes nor streets', async () => {
    await renderTestApp();
    await openTab('Share');

    await press('Report a hazard to your city');

    await screen.findByText('Without rides or the street map, name the place below.');
    expect(screen.queryByRole('button', { name: 'Choose the centre of the map' })).toBeNull();
  });

  it('leaves without a question once the rider is done', async () => {
    await renderTestApp();
    await openTab('Share');
    await press('Report a hazard to your city');
    await typeText('Street or landmark', 'Station Road');
    await press('Something else', 'radio');
    await press('Share report');

    await press('Done');

    expect(await screen.findByRole('heading', { name: 'Share & Surveys' })).toBeVisible();
  });
});

import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  queueDraft,
  revertQueuedAnswersToDrafts,
  selectQueuedAnswer,
  updateAnswerStatus,
  upsertDraft,
} from '../../database/surveyAnswers';
import {
  closeSurvey,
  deleteClosedSurveys,
  replaceOpenSurveys,
  selectSurvey,
  selectSurveys,
} from '../../database/surveys';
import { WEEK_MS } from '../../domain/instant';
import {
  findDraftProblem,
  normalizeAnswers,
  type Survey,
  type SurveyDraft,
} from '../../domain/surveys';
import { createBackgroundTask } from '../../lib/backgroundTask';
import { getErrorKind, LeewayError } from '../../lib/errors';
import { subscribeToAvailability } from '../api/availability';
import { fetchOpenSurveys, postAnswers } from '../api/surveys';
import type { ServiceContext } from '../serviceContext';

/** How long a closed survey and its answer stay on the phone. */
const CLOSED_SURVEY_RETENTION_MS = 2 * WEEK_MS;

export interface SurveyActivity {
  /** `loaded` once the list has been fetched since `start`, even if a later fetch failed. */
  listStatus: 'pending' | 'failed' | 'loaded';
  /** True when the last request met a timeout, a 5xx or no server. */
  isServerUnreachable: boolean;
}

export interface SurveyService {
  activity: StoreApi<SurveyActivity>;
  /** Recovers from an interrupted run and starts background work. Can follow `stop`. */
  start(): Promise<void>;
  /** Aborts running work and resolves when it has ended. */
  stop(): Promise<void>;
  /** Sends queued answers and fetches the list. A failure shows in `activity` and is retried. */
  refreshSurveys(): Promise<void>;
  /** The cached surveys, ordered by closing time. */
  listSurveys(): Promise<Survey[]>;
  /** Rejects with `notFound`. */
  getSurvey(surveyId: string): Promise<Survey>;
  saveDraft(surveyId: string, draft: SurveyDraft): Promise<void>;
  /** Queues the answer, attempts to send it, and returns the survey with the answer's status. */
  submitAnswer(surveyId: string, draft: SurveyDraft): Promise<Survey>;
}

export function createSurveyService(context: ServiceContext): SurveyService {
  const { database, platform, settings, changes } = context;
  const initialActivity: SurveyActivity = { listStatus: 'pending', isServerUnreachable: false };
  const activity = createStore(() => initialActivity);
  let unsubscribers: (() => void)[] = [];
  /** The list is fetched only on request, so that a launch alone contacts no server. */
  let isListRequested = false;
  /** Stays set when surveys are turned on again before the queued answers have been reverted. */
  let isQueueRevoked = false;

  const hasConsent = (): boolean => settings.store.getState().consent.surveys;

  async function sendQueuedAnswers(signal: AbortSignal): Promise<void> {
    let answer = await selectQueuedAnswer(database);
    while (answer) {
      const outcome = await postAnswers(context, answer, signal);
      if (outcome === 'closed') {
        await closeSurvey(database, answer.surveyId, platform.clock.now());
      }
      const status = outcome === 'accepted' ? 'sent' : 'failed';
      await updateAnswerStatus(database, answer.surveyId, status);
      changes.notify('surveys');
      answer = await selectQueuedAnswer(database);
    }
  }

  async function fetchList(signal: AbortSignal): Promise<void> {
    const surveys = await fetchOpenSurveys(context, signal);
    const now = platform.clock.now();
    await database.runTransaction((transaction) => replaceOpenSurveys(transaction, surveys, now));
    isListRequested = false;
    changes.notify('surveys');
    activity.setState({ listStatus: 'loaded' });
  }

  const exchangeTask = createBackgroundTask(async (signal) => {
    if (isQueueRevoked) {
      await revertQueuedAnswersToDrafts(database);
      isQueueRevoked = false;
      changes.notify('surveys');
    }
    await deleteClosedSurveys(database, platform.clock.now() - CLOSED_SURVEY_RETENTION_MS);
    if (!hasConsent()) {
      return;
    }
    try {
      await sendQueuedAnswers(signal);
      if (isListRequested) {
        await fetchList(signal);
      }
      activity.setState({ isServerUnreachable: false });
    } catch (error) {
      const kind = getErrorKind(error);
      if (kind !== 'cancelled') {
        activity.setState(({ listStatus }) => ({
          listStatus: listStatus === 'loaded' ? 'loaded' : 'failed',
          isServerUnreachable: kind === 'serverUnreachable' || kind === 'serverRejected',
        }));
      }
      throw error;
    }
  });

  /** A failed run is retried, and shows in `activity` and in the answer's status. */
  async function attemptExchange(): Promise<void> {
    await exchangeTask.run().catch(() => undefined);
  }

  function applyConsent(): void {
    if (!hasConsent()) {
      isQueueRevoked = true;
      isListRequested = false;
      exchangeTask.abort();
      activity.setState(initialActivity);
    }
    exchangeTask.trigger();
  }

  async function getSurvey(surveyId: string): Promise<Survey> {
    const survey = await selectSurvey(database, surveyId);
    if (survey === null) {
      throw new LeewayError('notFound', `No cached survey has surveyId ${surveyId}`);
    }
    return survey;
  }

  return {
    activity,
    async start() {
      unsubscribers = [
        settings.store.subscribe(({ consent }, previous) => {
          if (consent.surveys !== previous.consent.surveys) {
            applyConsent();
          }
        }),
        subscribeToAvailability(context, exchangeTask.trigger),
      ];
      exchangeTask.start();
      applyConsent();
    },
    async stop() {
      unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
      await exchangeTask.stop();
      isListRequested = false;
      activity.setState(initialActivity);
    },
    refreshSurveys() {
      isListRequested = hasConsent();
      return attemptExchange();
    },
    listSurveys: () => selectSurveys(database),
    getSurvey,
    async saveDraft(surveyId, draft) {
      await upsertDraft(database, surveyId, draft);
      changes.notify('surveys');
    },
    async submitAnswer(surveyId, draft) {
      const { questions } = await getSurvey(surveyId);
      const problem = findDraftProblem(draft, questions);
      if (problem !== null) {
        throw new RangeError(`draft must be submittable, received one with the problem ${problem}`);
      }
      const submission = {
        answers: normalizeAnswers(draft.answers, questions),
        contactEmail: draft.contactEmail?.trim() ?? null,
      };
      await database.runTransaction(async (transaction) => {
        await upsertDraft(transaction, surveyId, submission);
        await queueDraft(transaction, surveyId, {
          idempotencyKey: platform.crypto.createUuid(),
          submittedAt: platform.clock.now(),
        });
      });
      await attemptExchange();
      changes.notify('surveys');
      return getSurvey(surveyId);
    },
  };
}

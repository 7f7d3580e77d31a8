import {
  answerSubmissionSchema,
  createSegmentListSchema,
  IDEMPOTENCY_KEY_HEADER,
  validateAnswers,
  type AnswerSubmission,
  type Segment,
  type Survey,
} from '../protocol/backend';
import { routeRequests, TEST_BACKEND_URL, type TestPlatform } from './createTestPlatform';

export interface BackendCall {
  method: string;
  path: string;
  headers: Record<string, string>;
  idempotencyKey: string | undefined;
  body: unknown;
}

/**
 * A number is the status of every response. `refuse`: the connection fails. `stall`: there is no
 * response until the request is aborted. `loseResponse`: the request is stored, and then fails.
 */
export type BackendFault = number | 'refuse' | 'stall' | 'loseResponse';

export interface FakeBackend {
  calls: BackendCall[];
  /** What the server has counted. A repeated idempotency key adds nothing. */
  segments: Segment[];
  submissions: (AnswerSubmission & { surveyId: string })[];
  surveys: Survey[];
  fault: BackendFault | null;
}

export const TEST_SURVEY: Survey = {
  id: 'ring-road',
  title: 'Cycling on the ring road',
  closesAt: '2079-01-31T23:00:00.000Z',
  questions: [
    { id: 'safety', text: 'How safe do you feel?', kind: 'single', options: ['Safe', 'Unsafe'] },
    {
      id: 'problems',
      text: 'What have you run into?',
      kind: 'multi',
      options: ['Close passes', 'Parked cars', 'Potholes'],
    },
    { id: 'comment', text: 'What should change?', kind: 'text', options: [] },
  ],
};

function rejectOnAbort(signal: AbortSignal | null | undefined): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

/** Answers the platform's backend requests, validating them with the server's own schemas. */
export function attachFakeBackend(platform: TestPlatform): FakeBackend {
  const backend: FakeBackend = {
    calls: [],
    segments: [],
    submissions: [],
    surveys: [],
    fault: null,
  };
  const segmentListSchema = createSegmentListSchema(() => platform.clock.now());
  const storedKeys = new Set<string | undefined>();
  const isOpen = (survey: Survey) => Date.parse(survey.closesAt) > platform.clock.now();

  function storeSegments(body: unknown): number {
    const { data } = segmentListSchema.safeParse(body);
    backend.segments.push(...(data ?? []));
    return data ? 204 : 400;
  }

  function storeSubmission(path: string, body: unknown): number {
    const survey = backend.surveys.find(({ id }) => path === `/surveys/${id}/answers`);
    if (!survey || !isOpen(survey)) {
      return survey ? 410 : 404;
    }
    const { data } = answerSubmissionSchema.safeParse(body);
    if (!data || validateAnswers(survey.questions, data.answers).length > 0) {
      return 400;
    }
    backend.submissions.push({ surveyId: survey.id, ...data });
    return 204;
  }

  function respond({ method, path, body, idempotencyKey }: BackendCall): Response {
    if (method === 'GET') {
      return new Response(JSON.stringify(backend.surveys.filter(isOpen)));
    }
    if (storedKeys.has(idempotencyKey)) {
      return new Response(null, { status: 204 });
    }
    const status = path === '/segments' ? storeSegments(body) : storeSubmission(path, body);
    if (status === 204) {
      storedKeys.add(idempotencyKey);
    }
    return new Response(null, { status });
  }

  routeRequests(platform, TEST_BACKEND_URL, async (url, init) => {
    const headers = (init.headers ?? {}) as Record<string, string>;
    const call: BackendCall = {
      method: init.method ?? 'GET',
      path: url.slice(TEST_BACKEND_URL.length),
      headers,
      idempotencyKey: headers[IDEMPOTENCY_KEY_HEADER],
      body: typeof init.body === 'string' ? JSON.parse(init.body) : undefined,
    };
    backend.calls.push(call);
    const { fault } = backend;
    if (typeof fault === 'number') {
      return new Response(null, { status: fault });
    }
    if (fault === 'stall') {
      return rejectOnAbort(init.signal);
    }
    if (fault === 'loseResponse') {
      respond(call);
    }
    if (fault !== null) {
      throw new TypeError('Network request failed');
    }
    return respond(call);
  });
  return backend;
}

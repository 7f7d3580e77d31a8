import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Survey, SurveyDraft } from '../domain/surveys';
import type { SurveyActivity } from '../services/surveys/surveyService';
import { useServices } from './useServices';

function getSurveyKey(surveyId: string): string[] {
  return ['surveys', 'detail', surveyId];
}

export function useSurveys(): UseQueryResult<Survey[]> {
  const { surveys } = useServices();
  return useQuery({ queryKey: ['surveys', 'list'], queryFn: surveys.listSurveys });
}

export function useSurvey(surveyId: string): UseQueryResult<Survey> {
  const { surveys } = useServices();
  return useQuery({ queryKey: getSurveyKey(surveyId), queryFn: () => surveys.getSurvey(surveyId) });
}

export function useSurveyListStatus(): SurveyActivity['listStatus'] {
  return useStore(useServices().surveys.activity, (activity) => activity.listStatus);
}

export function useRefreshSurveys(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useServices().surveys.refreshSurveys });
}

export function useSaveDraft(surveyId: string): UseMutationResult<void, Error, SurveyDraft> {
  const { surveys } = useServices();
  return useMutation({ mutationFn: (draft) => surveys.saveDraft(surveyId, draft) });
}

export function useSubmitAnswer(surveyId: string): UseMutationResult<Survey, Error, SurveyDraft> {
  const { surveys, platform } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (draft) => surveys.submitAnswer(surveyId, draft),
    onSuccess(survey) {
      // The form would otherwise be editable again until the next refresh.
      queryClient.setQueryData(getSurveyKey(surveyId), survey);
      if (survey.answer?.status === 'sent') {
        platform.system.playSuccessHaptic();
      }
    },
  });
}

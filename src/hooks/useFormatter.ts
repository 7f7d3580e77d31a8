import { useTranslation } from 'react-i18next';

import { selectLanguage } from '../i18n/createI18n';
import type { Formatter } from '../i18n/formatter';
import { useServices } from './useServices';

export function useFormatter(): Formatter {
  const { i18n } = useTranslation();
  return useServices().formatters[selectLanguage([i18n.language])];
}

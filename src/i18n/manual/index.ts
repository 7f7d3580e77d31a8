import type { Language } from '../../domain/types';
import type { Manual } from './chapterIds';
import { manual as de } from './de';
import { manual as en } from './en';

export const MANUALS: Record<Language, Manual> = { en, de };

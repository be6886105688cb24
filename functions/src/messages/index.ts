import type { Language } from '@duemap/contracts';
import { ar } from './ar';
import { de } from './de';
import { en, type Messages } from './en';
import { es } from './es';
import { fr } from './fr';
import { tr } from './tr';

export const MESSAGES: Record<Language, Messages> = { en, tr, de, fr, es, ar };

import { latinDigits } from './digits';

/**
 * Text reduced to what a person would type when looking for it: no letter case, Latin accents, Arabic vowel
 * marks or hamza, and one spelling for the Arabic letters that people swap at the end of a word.
 */
export function searchKey(text: string): string {
  return latinDigits(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036F\u064B-\u065F\u0670]|\u0640/g, '')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي')
    .toLowerCase();
}

/** A record matches when its search key holds every one of these. */
export const searchWords = (query: string): string[] => searchKey(query).split(/\s+/).filter(Boolean);

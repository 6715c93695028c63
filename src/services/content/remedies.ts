import texts from '@/assets/generated/remedy-texts.json';
import { remediesWith, searchOver } from '@/src/core/content/remedies';
import { once } from '@/src/core/once';

/** The remedies of this build. `npm run remedies` writes the texts. */
export const remedyBook = once(() => {
  const entries = remediesWith(texts);
  return { entries, search: searchOver(entries) };
});

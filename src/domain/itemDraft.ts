import { countCharacters } from './textLength';
import { normalizeSearchText } from './textSearch';
import { isHalfOfDayMissing, parseTimeInput } from './timeOfDay';
import type { ItemKind, PlanItem } from './trip';
import { MAX_TITLE_LENGTH } from './trip';

/** The fields of the item editor, as typed. */
export interface ItemDraft {
  kind: ItemKind;
  title: string;
  timeText: string;
  isFixedTime: boolean;
}

export interface DraftValidation {
  /** Null while there is an error. */
  fields: Pick<PlanItem, 'kind' | 'title' | 'time' | 'isFixedTime'> | null;
  titleError: 'required' | 'tooLong' | null;
  timeError: 'invalidTime' | 'ambiguousTime' | null;
}

function normalizeTitle(title: string): string {
  return title.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns the length of `title` as it is saved. */
export function countTitleLength(title: string): number {
  return countCharacters(normalizeTitle(title));
}

/**
 * Returns the catalog entry that `title` names. A title that only gained a note, such as
 * "Space Mountain (again)", keeps the entry of the `item` being edited.
 */
export function findAttractionId(
  title: string,
  item: PlanItem,
  entries: readonly { id: string; name: string }[],
): string | null {
  const text = normalizeSearchText(title);
  const namedEntry = entries.find(entry => normalizeSearchText(entry.name) === text);
  const linkedName = entries.find(entry => entry.id === item.attractionId)?.name ?? item.title;
  return (
    namedEntry?.id ?? (text.includes(normalizeSearchText(linkedName)) ? item.attractionId : null)
  );
}

export function validateDraft(
  { kind, title, timeText, isFixedTime }: ItemDraft,
  uses24HourClock: boolean,
): DraftValidation {
  const titleLength = countTitleLength(title);
  let titleError: DraftValidation['titleError'] = null;
  if (titleLength === 0) {
    titleError = 'required';
  } else if (titleLength > MAX_TITLE_LENGTH) {
    titleError = 'tooLong';
  }
  const time = parseTimeInput(timeText);
  let timeError: DraftValidation['timeError'] = null;
  if (time === null && timeText.trim() !== '') {
    timeError = 'invalidTime';
  } else if (!uses24HourClock && isHalfOfDayMissing(timeText)) {
    timeError = 'ambiguousTime';
  }
  const fields = {
    kind,
    title: normalizeTitle(title),
    time,
    isFixedTime: isFixedTime && time !== null,
  };
  return { fields: titleError || timeError ? null : fields, titleError, timeError };
}

import Pin from 'lucide-react-native/icons/pin';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Icon } from '../../../components/Icon';
import { SelectionRow } from '../../../components/SelectionRow';
import { DiscardChangesSheet } from '../../../components/sheet/DiscardChangesSheet';
import { Sheet } from '../../../components/sheet/Sheet';
import { TextField } from '../../../components/TextField';
import { useToast } from '../../../components/toast/useToast';
import { useUndoToast } from '../../../components/toast/useUndoToast';
import { useServices } from '../../../context/SessionContext';
import type { ItemDraft } from '../../../domain/itemDraft';
import { countTitleLength, findAttractionId, validateDraft } from '../../../domain/itemDraft';
import { formatTimeInput } from '../../../domain/timeOfDay';
import type { PlanItem, TripDay } from '../../../domain/trip';
import { insertItem, MAX_ITEM_COUNT, MAX_TITLE_LENGTH, removeItem } from '../../../domain/trip';
import { radii, spacing } from '../../../theme/tokens';
import { createUseStyles } from '../../../theme/useTheme';
import { useCatalogEntries } from '../useCatalogEntries';
import { usePlannerFormatters } from '../usePlannerFormatters';
import { KindChips } from './KindChips';
import { TimeField } from './TimeField';
import { useUpdateDay } from './useUpdateDay';

export interface ItemEditorSheetProps {
  day: TripDay;
  /** An item of `day`, or a new one. */
  item: PlanItem;
  isOpen: boolean;
  onSave: (item: PlanItem) => void;
  onClose: () => void;
}

export function ItemEditorSheet({
  day,
  item,
  isOpen,
  onSave,
  onClose,
}: ItemEditorSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const { uses24HourClock } = useServices().device;
  const { formatDayCaption } = usePlannerFormatters();
  const { entries, entriesById } = useCatalogEntries(day.parkId);
  const updateDay = useUpdateDay(day.id);
  const initialDraft: ItemDraft = {
    kind: item.kind,
    title: item.title,
    timeText: item.time ? formatTimeInput(item.time, uses24HourClock) : '',
    isFixedTime: item.isFixedTime,
  };
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // The uncontrolled name field remounts when the user returns from the confirmation.
  const [initialTitle, setInitialTitle] = useState(item.title);
  const changeDraft = (changes: Partial<ItemDraft>): void =>
    setDraft(current => ({ ...current, ...changes }));
  const index = day.items.findIndex(({ id }) => id === item.id);
  const { fields, titleError, timeError } = validateDraft(draft, uses24HourClock);
  const attractionId = findAttractionId(draft.title, item, entries);
  const warning = entriesById.get(attractionId ?? '')?.warning;

  function saveDraft(): void {
    setIsSubmitted(true);
    if (index === -1 && day.items.length >= MAX_ITEM_COUNT) {
      showToast({ message: t('planner.limits.stops', { limit: MAX_ITEM_COUNT }), isError: true });
    } else if (fields) {
      onSave({ ...item, ...fields, attractionId });
      onClose();
    }
  }

  function deleteItem(): void {
    const restoreItem = (): void => updateDay(current => insertItem(current, item, index));
    updateDay(current => removeItem(current, item.id));
    onClose();
    showUndoToast({
      message: t('planner.editor.deleted', { name: item.title }),
      onUndo: restoreItem,
    });
  }

  function requestClose(): void {
    if (JSON.stringify(draft) === JSON.stringify(initialDraft)) {
      onClose();
    } else {
      setInitialTitle(draft.title);
      setIsConfirmingDiscard(true);
    }
  }

  const isTitleErrorVisible = titleError === 'tooLong' || (titleError !== null && isSubmitted);
  const footer = (
    <ButtonRow>
      {index !== -1 && (
        <Button
          variant="destructiveTonal"
          icon={Trash}
          label={t('common.delete')}
          onPress={deleteItem}
        />
      )}
      <Button label={t('common.save')} style={styles.save} onPress={saveDraft} />
    </ButtonRow>
  );
  return (
    <>
      <Sheet
        isOpen={isOpen && !isConfirmingDiscard}
        onClose={requestClose}
        title={t(index === -1 ? 'planner.addStop.title' : 'planner.editor.title')}
        caption={formatDayCaption(day)}
        footer={footer}>
        <KindChips selectedKind={draft.kind} onSelect={kind => changeDraft({ kind })} />
        <TextField
          label={t('planner.editor.name')}
          defaultValue={initialTitle}
          autoFocus={initialTitle === ''}
          suffix={`${countTitleLength(draft.title)}/${MAX_TITLE_LENGTH}`}
          errorMessage={
            isTitleErrorVisible
              ? t(`planner.editor.errors.${titleError}`, { limit: MAX_TITLE_LENGTH })
              : null
          }
          onChangeText={title => changeDraft({ title })}
        />
        {warning ? <Banner icon={Ruler} title={warning} /> : null}
        <TimeField
          text={draft.timeText}
          errorMessage={timeError && isSubmitted ? t(`planner.editor.errors.${timeError}`) : null}
          onChangeText={timeText => changeDraft({ timeText })}
        />
        {draft.timeText.trim() !== '' && (
          <SelectionRow
            role="switch"
            leading={<Icon icon={Pin} />}
            title={t('planner.editor.fixedTime')}
            subtitle={t('planner.editor.fixedTimeHint')}
            isChecked={draft.isFixedTime}
            style={styles.fixedRow}
            onChange={isFixedTime => changeDraft({ isFixedTime })}
          />
        )}
      </Sheet>
      <DiscardChangesSheet
        isOpen={isOpen && isConfirmingDiscard}
        message={t('planner.editor.discardMessage')}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  save: { minWidth: 120 },
  fixedRow: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
}));

import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { DiscardChangesSheet } from '../../../components/sheet/DiscardChangesSheet';
import { Sheet } from '../../../components/sheet/Sheet';
import { TextField } from '../../../components/TextField';
import { useServices } from '../../../context/SessionContext';
import { PRICE_RULE } from '../../../domain/numberInput';
import { TAG_CURRENCY } from '../../../domain/pricing';
import type { ScanRecord } from '../../../domain/scanRecord';
import { buildScanRecord, isLabelValid } from '../../../domain/scanRecord';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useParsedNumber } from '../../../hooks/useParsedNumber';
import { joinCaption } from '../../../i18n/joinCaption';
import { useFormatters } from '../../../i18n/useFormatters';
import { radii } from '../../../theme/tokens';
import { LabelField } from '../LabelField';
import { ResultCard } from '../ResultCard';
import { usePriceTexts } from '../usePriceTexts';
import { useRecentTimes } from '../useRecentTimes';
import { useScanHistory } from '../useScanHistory';
import { useDeleteScan } from './useDeleteScan';

export interface EditScanSheetProps {
  /** Null while the sheet is closed. */
  scan: ScanRecord | null;
  onClose: () => void;
}

/** The fields that the user has changed. */
interface Draft {
  label?: string;
  priceText?: string;
}

/** Edits or deletes a saved price, and asks before it drops a change. */
export function EditScanSheet({ scan, onClose }: EditScanSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useRecentTimes();
  const [draft, setDraft] = useState<Draft | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function closeEditor(): void {
    setDraft(null);
    setIsConfirmingDiscard(false);
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={scan !== null && !isConfirmingDiscard}
        title={t('prices.editor.title')}
        caption={
          scan
            ? t('prices.editor.savedAt', { time: formatRecentTime(new Date(scan.createdAt)) })
            : undefined
        }
        onClose={draft ? () => setIsConfirmingDiscard(true) : closeEditor}>
        {scan && (
          <EditScanForm
            key={scan.id}
            scan={scan}
            draft={draft ?? {}}
            onChange={setDraft}
            onDone={closeEditor}
          />
        )}
      </Sheet>
      <DiscardChangesSheet
        isOpen={isConfirmingDiscard}
        message={t('prices.editor.discardMessage')}
        onConfirm={closeEditor}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

interface EditScanFormProps {
  scan: ScanRecord;
  draft: Draft;
  onChange: (draft: Draft) => void;
  onDone: () => void;
}

function EditScanForm({ scan, draft, onChange, onDone }: EditScanFormProps): ReactNode {
  const { t } = useTranslation();
  const { photos } = useServices();
  const { formatMoney, formatNumber } = useFormatters();
  const { describeDiscount, describeSurcharge, formatRate } = usePriceTexts();
  const updateScan = useScanHistory(state => state.updateScan);
  const isShortScreen = useIsShortScreen();
  const deleteScan = useDeleteScan();

  const label = draft.label ?? scan.label;
  const priceText =
    draft.priceText ??
    formatNumber(scan.tagPriceUsd, { minimumFractionDigits: 2, useGrouping: false });
  const price = useParsedNumber(priceText, PRICE_RULE);
  const editedScan =
    price.value !== null ? buildScanRecord({ ...scan, label, tagPriceUsd: price.value }) : null;
  const terms = [
    ...scan.discountPcts.map(describeDiscount),
    scan.currency !== TAG_CURRENCY && t('prices.editor.rate', { rate: formatRate(scan.fxRate) }),
    scan.surchargePct > 0 &&
      describeSurcharge({ name: scan.surchargeName, pct: scan.surchargePct }),
  ];

  async function saveChanges(): Promise<void> {
    if (editedScan && (await updateScan(editedScan))) {
      onDone();
    }
  }

  function deleteAndClose(): void {
    onDone();
    void deleteScan(scan);
  }

  return (
    <>
      {scan.imageFileName && (
        <Image
          accessible
          role="img"
          aria-label={t('prices.tagPhoto')}
          source={{ uri: photos.getUri(scan.imageFileName) }}
          style={[styles.photo, isShortScreen && styles.shortPhoto]}
        />
      )}
      <LabelField
        title={t('prices.label')}
        text={label}
        onChangeText={text => onChange({ ...draft, label: text })}
      />
      <TextField
        label={t('prices.tagPrice')}
        inputMode="decimal"
        suffix={TAG_CURRENCY}
        value={priceText}
        errorMessage={price.errorMessage}
        onChangeText={text => onChange({ ...draft, priceText: text })}
      />
      <ResultCard
        title={t('prices.youPay')}
        caption={joinCaption(...terms)}
        amount={editedScan ? formatMoney(editedScan.finalHome, scan.currency) : '–'}
      />
      <ButtonRow>
        <Button
          variant="destructiveTonal"
          icon={Trash2}
          label={t('common.delete')}
          onPress={deleteAndClose}
        />
        <Button
          label={t('common.save')}
          isDisabled={!editedScan || !isLabelValid(label)}
          onPress={saveChanges}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 2, borderRadius: radii.card },
  shortPhoto: { aspectRatio: 3.4 },
});

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countCodePoints } from '@/utils/text';

import { Button } from './Button';
import { OptionList } from './OptionList';
import type { Option } from './OptionRow';
import { Sheet, type SheetVisibilityProps } from './Sheet';
import { TextField } from './TextField';

interface ReasonSheetProps<Reason> extends SheetVisibilityProps {
  title: string;
  subtitle?: string;
  options: readonly Option<Reason>[];
  /** Selected until the user chooses a reason. */
  initialReason?: Reason;
  submitLabel: string;
  /** Shows the note field. */
  note?: { maxCodePoints: number; placeholder?: string };
  /** The sheet closes and resets when this resolves. A rejection keeps the input. */
  onSubmit: (reason: Reason, note: string) => unknown;
  /** Rendered under the options. */
  children?: ReactNode;
}

export function ReasonSheet<Reason extends string>({
  open,
  onClose,
  title,
  subtitle,
  options,
  initialReason,
  submitLabel,
  note,
  onSubmit,
  children,
}: ReasonSheetProps<Reason>) {
  const { t } = useTranslation();
  const [chosenReason, setChosenReason] = useState<Reason | null>(null);
  const reason = chosenReason ?? initialReason ?? null;
  const [noteText, setNoteText] = useState('');
  const noteError =
    note && countCodePoints(noteText.trim()) > note.maxCodePoints
      ? t('common.tooLong', { max: note.maxCodePoints })
      : undefined;

  async function handleSubmit() {
    if (reason === null) {
      return;
    }
    await onSubmit(reason, noteText.trim());
    onClose();
    setChosenReason(null);
    setNoteText('');
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={title}
      subtitle={subtitle}
      footer={
        <>
          {note && (
            <TextField
              label={t('common.note')}
              {...note}
              value={noteText}
              onChangeText={setNoteText}
              error={noteError}
            />
          )}
          <Button
            label={submitLabel}
            disabled={reason === null || noteError !== undefined}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <OptionList options={options} value={reason} onChange={setChosenReason} />
      {children}
    </Sheet>
  );
}

import { useState } from 'react';

/**
 * State for one sheet that acts on any record of a list. `subject` is the record as it was when
 * the sheet opened, and stays set while the sheet closes.
 */
export function useSheetSubject<Subject>() {
  const [subject, setSubject] = useState<Subject | null>(null);
  const [open, setOpen] = useState(false);

  function openSheet(nextSubject: Subject): void {
    setSubject(nextSubject);
    setOpen(true);
  }

  return { subject, openSheet, visibility: { open, onClose: () => setOpen(false) } };
}

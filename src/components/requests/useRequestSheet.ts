import { useState } from 'react';

import type { TradeRequestResponse } from '@/api/generated';

/** Holds the request of a confirmation sheet, and keeps it while the sheet animates out. */
export function useRequestSheet() {
  const [request, setRequest] = useState<TradeRequestResponse | null>(null);
  const [open, setOpen] = useState(false);

  function openSheet(nextRequest: TradeRequestResponse) {
    setRequest(nextRequest);
    setOpen(true);
  }

  return { openSheet, sheetProps: { request, open, onClose: () => setOpen(false) } };
}

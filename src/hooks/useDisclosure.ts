import { useState } from 'react';

export interface Disclosure {
  openSheet(): void;
  /** Spread these on the sheet. */
  sheetProps: { isOpen: boolean; onClose(): void };
}

export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  return { openSheet: () => setIsOpen(true), sheetProps: { isOpen, onClose: () => setIsOpen(false) } };
}

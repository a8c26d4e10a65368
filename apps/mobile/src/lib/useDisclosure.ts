import { useMemo, useState } from 'react';

interface Disclosure {
  isOpen: boolean;
  onOpen: () => void;
  onClose: () => void;
}

/** The open state of a sheet or another overlay. */
export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  const handlers = useMemo(
    () => ({ onOpen: () => setIsOpen(true), onClose: () => setIsOpen(false) }),
    [],
  );
  return { isOpen, ...handlers };
}

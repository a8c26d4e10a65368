import { useState, type ReactNode } from 'react';

import { SearchBar } from '../primitives/SearchBar';
import { Sheet, type SheetProps } from './Sheet';

interface SheetSearchBarProps {
  placeholder: string;
  initialText: string;
  onChangeText: (text: string) => void;
}

/**
 * Holds its own text, because props reach a sheet's content one render late. An input with a late
 * value reverts each keystroke first, which moves the caret and breaks composed characters.
 */
function SheetSearchBar({
  placeholder,
  initialText,
  onChangeText,
}: SheetSearchBarProps): ReactNode {
  const [text, setText] = useState(initialText);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <SearchBar
      variant="filled"
      placeholder={placeholder}
      value={text}
      onChangeText={handleChangeText}
      className="mx-4 mb-2"
    />
  );
}

interface SearchSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  placeholder: string;
  children: (searchText: string) => ReactNode;
}

/** A full-height sheet with a search bar above its options. */
export function SearchSheet({ placeholder, children, ...sheetProps }: SearchSheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  return (
    <Sheet
      {...sheetProps}
      size="full"
      header={
        <SheetSearchBar
          placeholder={placeholder}
          initialText={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      {children(searchText)}
    </Sheet>
  );
}

import {useCallback, useState} from 'react';

/**
 * The state of the one menu that the rows of a list share. `item` outlives `isOpen`, so that the
 * menu keeps its content while it slides out and while one of its actions asks for confirmation.
 */
export function useItemMenu<Item>() {
  const [item, setItem] = useState<Item>();
  const [isOpen, setIsOpen] = useState(false);

  const openMenu = useCallback((selectedItem: Item) => {
    setItem(selectedItem);
    setIsOpen(true);
  }, []);
  const menuProps: ItemMenuProps<Item> | undefined =
    item === undefined ? undefined : {item, isOpen, onClose: () => setIsOpen(false)};

  return {openMenu, menuProps};
}

export interface ItemMenuProps<Item> {
  item: Item;
  isOpen: boolean;
  onClose: () => void;
}

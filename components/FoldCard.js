import { useState } from 'react';
import MenuButton from './MenuButton';

/** A row that opens to show more. */
const FoldCard = ({ children, ...props }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuButton
        icon={isOpen ? 'chevron-down' : 'chevron-forward'}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        {...props}
      />
      {isOpen && children}
    </>
  );
};

export default FoldCard;

import { OptionList } from './OptionList';
import { Sheet } from './Sheet';

/** A sheet that closes on the choice of one option. */
export function OptionSheet({ title, subtitle, options, value, onSelect, onClose, children }) {
  function handleSelect(selectedValue) {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <OptionList options={options} value={value} onSelect={handleSelect} />
      {children}
    </Sheet>
  );
}

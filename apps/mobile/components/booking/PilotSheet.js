import { Sheet } from '../ui';
import { PilotSearch } from './PilotSearch';

export function PilotSheet({ value, onSelect, onClose }) {
  function handleSelect(memberId) {
    onClose();
    onSelect(memberId);
  }

  return (
    <Sheet title="Who is flying?" isFullHeight onClose={onClose}>
      <PilotSearch value={value} onSelect={handleSelect} />
    </Sheet>
  );
}

import { Button, Sheet, Text } from '../ui';

export function DiscardSheet({ message = "What you entered hasn't been saved.", onDiscard, onClose }) {
  return (
    <Sheet title="Discard your changes?" onClose={onClose}>
      <Text>{message}</Text>
      <Button variant="destructive" label="Discard" onPress={onDiscard} />
      <Button variant="outlined" label="Keep editing" onPress={onClose} />
    </Sheet>
  );
}

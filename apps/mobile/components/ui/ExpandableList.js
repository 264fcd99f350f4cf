import { useState } from 'react';
import { Button } from './Button';

/** Passes the first of `items` to its `children` function, and offers the rest in steps. For lists that are not virtualized. */
export function ExpandableList({ items, stepSize = 20, children }) {
  const [visibleCount, setVisibleCount] = useState(stepSize);
  return (
    <>
      {children(items.slice(0, visibleCount))}
      {items.length > visibleCount && (
        <Button
          isCompact
          variant="outlined"
          label={`Show more (${items.length - visibleCount})`}
          onPress={() => setVisibleCount(visibleCount + stepSize)}
        />
      )}
    </>
  );
}

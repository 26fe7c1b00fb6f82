import { useState } from 'react';
import Button from './Button.js';
import Card from './Card.js';

const AT_FIRST = 10;

/** A card with the first few of `items`, and more on request. With none, there is no card. */
const LongList = ({ title, items, toRow }) => {
  const [count, setCount] = useState(AT_FIRST);
  return (
    items.length > 0 && (
      <Card list title={title}>
        {items.slice(0, count).map(toRow)}
        {items.length > count && (
          <Button look="plain" title="Show more" onPress={() => setCount(3 * count)} />
        )}
      </Card>
    )
  );
};

export default LongList;

import Card from './Card.js';
import Text from './Text.js';

/** Prose in cards. `passages` holds each card's paragraphs by its title. */
const Passages = ({ passages }) =>
  Object.entries(passages).map(([title, paragraphs]) => (
    <Card key={title} title={title}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Card>
  ));

export default Passages;

import { HStack, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

// The 'widget' directive compiles this function to a string that runs in the extension process, so
// it can reference only its arguments and the imports above. In the widget gallery `props` is {}.
const IosWidget = (props, environment) => {
  'widget';
  const {
    title = 'Cradlenote',
    text,
    url = 'cradlenote://',
    facts = [],
    buttons = [],
    palettes,
  } = props;
  const getColour = (role) =>
    palettes?.[environment.colorScheme === 'dark' ? 'dark' : 'light'][role] ??
    (role === 'sheet' ? 'clear' : 'primary');
  const getTextModifiers = (role, size, weight = 'regular') => [
    font({ size, weight, design: 'rounded' }),
    foregroundStyle(getColour(role)),
    lineLimit(1),
    minimumScaleFactor(0.6),
  ];
  const MAX_WIDTH = 1000;

  return (
    <VStack
      alignment="leading"
      spacing={4}
      modifiers={[widgetURL(url), containerBackground(getColour('sheet'), 'widget')]}
    >
      <Text modifiers={getTextModifiers('text', 14, 'bold')}>{title}</Text>
      {text && <Text modifiers={getTextModifiers('muted', 14)}>{text}</Text>}
      <HStack spacing={6}>
        {facts.map((fact) => (
          <VStack
            key={fact.label}
            alignment="leading"
            spacing={0}
            modifiers={[frame({ maxWidth: MAX_WIDTH, alignment: 'leading' })]}
          >
            <Text modifiers={getTextModifiers('muted', 12)}>{fact.label}</Text>
            <Text
              date={fact.since ? new Date(fact.since) : undefined}
              dateStyle="relative"
              modifiers={getTextModifiers(fact.colour, 16, 'bold')}
            >
              {fact.value}
            </Text>
            <Text modifiers={getTextModifiers('muted', 12)}>{fact.caption}</Text>
          </VStack>
        ))}
      </HStack>
      <Spacer minLength={0} />
      <HStack spacing={6}>
        {buttons.map((button) => (
          <Link key={button.url} destination={button.url}>
            <HStack
              modifiers={[
                frame({ maxWidth: MAX_WIDTH, minHeight: 44 }),
                background(getColour(button.colour)),
                cornerRadius(12),
              ]}
            >
              <Text modifiers={getTextModifiers('onFill', 14, 'bold')}>{`+ ${button.label}`}</Text>
            </HStack>
          </Link>
        ))}
      </HStack>
    </VStack>
  );
};

export default IosWidget;

import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { RADIUS, SPACE, TARGET } from '../constants/tokens.js';

const ROW_STYLE = { width: 'match_parent', flexDirection: 'row', flexGap: 6 };
const EQUAL_WIDTH_STYLE = { flex: 1, width: 0 };

const getClickProps = (uri) =>
  uri ? { clickAction: 'OPEN_URI', clickActionData: { uri } } : { clickAction: 'OPEN_APP' };

const AndroidWidget = ({ title, text, url, asOf, facts, buttons, colours }) => {
  const renderText = (content, role, fontSize, fontWeight = 'normal') => (
    <TextWidget
      text={content}
      maxLines={1}
      truncate="END"
      style={{ color: colours[role], fontSize, fontWeight }}
    />
  );
  const accessibilityParts = [
    title,
    text,
    ...facts.map(({ label, value, caption }) => `${label} ${value}, ${caption}`),
    asOf,
  ];

  return (
    <FlexWidget
      {...getClickProps(url)}
      accessibilityLabel={accessibilityParts.filter(Boolean).join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: SPACE.m,
        borderRadius: RADIUS.sheet,
        backgroundColor: colours.sheet,
      }}
    >
      <FlexWidget style={ROW_STYLE}>
        <FlexWidget style={EQUAL_WIDTH_STYLE}>{renderText(title, 'text', 14, 'bold')}</FlexWidget>
        {asOf && renderText(asOf, 'muted', 12)}
      </FlexWidget>
      <FlexWidget style={ROW_STYLE}>
        {text
          ? renderText(text, 'muted', 14)
          : facts.map(({ label, value, caption, colour }) => (
              <FlexWidget key={label} style={EQUAL_WIDTH_STYLE}>
                {renderText(label, 'muted', 12)}
                {renderText(value, colour, 15, 'bold')}
                {renderText(caption, 'muted', 12)}
              </FlexWidget>
            ))}
      </FlexWidget>
      <FlexWidget style={ROW_STYLE}>
        {buttons.map((button) => (
          <FlexWidget
            key={button.url}
            {...getClickProps(button.url)}
            accessibilityLabel={`Log ${button.label}`}
            style={{
              ...EQUAL_WIDTH_STYLE,
              height: TARGET,
              alignItems: 'center',
              justifyContent: 'center',
              borderRadius: RADIUS.control,
              backgroundColor: colours[button.colour],
            }}
          >
            {renderText(`+ ${button.label}`, 'onFill', 14, 'bold')}
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );
};

export default AndroidWidget;
